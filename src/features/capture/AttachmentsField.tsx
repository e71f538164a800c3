import type { EntryProps } from '../items/editor/types';

export function AttachmentsField(_props: EntryProps): null {
  return null;
}
