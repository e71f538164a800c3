import type { ItemFields, PropertyType } from '@/core/model';
import { fold, foldings } from '@/core/search/fold';
import { spellingsOf } from '@/core/search/forms';
import { INDEX_VERSION } from '@/core/search/terms';
import { alphabetNumber, sortKey } from '@/core/sortKey';

/** Names the rules that keys and the index are made by. The thousands are the device's alphabet. */
export const rulesVersion = (): number => alphabetNumber() * 1000 + INDEX_VERSION;

export const KEYED_FIELDS = ['name', 'brand', 'lentTo'] as const;
export const KEY_COLUMNS = KEYED_FIELDS.map((field) => `${field}Key` as const);
export type KeyedFields = Pick<ItemFields, (typeof KEYED_FIELDS)[number]>;

/** Stored beside an item, so that SQL can sort and compare in ways that only our code knows. */
export function itemKeys({
  name,
  brand,
  lentTo,
}: KeyedFields): Record<(typeof KEY_COLUMNS)[number], string | null> {
  return {
    nameKey: sortKey(name),
    brandKey: brand && comparableText(brand),
    lentToKey: lentTo && comparableText(lentTo),
  };
}

export function propertyKeys(
  type: PropertyType,
  value: string,
): { textKey: string; orderKey: string | number } {
  if (type === 'number') return { textKey: value, orderKey: Number(value) };
  if (type === 'date') return { textKey: value, orderKey: value };
  return { textKey: comparableText(value), orderKey: sortKey(value) };
}

/** The form in which filters compare text. */
export function comparableText(text: string): string {
  return fold(text);
}

/** The keys that typed text may be stored under: Mueller and Müller find each other. */
export function comparableForms(typed: string): string[] {
  return [...new Set(foldings(typed).flatMap(spellingsOf))];
}
