import { commonCopy, count, counted } from './common';

export const reportCopy = {
  title: 'Export',
  exportItem: 'Export PDF',
  kind: 'Document',
  kinds: { inventory: 'Inventory report', claim: 'Damage claim' },
  items: 'Items',
  scopes: { all: 'All items', filter: 'Current filter', picked: 'Picked items' },
  noFilter: 'The item list has no search or filter now.',
  pick: 'Pick items',
  findItems: 'Find items',
  pickDone: (n: number): string => `Done, ${count(n)} picked`,
  summary: (n: number, total: string): string => `${commonCopy.items(n)} · ${total}`,
  include: 'Include',
  photos: 'Photos',
  photoRules: {
    inventory: (most: number): string => `The first of each item, up to ${count(most)} in a PDF`,
    claim: (most: number): string => `All of each item, up to ${count(most)} in a PDF`,
  },
  locations: 'Locations',
  privacy: 'Locations and properties can tell a reader where valuables are kept.',
  claimTitle: 'Claim details',
  claimNote:
    'These go into the PDF only and are not saved. Empty ones print as a line to write on.',
  claim: {
    name: 'Claimant',
    address: 'Address',
    contact: 'Phone or email',
    insurer: 'Insurer',
    policy: 'Policy or claim number',
    incidentDate: 'Incident date',
    description: 'What happened',
  },
  create: 'Create PDF',
  preparing: (done: number, all: number): string =>
    `Preparing photos: ${count(done)} of ${count(all)}`,
  layingOut: 'Laying out the pages',
  photosMissing: (n: number): string =>
    `${counted(n, 'photo')} could not be read. The PDF marks where.`,
  nothing: 'There are no items to export. Pick some, or choose other items.',
  futureIncident: 'The incident date can’t be in the future.',
  tooManyItems: (n: number, most: number): string =>
    `A PDF holds up to ${count(most)} items, and this has ${count(n)}. Filter the list, for example by location, and export each part.`,
  tooManyPhotos: (n: number, most: number): string =>
    `A PDF holds up to ${count(most)} photos, and this has ${count(n)}. Filter the list, pick fewer items, or turn off Photos.`,
  tooMuchText:
    'This is more text than one PDF holds. Filter the list and export each part, or include fewer properties.',
  noRoomForPhotos:
    'These photos don’t fit in one PDF, even scaled down. Filter the list, pick fewer items, or turn off Photos.',
  printed: {
    created: (day: string): string => `Created ${day}`,
    number: 'No.',
    item: 'Item',
    purchased: 'Purchased',
    value: 'Current value',
    quantity: 'Qty',
    lineTotal: 'Line total',
    total: (n: number): string => `Total for ${commonCopy.items(n)}`,
    invoice: 'Invoice',
    estimate: 'AI estimate',
    photoMissing: 'Photo missing',
    basis: (currency: string): string =>
      `Amounts are in ${currency}. Prices and values are per piece. A line total is the quantity times the current value, or times the purchase price where there is no current value.`,
    signedAt: 'Place and date',
    signature: 'Signature',
  },
};
