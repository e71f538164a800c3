import { foldings } from './fold';
import { spellingsOf } from './forms';
import { chunksOf, hasDigit, isUnspaced, wordsOf } from './words';

/** Raise it with any change to what is indexed, how it is folded, cut or encoded, or to a key column. */
export const INDEX_VERSION = 1;

// A whole word is its own term. Every other kind of term starts with a sign.
/** The rest of a word from a place inside it. */
export const INSIDE = '-';
/** Two neighbouring words, with a space between them. */
export const PAIR = '+';
/** The first letter of a word, which spares a one-letter query the reading of all such words. */
export const INITIAL = '*';

/** An ampersand, which is typed as "and" as often as it is left out. */
export const AMPERSAND = `${PAIR}&`;

export const SHORTEST_INSIDE = 4;
export const LONGEST_TERM = 32;
export const LONGEST_UNSPACED_TERM = 4;
const CUT_SHORT = '…';

const clip = (text: string): string =>
  text.length > LONGEST_TERM ? text.slice(0, LONGEST_TERM) + CUT_SHORT : text;

/** Hangul is kept letter by letter, so that a syllable that is still being composed matches. */
export const toLetters = (text: string): string =>
  text.replace(/[\uac00-\ud7a3]+/g, (syllables) => syllables.normalize('NFD'));

function insideTerms(word: string): string[] {
  const terms: string[] = [];
  for (let start = 1; start <= word.length - SHORTEST_INSIDE; start += 1) {
    terms.push(INSIDE + clip(word.slice(start)));
  }
  // The xm4 of 1000xm4 is remembered as a word.
  if (/(\d\D|\D\d)..$/.test(word)) terms.push(INSIDE + word.slice(-3));
  return terms;
}

function spacedTerms(words: readonly string[]): string[] {
  const terms: string[] = [];
  for (const word of words) {
    terms.push(INITIAL + word.charAt(0));
    for (const spelling of spellingsOf(word)) terms.push(clip(spelling));
  }
  const joined = words.join('');
  if (words.length > 1) terms.push(...spellingsOf(joined).map(clip));
  // Only a piece of a code may reach across punctuation from inside a word.
  const wholes = words.length > 1 && hasDigit(joined) ? [joined] : words.flatMap(spellingsOf);
  return terms.concat(wholes.flatMap(insideTerms));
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
 * works each out once. A piece is a pair term, or words with spaces between them.
 */
export function piecesOf(text: string, holdsCodes: boolean): string[] {
  const pieces: string[] = [];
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
      // The wifi6 of Wi-Fi 6.
      addPair(previousJoined, words[0] ?? '');
      previousJoined = words.length > 1 ? words.join('') : '';
      for (const word of words) {
        addPair(previous, word);
        previous = word;
      }
    }
    if (unspaced) pieces.push(unspaced);
    // Codes are often written in groups.
    const grouped = holdsCodes ? /^(?=.*\d)(?=.* )[ -~]{1,64}$/ : /\d(?: ?\d){7,}/g;
    for (const code of line.match(grouped) ?? []) pieces.push(wordsOf(code).join(' '));
  }
  return pieces;
}

export function termsOf(piece: string): string[] {
  if (piece.startsWith(PAIR)) return [piece];
  return (isUnspaced(piece) ? unspacedTerms : spacedTerms)(piece.split(' '));
}
