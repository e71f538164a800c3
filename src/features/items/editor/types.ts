import type { ItemEntry } from '@/core/itemEntry';

export type EntryChange = Partial<ItemEntry> | ((entry: ItemEntry) => Partial<ItemEntry>);

export interface EntryProps {
  entry: ItemEntry;
  /** Pass a function after any wait, since the owner may have typed meanwhile. */
  onChange: (change: EntryChange) => void;
}

export interface EntryFieldsProps extends EntryProps {
  errorOf: (key: string) => string | undefined;
}
