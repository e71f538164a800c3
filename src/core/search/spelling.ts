import { fold, foldings } from './fold';
import { LONGEST_TERM } from './terms';
import type { TypedWord } from './typed';
import { isUnspaced, SPACED_WORD } from './words';

/** Whether a term is a word that a typo may be corrected into. */
export const isDictionaryWord = (term: string): boolean =>
  term.length >= 3 && term.length <= LONGEST_TERM && !/[ -9]/.test(term) && !isUnspaced(term);

/** One bit for each letter of a word, with which SQL tells what cannot be near it. */
export function letterBits(word: string): number {
  let bits = 0;
  for (let index = 0; index < word.length; index += 1) bits |= 1 << (word.charCodeAt(index) % 31);
  return bits;
}

/** How many slips the word at `index` may hold. Other words vouch for a bolder guess. */
export function allowedSlips(words: readonly TypedWord[], index: number): number {
  const word = words[index];
  if (!word || word.isCode || !isDictionaryWord(word.text)) return 0;
  const startsCode = word.text.length <= 4 && /^\d{4}/.test(words[index + 1]?.text ?? '');
  const length = word.text.length + (words.length > 1 ? 1 : 0);
  if (startsCode || length < 4) return 0;
  return length < 7 ? 1 : 2;
}

/**
 * The slips between what was typed and a word: letters added, dropped, changed or swapped. With
 * `mayGoOn`, a word whose start is near counts half a slip more. Infinity where it passes `most`.
 */
export function slipsBetween(typed: string, word: string, most: number, mayGoOn: boolean): number {
  let skipped = 0;
  while (skipped < typed.length && typed[skipped] === word[skipped]) skipped += 1;
  const [a, b] = [typed.slice(skipped), word.slice(skipped)];
  if (a === '' && mayGoOn) return b === '' ? 0 : 0.5;
  if (a === '' || b === '') return a.length + b.length <= most ? a.length + b.length : Infinity;
  if (most < 1 || (!mayGoOn && Math.abs(a.length - b.length) > most)) return Infinity;
  const after = (inTyped: number, inWord: number): number =>
    slipsBetween(a.slice(inTyped), b.slice(inWord), most - 1, mayGoOn);
  const swapped = a[0] === b[1] && a[1] === b[0] ? after(2, 2) : Infinity;
  return 1 + Math.min(swapped, after(1, 1), after(1, 0), after(0, 1));
}

/** What was typed with its folded words replaced, in the spelling that `example` has for them. */
export function respell(
  typed: string,
  replacements: ReadonlyMap<string, string>,
  example: string,
): string {
  const written = example.match(SPACED_WORD) ?? [];
  return typed.trim().replace(SPACED_WORD, (word) => {
    const better = replacements.get(fold(word));
    if (better === undefined) return word;
    return written.find((each) => foldings(each).includes(better))?.toLowerCase() ?? better;
  });
}
