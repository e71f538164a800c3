import type { Item } from '@/core/model';

export function ItemAttachments(_props: { item: Item }): null {
  return null;
}
