import type { EntryProps } from '../items/editor/types';

export function PhotosField(_props: EntryProps): null {
  return null;
}
