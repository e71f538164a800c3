import { isKnownCurrency } from '@/core/money';
import { fold, foldings } from '@/core/search/fold';
import { COLUMN_FIELDS, IMPORT_LIMITS, type Cell, type ColumnUse } from '@/core/spreadsheet/model';
import { COLUMN_LABELS } from '@/i18n/spreadsheet';
import { KNOWN_HEADINGS, LINKING_WORDS, QUALIFYING_WORDS } from '@/i18n/spreadsheetHeadings';

const LONGEST_HEADING = 80;
// Homebox writes "HB.field.Color", and Shelf "cf:Color,type:text".
const APP_MARKS = /^(?:hb\.(?:field\.)?|cf: ?)|, ?type: ?\w+$/gi;
// "(EUR)" leaves a price a price, and "(total)" does not.
const ASIDE = /[([](?![^)\]]*(?:total|gesamt))[^)\]]*[)\]]/gi;
const LINKING = new Set(LINKING_WORDS.split(' '));
const QUALIFYING = new Set(fold(QUALIFYING_WORDS).split(/\s+/));

export const withoutAppMarks = (heading: string): string => heading.replace(APP_MARKS, '');

function wordsOf(text: string): string[] {
  const spaced = withoutAppMarks(text)
    .replace(ASIDE, ' ')
    .replace(/([a-z])(?=[A-Z])/g, '$1 ');
  return (fold(spaced).match(/[\p{L}\d]+/gu) ?? []).filter((word) => !LINKING.has(word));
}

/** The form in which headings and keywords are compared. */
export const keyOf = (cell: Cell): string =>
  wordsOf(String(cell).slice(0, LONGEST_HEADING)).join('');

/** The keys of a list with commas. */
export const keysOf = (list: string): string[] => list.split(',').flatMap(foldings).map(keyOf);

export interface Candidate {
  use: ColumnUse;
  /** The lower, the better it fits. */
  rank: number;
}

const spellings = (words: readonly string[]): Set<string> =>
  new Set([words.join(''), [...words].sort().join('')].filter(Boolean));

const CANDIDATES = new Map<string, Candidate[]>();
for (const use of [...COLUMN_FIELDS, 'rowKind'] as const) {
  const list = KNOWN_HEADINGS[use] ?? '';
  const headings = list.split(',');
  if (!keysOf(list).includes(keyOf(COLUMN_LABELS[use]))) headings.unshift(COLUMN_LABELS[use]);
  for (const [rank, heading] of headings.entries()) {
    for (const key of new Set(foldings(heading).flatMap((form) => [...spellings(wordsOf(form))]))) {
      CANDIDATES.set(key, [...(CANDIDATES.get(key) ?? []), { use, rank }]);
    }
  }
}

const RANKS_PER_TRY = 1000;

/** What a heading may mean: as it stands, without its qualifiers, or as either of "Room/Area". */
export function candidatesFor(heading: Cell): Candidate[] {
  if (typeof heading === 'number' || heading === '' || heading.length > LONGEST_HEADING) return [];
  const essential = (words: string[]): string[] =>
    words.filter(
      (word) =>
        !QUALIFYING.has(word) && !(word.length === 3 && isKnownCurrency(word.toUpperCase())),
    );
  const words = wordsOf(heading);
  const halves = heading.split(/\/| (?:or|oder|ou) /i);
  const tries = [words, essential(words)];
  if (halves.length === 2) tries.push(...halves.map(wordsOf));
  for (const [attempt, tried] of tries.entries()) {
    const found = [...spellings(tried)].map((key) => CANDIDATES.get(key)).find(Boolean);
    if (found) return found.map(({ use, rank }) => ({ use, rank: rank + attempt * RANKS_PER_TRY }));
  }
  return [];
}

/** How many different fields a row names. */
export function countKnownHeadings(cells: readonly Cell[]): number {
  const uses = cells.slice(0, IMPORT_LIMITS.columns).map((cell) => candidatesFor(cell)[0]?.use);
  return new Set(uses.filter(Boolean)).size;
}
