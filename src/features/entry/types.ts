import type { ItemEntry } from '@/core/itemEntry';

import type { DraftFiles } from './useDraftFiles';

export type EntryChange = Partial<ItemEntry> | ((entry: ItemEntry) => Partial<ItemEntry>);

export interface EntryProps {
  entry: ItemEntry;
  /** Pass a function after any wait, since the owner may have typed meanwhile. */
  onChange: (change: EntryChange) => void;
}

export interface EntryFilesProps extends EntryProps {
  draft: DraftFiles;
}

export interface EntryFieldsProps extends EntryFilesProps {
  errorOf: (key: string) => string | undefined;
}
