import type { RecordKind } from '@/core/backup/format';
import { LIMITS } from '@/core/limits';
import { cleanLine } from '@/core/text';

import { itemCopy } from './items';

const NOUNS: Record<RecordKind, string> = {
  settings: 'setting',
  categories: 'category',
  locations: 'location',
  properties: 'property',
  views: 'view',
  items: 'item',
  reminders: 'reminder',
};

const FIELD_WORDS = new Map<unknown, string>(
  Object.entries({
    ...itemCopy.fields,
    categoryId: itemCopy.fields.category,
    locationId: itemCopy.fields.location,
    purchasePriceMinor: itemCopy.fields.purchasePrice,
    currentValueMinor: itemCopy.fields.currentValue,
    properties: 'properties',
    photos: 'photos',
    attachments: 'attachments',
    choices: 'choices',
    query: 'filters',
    title: 'title',
    itemId: 'item',
    dueAt: 'date',
    day: 'date',
  }),
);

/** Names a record as its owner knows it. The record may be anything, since it is not yet checked. */
export function recordName(recordKind: RecordKind, record: unknown): string {
  const { name, title = name } = Object(record) as { name?: unknown; title?: unknown };
  const shown = typeof title === 'string' && cleanLine(title.slice(0, LIMITS.labelLength));
  return shown ? `the ${NOUNS[recordKind]} “${shown}”` : `one of the ${recordKind}`;
}

/** What is wrong with a record. A field that no screen shows goes unnamed. */
export function unreadableField(recordKind: RecordKind, record: unknown, field: unknown): string {
  const word = FIELD_WORDS.get(field)?.toLowerCase();
  return `${word ? `the ${word} of ` : ''}${recordName(recordKind, record)} can’t be read`;
}
