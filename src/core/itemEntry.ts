import { parseDay } from './days';
import { LIMITS } from './limits';
import type { DeviceLocale, ItemInput, PropertyDef } from './model';
import type { Money } from './money';
import { parseWholeNumber } from './numbers';
import { optional, type Parsed, type Problem } from './parsed';
import { parsePropertyValue, propertyValueToInput } from './properties';
import { parseLine, parseText } from './text';

export type TypedField =
  | 'name'
  | 'brand'
  | 'quantity'
  | 'purchaseDate'
  | 'purchasePrice'
  | 'currentValue'
  | 'barcode'
  | 'notes'
  | 'warrantyEnd'
  | 'expiryDate'
  | 'contractEnd';

/** An item while it is being edited: everything typed is still the text that was typed. */
export type ItemEntry = Record<TypedField, string> &
  Pick<
    ItemInput,
    | 'categoryId'
    | 'locationId'
    | 'valueSource'
    | 'valueNote'
    | 'properties'
    | 'photos'
    | 'attachments'
  >;

export interface EntryRules {
  money: Money;
  locale: DeviceLocale;
  properties: PropertyDef[];
}

/** Keyed by typed field or by property id. */
export type EntryProblems = Record<string, Problem>;

export function toEntry(item: ItemInput, { money, locale, properties }: EntryRules): ItemEntry {
  const amount = (minor: number | null): string => (minor === null ? '' : money.toInput(minor));
  return {
    name: item.name,
    brand: item.brand ?? '',
    categoryId: item.categoryId,
    locationId: item.locationId,
    quantity: String(item.quantity),
    purchaseDate: item.purchaseDate ?? '',
    purchasePrice: amount(item.purchasePriceMinor),
    currentValue: amount(item.currentValueMinor),
    valueSource: item.valueSource,
    valueNote: item.valueNote,
    barcode: item.barcode ?? '',
    notes: item.notes ?? '',
    warrantyEnd: item.warrantyEnd ?? '',
    expiryDate: item.expiryDate ?? '',
    contractEnd: item.contractEnd ?? '',
    properties: Object.fromEntries(
      properties.flatMap((property) => {
        const stored = item.properties[property.id];
        return stored ? [[property.id, propertyValueToInput(property, stored, locale)]] : [];
      }),
    ),
    photos: item.photos,
    attachments: item.attachments,
  };
}

export function parseEntry(
  entry: ItemEntry,
  { money, locale, properties }: EntryRules,
): { ok: true; item: ItemInput } | { ok: false; problems: EntryProblems } {
  const problems: EntryProblems = {};
  function take<T>(key: string, parsed: Parsed<T>): T | null {
    if (parsed.ok) return parsed.value;
    problems[key] = parsed.problem;
    return null;
  }
  const field = <T>(key: TypedField, parse: (text: string) => Parsed<T>): T | null =>
    take(key, optional(entry[key], parse));

  const name = take('name', parseLine(entry.name, LIMITS.nameLength)) ?? '';
  const currentValueMinor = field('currentValue', money.parse);
  const item: ItemInput = {
    name,
    brand: field('brand', (text) => parseLine(text, LIMITS.nameLength)),
    categoryId: entry.categoryId,
    locationId: entry.locationId,
    quantity:
      field('quantity', (text) =>
        parseWholeNumber(text, locale, { min: 1, max: LIMITS.quantity }),
      ) ?? 1,
    purchaseDate: field('purchaseDate', parseDay),
    purchasePriceMinor: field('purchasePrice', money.parse),
    currentValueMinor,
    valueSource: currentValueMinor === null ? null : (entry.valueSource ?? 'manual'),
    valueNote: currentValueMinor === null ? null : entry.valueNote,
    barcode: field('barcode', (text) => parseLine(text, LIMITS.barcodeLength)),
    notes: field('notes', (text) => parseText(text, LIMITS.notesLength)),
    warrantyEnd: field('warrantyEnd', parseDay),
    expiryDate: field('expiryDate', parseDay),
    contractEnd: field('contractEnd', parseDay),
    properties: {},
    photos: entry.photos,
    attachments: entry.attachments,
  };
  for (const property of properties) {
    const typed = entry.properties[property.id] ?? '';
    const parsed = optional(typed, (text) => parsePropertyValue(property, text, locale));
    const stored = take(property.id, parsed);
    if (stored !== null) item.properties[property.id] = stored;
  }
  return Object.keys(problems).length === 0 ? { ok: true, item } : { ok: false, problems };
}
