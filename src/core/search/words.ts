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

/** Folded text with a space in place of each character that is no part of a word. */
export function blankSeparators(folded: string): string {
  return NOT_ASCII.test(folded)
    ? folded.replace(SEPARATOR, (separator) => ' '.repeat(separator.length))
    : folded.replace(/[^a-z0-9 ]/g, ' ');
}

/** The words of a chunk: "usb-c" has two. */
export function wordsOf(chunk: string): string[] {
  return blankSeparators(chunk).match(/\S+/g) ?? [];
}
