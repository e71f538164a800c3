import type { Reason } from '@/core/search/results';

import { counted } from './common';

export const searchCopy = {
  field: 'Search',
  recent: 'Recent searches',
  corrected: (typed: string, text: string): string =>
    `Nothing matches “${typed}”. Showing results for “${text}”.`,
  accept: 'Use this spelling',
  close: (typed: string): string =>
    `Nothing matches all of “${typed}”. Close matches are shown below.`,
  reasons: {
    brand: 'Brand: ',
    barcode: 'Barcode: ',
    notes: 'Notes: ',
    property: '',
    otherName: 'Another name for ',
    kind: 'A kind of ',
    neighbour: 'Related to ',
  } satisfies Record<Reason['field'], string>,
  related: 'Related',
  notCounted: 'Not counted as matches',
  onlyRelated: (typed: string): string =>
    `Nothing matches “${typed}”. Related items are shown below.`,
  outsideFilters: (n: number): string => `${counted(n, 'match', 'matches')} outside the filters`,
  showOutside: 'Show',
  showOutsideLabel: 'Show the matches outside the filters',
  fileUnder: (category: string): string => `File under ${category}`,
  rebuilding: {
    title: 'Updating search',
    body: 'This happens once after an update or a repair. Your items are not changed.',
    failed: 'Search could not be updated',
    progress: 'Reading your items',
  },
};
