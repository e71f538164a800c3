export const searchCopy = {
  field: 'Search',
  recent: 'Recent searches',
  corrected: (typed: string, text: string): string =>
    `Nothing matches “${typed}”. Showing results for “${text}”.`,
  accept: 'Use this spelling',
  close: (typed: string): string =>
    `Nothing matches all of “${typed}”. Close matches are shown below.`,
  fields: { brand: 'Brand', barcode: 'Barcode', notes: 'Notes' },
  rebuilding: {
    title: 'Updating search',
    body: 'This happens once after an update. Your items are not changed.',
    failed: 'Search could not be updated',
    progress: 'Reading your items',
  },
};
