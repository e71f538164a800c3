import type { Item } from '@/core/model';

export function ItemPhotos(_props: { item: Item }): null {
  return null;
}
