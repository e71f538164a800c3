import { toAsciiDigits } from './numbers';

const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** The letters that follow Z, in order. Those in one string count as the same letter. */
const ALPHABETS = [
  { languages: [], afterZ: [] },
  { languages: ['sv', 'fi'], afterZ: ['å', 'äæ', 'öø'] },
  { languages: ['da', 'nb', 'nn', 'no'], afterZ: ['æä', 'øö', 'å'] },
];
// A run of letters that take no accent, and come after z but before Greek.
const FIRST_AFTER_Z = 0x1c0;

let alphabet = 0;

/** Called when the app opens, before any key is made. */
export function sortInLanguage(localeTag: string): void {
  const language = localeTag.toLowerCase().split('-')[0];
  const number = ALPHABETS.findIndex(({ languages }) =>
    languages.some((each) => each === language),
  );
  alphabet = Math.max(0, number);
}

/** Stored keys hold for as long as this stays the same. */
export const alphabetNumber = (): number => alphabet;

function placeAfterZ(letter: string): string {
  const place = ALPHABETS[alphabet]?.afterZ.findIndex((same) => same.includes(letter)) ?? -1;
  return place < 0 ? letter : String.fromCharCode(FIRST_AFTER_Z + place);
}

function wholeKey(digits: string): string {
  const significant = digits.replace(/^0+(?=\d)/, '');
  return String(significant.length).padStart(3, '0') + significant;
}

/** One mark makes a decimal. Several make a version or a date, whose parts are whole numbers. */
function numberKey(number: string): string {
  const parts = number.split(/[.,]/);
  const [whole = '', fraction = ''] = parts;
  if (parts.length !== 2) return parts.map(wholeKey).join(' ');
  return wholeKey(whole) + `.${fraction}`.replace(/\.?0+$/, '');
}

/**
 * Text whose byte order is the natural one: Ä with A, Box 2 before box 10, 1.25 before 1.5. SQLite
 * has no such collation on every platform, so the key is stored.
 */
export function sortKey(text: string): string {
  const plain = toAsciiDigits(text)
    .toLowerCase()
    .replace(/[åäæöø]/g, placeAfterZ)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => BASE_LETTERS[letter] ?? letter);
  const words = plain.match(/\d+(?:[.,]\d+)*|[\p{L}\p{M}]+/gu) ?? [];
  return words.map((word) => (/^\d/.test(word) ? numberKey(word) : word)).join(' ');
}

export function sortByName<T>(entries: readonly T[], nameOf: (entry: T) => string): T[] {
  return entries
    .map((entry) => ({ entry, key: sortKey(nameOf(entry)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ entry }) => entry);
}
