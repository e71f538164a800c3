import { NOT_ASCII } from './fold';

// Thai, Lao, Tibetan, Burmese, Khmer, Hangul, kana, Han and emoji. All that lies beyond the basic
// plane is counted in, so that words of spaced scripts can be cut at any index.
const UNSPACED =
  '\\u0e01-\\u0eff\\u0f40-\\u0fbc\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17d3\\u2600-\\u27bf' +
  '\\u3005-\\u3007\\u3041-\\u309f\\u30fc\\u3400-\\u9fff\\uac00-\\ud7af\\u{10000}-\\u{3ffff}';
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'gu');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
const SEPARATOR = new RegExp(`[^\\p{L}\\p{M}\\p{N}${UNSPACED}]`, 'gu');
export const SPACED_WORD = new RegExp(`(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu');

/** Whether a word is of a script in which any character may begin a word. */
export const isUnspaced = (word: string): boolean =>
  word.charCodeAt(0) >= 0xe00 && STARTS_UNSPACED.test(word);

export const hasDigit = (word: string): boolean => /\d/.test(word);

/** What stands between spaces in folded text. A change to or from an unspaced script is a space. */
export function chunksOf(folded: string): string[] {
  const spaced = NOT_ASCII.test(folded) ? folded.replace(UNSPACED_RUN, ' $& ') : folded;
  return spaced.match(/\S+/g) ?? [];
}

function blankAll(folded: string): string {
  return NOT_ASCII.test(folded)
    ? folded.replace(SEPARATOR, (separator) => ' '.repeat(separator.length))
    : folded.replace(/[^a-z0-9 ]/g, ' ');
}

// Neither takes in thousands (1,000), a date or version (1.2.3), or two sizes (42/43).
const DECIMAL = /(?<!\d[.,]?)(?![1-9]\d{0,2}[.,]\d{3}(?!\d))\d+[.,]\d+(?![.,]?\d)/;
const FRACTION = /(?<!\d[.,/]?)(?:\d\/\d\d?|\d\d\/(?:16|32|64))(?![.,/]?\d)/;
const MARKED_NUMBER = new RegExp(`(${DECIMAL.source}|${FRACTION.source})`);

/**
 * Folded text with a space in place of each character that is no part of a word. The mark of a
 * decimal or a fraction is a part of its word, and a decimal comma becomes a point.
 */
export function blankSeparators(folded: string): string {
  if (!/\d[.,/]\d/.test(folded)) return blankAll(folded);
  return folded
    .split(MARKED_NUMBER)
    .map((part, index) => (index % 2 ? part.replace(',', '.') : blankAll(part)))
    .join('');
}

/** The words of a chunk: "usb-c" has two. */
export function wordsOf(chunk: string): string[] {
  const whole = chunk.startsWith('.') ? chunk.replace(/^(?=\.\d)/, '0') : chunk;
  return blankSeparators(whole).match(/\S+/g) ?? [];
}

export const hasMark = (word: string): boolean => word.includes('.') || word.includes('/');

export const replaceMarks = (word: string, by: string): string => word.replace(/[./]/g, by);

/** Whether the numbers of a chunk belong to a code (v2.0, 802.11n), where marks are optional. */
export const holdsCode = (chunk: string): boolean =>
  /[a-wyz]-?\d|(?<!\d)x-?\d|\d[\d.,]{5}/.test(chunk);
