import { isTopLevel } from '../../locations';
import type { Catalog, GroupKind } from '../../model';
import { foldings } from '../../search/fold';
import { inflectionsOf } from '../../search/forms';
import { nameByKey } from '../../search/lexicon/lookup';
import { mainSenseOf } from '../../search/lexicon/source';
import { CATEGORY_NAMES, GLUE, NUMBER_WORDS } from './english';
import { tokensOf, type Cursor, type Token } from './tokens';

/** One of the owner's categories, locations or brands. */
export interface Named {
  subject: GroupKind | 'brand';
  /** A brand's is its name. */
  id: string;
  name: string;
  parentId: string | null;
  /** It is meant by another name than its own, as the Attic is by "loft". */
  isByOtherName?: boolean;
}

export type NameIndex = ReadonlyMap<string, Named[]>;

const LONGEST_NAME = 10;
const UNSPOKEN = ['and', '&', '>', 'the'];
const NUMBERED = GLUE.numbered.split('|');

/** Equal for "Box 7", "box7" and "box number seven", and for "Living room" and "livingroom". */
function keyOf(tokens: readonly Token[]): string {
  const words = tokens.map(({ word }) => String(NUMBER_WORDS.get(word) ?? word));
  const isNumber = (index: number): boolean => /^\d/.test(words[index] ?? '');
  return words.reduce((key, word, index) => {
    const isInside = index > 0 && index < words.length - 1;
    if (isInside && (UNSPOKEN.includes(word) || (NUMBERED.includes(word) && isNumber(index + 1))))
      return key;
    if (!isNumber(index)) return key + word;
    return key + (isNumber(index - 1) ? ' ' : '') + word.replace(/^0+(?=\d)/, '');
  }, '');
}

function enter(index: Map<string, Named[]>, text: string, named: Named): void {
  for (const key of foldings(text).map((folded) => keyOf(tokensOf(folded)))) {
    if (!index.get(key)?.push(named)) index.set(key, [named]);
  }
}

export function indexBrands(brands: readonly string[]): NameIndex {
  const index = new Map<string, Named[]>();
  for (const name of brands)
    enter(index, name, { subject: 'brand', id: name, name, parentId: null });
  return index;
}

function otherFormsOf(key: string): string[] {
  const { singulars, plurals } = inflectionsOf(key);
  const others = CATEGORY_NAMES.map((line) => line.split(' ')).find((line) => line.includes(key));
  return [...singulars, ...plurals, ...(others ?? [])];
}

function otherNamesOf(key: string): string[] {
  const name = nameByKey(key);
  return (name && mainSenseOf(name))?.names.map((other) => other.key) ?? [];
}

const indexes = new WeakMap<Catalog, NameIndex>();

/** Built at the first key press after a change to the catalog. */
export function indexGroups(catalog: Catalog): NameIndex {
  const known = indexes.get(catalog);
  if (known) return known;
  const index = new Map<string, Named[]>();
  for (const group of catalog.category) enter(index, group.name, { ...group, subject: 'category' });
  for (const [key, named] of [...index]) {
    for (const form of otherFormsOf(key)) if (!index.has(form)) index.set(form, [...named]);
  }
  for (const group of catalog.location) {
    const named = { ...group, subject: 'location' as const };
    enter(index, group.name, named);
    if (!isTopLevel(group)) enter(index, group.path, named);
  }
  for (const [key, named] of [...index]) {
    const places = named
      .filter(({ subject }) => subject === 'location')
      .map((place) => ({ ...place, isByOtherName: true }));
    if (places.length === 0) continue;
    for (const other of otherNamesOf(key)) if (!index.has(other)) index.set(other, places);
  }
  indexes.set(catalog, index);
  return index;
}

export function namedBy(tokens: readonly Token[], names: readonly NameIndex[]): Named[] {
  const key = keyOf(tokens);
  return key === '' ? [] : names.flatMap((index) => index.get(key) ?? []);
}

/** All that go by the longest name that begins here. */
export function readName(cursor: Cursor, names: readonly NameIndex[]): Named[] | null {
  const { tokens, at } = cursor;
  for (let end = Math.min(tokens.length, at + LONGEST_NAME); end > at; end -= 1) {
    const named = namedBy(tokens.slice(at, end), names);
    if (named.length === 0) continue;
    cursor.at = end;
    return named;
  }
  return null;
}
