import type { Item } from '@/core/model';

export function ItemReminders(_props: { item: Item }): null {
  return null;
}
