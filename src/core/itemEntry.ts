import { parseDay } from './days';
import {
  FIELD_NAMES,
  mapFields,
  specOf,
  type FieldName,
  type FieldSpec,
  type FieldsWith,
  type ItemFields,
} from './itemFields';
import type { DeviceLocale, ItemInput, PhotoFile, PropertyDef } from './model';
import type { Money } from './money';
import { parseWholeNumber } from './numbers';
import { accept, optional, reject, type Parsed, type Problem } from './parsed';
import { parsePropertyValue, propertyValueToInput } from './properties';
import { parseLine, parseText } from './text';

type StoredField = FieldsWith<{ asStored: true }>;
/** An amount is typed in major units, so its text goes by the name without Minor. */
type TextOf<Name> = Name extends `${infer Amount}Minor` ? Amount : Name;
export type TypedField = TextOf<Exclude<FieldName, StoredField>>;

export const typedFieldOf = (name: string): TypedField => name.replace(/Minor$/, '') as TypedField;

/** An item while it is being edited: everything typed is still the text that was typed. */
export type ItemEntry = Record<TypedField, string> &
  Pick<ItemInput, StoredField | 'properties' | 'photos' | 'attachments'> & {
    /** The name of an accepted category that does not exist until the item is saved. */
    newCategory?: string;
    /** Photos that each become an item after this one. */
    waitingPhotos?: PhotoFile[];
  };

export interface EntryRules {
  money: Money;
  locale: DeviceLocale;
  properties: PropertyDef[];
}

/** Keyed by typed field or by property id. */
export type EntryProblems = Record<string, Problem>;

export function toEntry(item: ItemInput, { money, locale, properties }: EntryRules): ItemEntry {
  const fields = FIELD_NAMES.map((name) => {
    const { type, asStored } = specOf(name);
    const value = item[name];
    if (asStored) return [name, value];
    const text = type === 'amount' && value !== null ? money.toInput(Number(value)) : value;
    return [typedFieldOf(name), String(text ?? '')];
  });
  return {
    ...(Object.fromEntries(fields) as Pick<ItemEntry, TypedField | StoredField>),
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

/** Reads what was typed into a field. Only a text that may not be null is required. */
export function parseField(
  spec: FieldSpec,
  typed: string,
  { money, locale }: Pick<EntryRules, 'money' | 'locale'>,
): Parsed<string | number | null> {
  const parsed = optional<string | number>(typed, (text) => {
    switch (spec.type) {
      case 'line':
        return parseLine(text, spec.limit);
      case 'text':
        return parseText(text, spec.limit);
      case 'whole':
        return parseWholeNumber(text, locale, spec);
      case 'amount':
        return money.parse(text);
      case 'day':
        return parseDay(text);
      case 'id':
      case 'option':
        return reject({ kind: 'notAChoice' });
    }
  });
  if (!parsed.ok || parsed.value !== null) return parsed;
  return spec.blank === '' ? reject({ kind: 'required' }) : accept(spec.blank ?? null);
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
  const fields = mapFields((spec, name) => {
    const key = typedFieldOf(name);
    return spec.asStored ? entry[key] : take(key, parseField(spec, entry[key], { money, locale }));
  }) as ItemFields;

  const isValued = fields.currentValueMinor !== null;
  const item: ItemInput = {
    ...fields,
    valueSource: isValued ? (fields.valueSource ?? 'manual') : null,
    valueNote: isValued ? fields.valueNote : null,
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
