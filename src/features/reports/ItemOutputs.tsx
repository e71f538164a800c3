import type { Item } from '@/core/model';

export function ItemOutputs(_props: { item: Item }): null {
  return null;
}
