import type { Exhibit } from '@/core/reports/exhibits';
import type { LossKind } from '@/core/reports/model';

import { commonCopy, count, counted } from './common';

/** The presets Serial number and Model, also as owners shorten or lengthen them. */
export const IDENTIFYING_PROPERTY = /^((serial|model)[ -]?(number|no\.?|nr\.?|#)?|s\/?n)$/i;

const MOST_ITEMS_CITED = 20;

function citingItems(items: Exhibit['citedBy']): string {
  if (items.length > MOST_ITEMS_CITED) return commonCopy.items(items.length);
  const numbers = items.map(({ number }) => number).join(', ');
  return items.length > 1 ? `items ${numbers}` : `item ${numbers}, ${items[0]?.name}`;
}

export const reportCopy = {
  title: 'Export',
  exportItem: 'Export PDF',
  startOver: 'Start over',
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
  parts: {
    photos: 'Photos',
    attachments: 'Invoices and documents',
    barcodes: 'Barcode',
    notes: 'Notes',
    locations: 'Locations',
  },
  firstPhotos: (most: number): string => `The first of each item, up to ${count(most)} in a PDF`,
  allPhotos: 'Every photo of each item',
  attachmentRule: 'Photographed ones are appended. PDFs are listed, for you to send along.',
  privacy: 'Locations, notes and properties can tell a reader where valuables are kept.',
  claimTitle: 'Claim details',
  claimNote:
    'These go into the PDF only and are not saved. Empty ones print as a line to write on.',
  claim: {
    name: 'Claimant',
    address: 'Address',
    contact: 'Phone or email',
    insurer: 'Insurer',
    policy: 'Policy or claim number',
    lossKind: 'Kind of loss',
    incidentDate: 'Incident date',
    policeReference: 'Police reference',
    description: 'What happened',
  },
  lossKinds: { theft: 'Theft', fire: 'Fire', water: 'Water', other: 'Other' } satisfies Record<
    LossKind,
    string
  >,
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
    'This is more text than one PDF holds. Filter the list and export each part, or leave out notes or properties.',
  noRoomForPhotos:
    'These photos don’t fit in one PDF, even scaled down. Filter the list, pick fewer items, or turn off Photos.',
  onlySomeFit(fitting: number, all: number, items: number): string {
    const advice =
      items > 0
        ? `That covers the first ${items === 1 ? 'item' : commonCopy.items(items)}. Pick fewer items and make the claim in parts.`
        : 'Turn off Invoices and documents, and send them separately.';
    return `Only ${count(fitting)} of these ${count(all)} photos and documents fit in one PDF. ${advice}`;
  },
  printed: {
    heading: (kind: string, view?: string): string => (view ? `${kind} – ${view}` : kind),
    created: (day: string): string => `Created ${day}`,
    number: 'No.',
    item: 'Item',
    purchased: 'Purchased',
    value: 'Current value',
    quantity: 'Qty',
    lineTotal: 'Line total',
    total: (n: number): string => `Total for ${commonCopy.items(n)}`,
    photoOf: (item: number, n: number, all: number): string =>
      `Item ${count(item)}, photo ${n} of ${all}`,
    exhibits: {
      appendix: (n: number): string => `Appendix ${n}`,
      enclosure: (n: number): string => `Enclosure ${n}`,
    },
    enclosures: 'Separate enclosures',
    belongsTo: (kind: string, items: Exhibit['citedBy']): string =>
      `${kind} for ${citingItems(items)}`,
    estimate: 'AI estimate',
    photoMissing: 'Photo missing',
    basis: (currency: string): string =>
      `Amounts are in ${currency}. Prices and values are per piece. A line total is the quantity times the current value, or times the purchase price where there is no current value.`,
    signedAt: 'Place and date',
    signature: 'Signature',
  },
};
