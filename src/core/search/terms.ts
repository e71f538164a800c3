import { foldings } from './fold';
import { spellingsOf } from './forms';
import { lastPartOf, SHORTEST_PART } from './lexicon/compounds';
import { isEverydayWord } from './lexicon/lookup';
import { meaningTerms } from './meanings';
import type { Field } from './postings';
import { chunksOf, hasDigit, hasMark, holdsCode, isUnspaced, replaceMarks, wordsOf } from './words';

/**
 * Raise it with any change to what is indexed, how it is folded, cut or encoded, to the
 * lexicon, or to a key column.
 */
export const INDEX_VERSION = 2;

// A whole word is its own term. Every other kind of term starts with a sign; meanings.ts has three.
/** The rest of a code or a foreign word, from a place inside it. */
export const INSIDE = '-';
/** The everyday word that a real compound ends in. */
export const PART = '/';
/** Two neighbouring words, with a space between them. */
export const PAIR = '+';
/** The first letter of a word, which spares a one-letter query the reading of all such words. */
export const INITIAL = '*';

/** An ampersand, which is typed as "and" as often as it is left out. */
export const AMPERSAND = `${PAIR}&`;

export const SHORTEST_INSIDE = 4;
/** How much of a serial number's end is enough. */
export const CODE_END = 3;
export const LONGEST_TERM = 32;
export const LONGEST_UNSPACED_TERM = 4;
const CUT_SHORT = '…';

const clip = (text: string): string =>
  text.length > LONGEST_TERM ? text.slice(0, LONGEST_TERM) + CUT_SHORT : text;

/** Hangul is kept letter by letter, so that a syllable that is still being composed matches. */
export const toLetters = (text: string): string =>
  text.replace(/[\uac00-\ud7a3]+/g, (syllables) => syllables.normalize('NFD'));

function insideTerms(word: string, firstStart: number): string[] {
  const terms: string[] = [];
  for (let start = firstStart; start <= word.length - SHORTEST_INSIDE; start += 1) {
    terms.push(INSIDE + clip(word.slice(start)));
  }
  return terms;
}

/** Without a word list for its language, any end of a word may be a compound's last part. */
function compoundTerms(word: string): string[] {
  if (word.length <= SHORTEST_INSIDE) return [];
  const terms = isEverydayWord(word) ? [] : insideTerms(word, SHORTEST_PART);
  const part = word.length <= LONGEST_TERM && lastPartOf(word);
  return part ? [...terms, PART + part] : terms;
}

const MEASURE = /^(?:\d{1,3}0{0,3}(?=\D)|\d+[./]\d+)(\D*)$/;
const DIMENSIONS = /^\d{1,4}(?:x\d{1,4})+[a-z]{0,4}$/;
const SPACED_DIMENSIONS = /(?<![\w.,/])\d[\d.,]{0,6}(?: x ?\d[\d.,]{0,6}){1,2}(?: ?[a-z]{1,4}\b)?/g;

function codeTerms(code: string): string[] {
  // 250gb does not hold 50gb.
  const unit = MEASURE.exec(code)?.[1];
  if (unit !== undefined) return unit.length < SHORTEST_PART ? [] : [PART + clip(unit)];
  if (hasMark(code) || DIMENSIONS.test(code)) {
    return [...code.matchAll(/[a-z](?=\d)/g)].map(
      ({ index }) => INSIDE + clip(code.slice(index + 1)),
    );
  }
  const terms = insideTerms(code, 1);
  const letters = code.match(/[a-z]+/g) ?? [];
  if (code.length > (letters.length > 0 ? CODE_END : 5)) terms.push(INSIDE + code.slice(-CODE_END));
  for (const word of letters) {
    if (word.length >= SHORTEST_INSIDE && isEverydayWord(word)) terms.push(PART + word);
  }
  return terms;
}

function spacedTerms(words: readonly string[]): string[] {
  const terms: string[] = [];
  for (const word of words) {
    terms.push(INITIAL + word.charAt(0));
    // 3.0 is 3 too, and 1.50m is 1.5m.
    if (hasMark(word)) terms.push(clip(word.replace(/(?:\.|(\.\d*[1-9]))0+(?!\d)/, '$1')));
    for (const spelling of spellingsOf(word)) {
      terms.push(clip(spelling));
      if (!hasDigit(word)) compoundTerms(spelling).forEach((term) => terms.push(term));
    }
  }
  const joined = words.join('');
  if (words.length > 1) terms.push(...spellingsOf(joined).map(clip));
  // Only a piece of a code may reach across punctuation from inside a word.
  return hasDigit(joined) ? terms.concat(codeTerms(joined)) : terms;
}

/** A term from each character on. It reaches into the next word, since spacing is optional. */
function unspacedTerms(words: readonly string[]): string[] {
  const characters = [...words.join('')];
  const termAt = (source: readonly string[], start: number): string => {
    const end = start + LONGEST_UNSPACED_TERM;
    return toLetters(source.slice(start, end).join('')) + (end < source.length ? CUT_SHORT : '');
  };
  return [
    ...words.map((word) => termAt([...word], 0)),
    ...characters.map((_, start) => INSIDE + termAt(characters, start)),
  ];
}

/**
 * The pieces of a text, whose terms `termsOf` gives. Items share most of their pieces, so a batch
 * works each out once. A piece is a term with a sign, or words with spaces between them.
 */
export function piecesOf(text: string, field: Field): string[] {
  const names = field === 'name' || field === 'place' ? text.split('\n') : [];
  const pieces = names.flatMap((name) => meaningTerms(name, field === 'name'));
  function addPair(first: string, second: string): void {
    if (first && first.length + second.length <= LONGEST_TERM) {
      pieces.push(`${PAIR}${first} ${second}`);
    }
  }
  for (const line of foldings(text).join('\n').split('\n')) {
    if (line.includes('&')) pieces.push(AMPERSAND);
    let previous = '';
    let previousJoined = '';
    let unspaced = '';
    for (const chunk of chunksOf(line)) {
      if (isUnspaced(chunk)) {
        unspaced += unspaced ? ` ${chunk}` : chunk;
        previous = previousJoined = '';
        continue;
      }
      const words = wordsOf(chunk);
      if (words.length === 0) continue;
      if (unspaced) pieces.push(unspaced);
      unspaced = '';
      pieces.push(words.join(' '));
      if (words.some(hasMark) && holdsCode(chunk)) pieces.push(replaceMarks(words.join(' '), ' '));
      // The wifi6 of Wi-Fi 6.
      addPair(previousJoined, words[0] ?? '');
      previousJoined = words.length > 1 ? words.join('') : '';
      for (const word of words) {
        addPair(previous, word);
        previous = word;
      }
    }
    if (unspaced) pieces.push(unspaced);
    for (const size of line.match(SPACED_DIMENSIONS) ?? []) pieces.push(wordsOf(size).join(''));
    // Codes are often written in groups.
    const grouped = field === 'codes' ? /^(?=.*\d)(?=.* )[ -~]{1,64}$/ : /\d(?: ?\d){7,}/g;
    for (const code of line.match(grouped) ?? []) pieces.push(wordsOf(code).join(' '));
  }
  return pieces;
}

export function termsOf(piece: string): string[] {
  if (piece < '0') return [piece];
  return (isUnspaced(piece) ? unspacedTerms : spacedTerms)(piece.split(' '));
}
