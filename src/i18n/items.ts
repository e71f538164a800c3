import type { TypedField } from '@/core/itemEntry';
import { DEADLINE_FIELDS, DEADLINE_KINDS, type DeadlineField, type GroupKind } from '@/core/model';

import { count, counted } from './common';
import { DEADLINE_COPY } from './deadlines';

const DEADLINE_LABELS = Object.fromEntries(
  DEADLINE_KINDS.map((kind) => [DEADLINE_FIELDS[kind], DEADLINE_COPY[kind].field]),
) as Record<DeadlineField, string>;

export const itemCopy = {
  fields: {
    name: 'Name',
    brand: 'Brand',
    category: 'Category',
    location: 'Location',
    quantity: 'Quantity',
    purchaseDate: 'Purchase date',
    purchasePrice: 'Purchase price',
    currentValue: 'Current value',
    barcode: 'Barcode',
    notes: 'Notes',
    ...DEADLINE_LABELS,
    renewalMonths: 'Renews every (months)',
    noticeAmount: 'Notice period',
  } satisfies Record<TypedField | GroupKind, string>,
  list: {
    title: 'Items',
    add: 'Add item',
    emptyTitle: 'No items yet',
    emptyBody: 'Add the first thing you own. It stays on this device.',
    freeCounter: (n: number, limit: number): string => `${n} / ${limit}`,
    freeCounterLabel: (n: number, limit: number): string =>
      `${n} / ${limit} free items. See Premium`,
    pieces: (n: number): string => `× ${count(n)}`,
  },
  chooser: {
    title: 'Add an item',
    photo: { title: 'Photo', hint: 'Take a photo or choose one', button: 'Add with the camera' },
    barcode: { title: 'Barcode', hint: 'Scan the code on the package', button: 'Add by scanning' },
    manual: { title: 'Manual', hint: 'Type the details', button: 'Add by typing' },
  },
  picker: {
    guessed: 'Nothing matches exactly. These come close.',
    noItems: 'No item matches.',
    showMore: 'Show more',
  },
  editor: {
    newTitle: 'New item',
    editTitle: 'Edit item',
    moreDetails: 'More details',
    perPiece: (currency: string): string => `${currency}, per piece`,
    deadlines: 'Deadlines',
    noticeUnit: 'Unit of the notice period',
    properties: 'Your properties',
    addProperty: 'Add a property',
    today: 'Today',
    years: (n: number): string => counted(n, 'year'),
    saveAndNext: 'Save and name the next',
    saveAndAddAnother: 'Save and add another',
    saved: (name: string): string => `Saved “${name}”`,
    fixFields: (labels: (string | undefined)[]): string =>
      `Not saved yet. Check ${labels.join(', ')}.`,
  },
  photoQueue: {
    question: 'Do these photos show different items?',
    split: 'One item for each photo',
    waiting: (n: number): string => `${counted(n, 'more photo')} to name after this one.`,
    skip: 'Skip this photo',
  },
  detail: {
    title: 'Item',
    details: 'Details',
    valuation: 'Valuation',
    valueFrom: { manual: 'Entered by you', ai: 'AI estimate', invoice: 'From the invoice' },
    added: 'Added',
    showAllIn: (name: string): string => `Show items in ${name}`,
    each: (amount: string): string => `${amount} each`,
    inTotal: (amount: string): string => `${amount} in total`,
    more: 'More',
    duplicate: 'Duplicate',
    duplicated: 'This is the copy.',
    deleteTitle: (name: string): string => `Delete “${name}”?`,
    deleted: (name: string): string => `Deleted “${name}”`,
  },
  gone: { title: 'Item not found', body: 'This item has been deleted.', action: 'Go to items' },
  freeLimit: (limit: number): string =>
    `The free version holds ${limit} items. Premium removes the limit.`,
  inventoryFull: (limit: number): string => `An inventory holds at most ${count(limit)} items.`,
  unstorable: (label: string): string => `Not saved: “${label}” has a value that can’t be stored.`,
  totalTooLarge:
    'The inventory’s total would be too large to add up exactly. Check the amounts and quantity.',
  tooManyPhotos: (limit: number): string => `An item holds at most ${limit} photos.`,
};
