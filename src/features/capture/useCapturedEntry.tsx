import type { ReactNode } from 'react';

import type { EntryProps } from '../items/editor/types';

/** Prefills a new item from the photo or barcode that led here, and gives any notice to show. */
export function useCapturedEntry(_props: EntryProps): ReactNode {
  return null;
}
