import { fold, foldings } from './fold';
import { isEverydayWord } from './lexicon/lookup';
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

// A slip that people often make counts as 1, and any other as this.
const RARE_SLIP = 1.25;
export const ONE_SLIP = RARE_SLIP;
const TWO_COMMON_SLIPS = 2;
const TWO_SLIPS = 2 * RARE_SLIP;

/** How many slips the word at `index` may hold. Other words vouch for a bolder guess. */
export function allowedSlips(words: readonly TypedWord[], index: number): number {
  const word = words[index];
  if (!word || word.isCode || !isDictionaryWord(word.text)) return 0;
  // Whoever types tent and owns none did not mean test.
  if (isEverydayWord(word.text)) return 0;
  if (word.share < 1 && isEverydayWord(word.text + (words[index + 1]?.text ?? ''))) return 0;
  const startsCode = word.text.length <= 4 && /^\d{4}/.test(words[index + 1]?.text ?? '');
  const length = word.text.length + (words.length > 1 ? 1 : 0);
  if (startsCode || length < 4) return 0;
  if (length < 6) return ONE_SLIP;
  return length < 7 ? TWO_COMMON_SLIPS : TWO_SLIPS;
}

const SOUND_ALIKE = /^([aeiouy]{2}|[ckq]{2}|[csz]{2}|[аеиоыэя]{2})$/;

/**
 * The slips between what was typed and a word: letters added, dropped, changed or swapped. With
 * `mayGoOn`, a word whose start is near counts half a slip more. Infinity where it passes `most`.
 */
export function slipsBetween(typed: string, word: string, most: number, mayGoOn: boolean): number {
  function from(inTyped: number, inWord: number, spent: number): number {
    if (spent > most) return Infinity;
    let [i, j] = [inTyped, inWord];
    for (; i < typed.length && typed[i] === word[j]; j += 1) i += 1;
    if (i === typed.length && j === word.length) return spent;
    if (i === typed.length && mayGoOn) return spent + 0.5;
    const gap = mayGoOn ? 0 : Math.abs(typed.length - i - (word.length - j));
    if (spent + Math.max(1, gap) > most) return Infinity;
    const [a, b] = [typed.charAt(i), word.charAt(j)];
    const isStray = a !== typed[i - 1] && !(a === 'e' && i > 0);
    return Math.min(
      a === word[j + 1] && b === typed[i + 1] ? from(i + 2, j + 2, spent + 1) : Infinity,
      a && b ? from(i + 1, j + 1, spent + (SOUND_ALIKE.test(a + b) ? 1 : RARE_SLIP)) : Infinity,
      a ? from(i + 1, j, spent + (isStray ? RARE_SLIP : 1)) : Infinity,
      b ? from(i, j + 1, spent + (j === 0 ? RARE_SLIP : 1)) : Infinity,
    );
  }
  return from(0, 0, 0);
}

/** What was typed with its folded words replaced, in the spelling that `example` has for them. */
export function respell(
  typed: string,
  replacements: ReadonlyMap<string, string>,
  example: string,
): string {
  const written = example.match(SPACED_WORD) ?? [];
  const respelled = typed.replace(SPACED_WORD, (word) => {
    const better = replacements.get(fold(word));
    if (better === undefined) return word;
    return written.find((each) => foldings(each).includes(better))?.toLowerCase() ?? better;
  });
  return respelled.replace(/ +/g, ' ').trim();
}
