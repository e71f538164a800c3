import type { EntryProps } from '../items/editor/types';

export function AssistantPanel(_props: EntryProps): null {
  return null;
}
