import { foldings } from './fold';
import { spellingsOf } from './forms';
import { keepingLatest } from './keepingLatest';
import { isEverydayWord } from './lexicon/lookup';
import { mentionsIn, type Mention } from './lexicon/mentions';
import { CODE_END, LONGEST_TERM, LONGEST_UNSPACED_TERM, SHORTEST_INSIDE } from './terms';
import { chunksOf, hasDigit, hasMark, holdsCode, isUnspaced, replaceMarks, wordsOf } from './words';

// More than any name holds. What is pasted beyond them is not read.
const MOST_CHARACTERS = 400;
const MOST_WORDS = 32;

export interface TypedWord {
  /** Folded. */
  text: string;
  /** With the text itself first. */
  spellings: string[];
  /**
   * How far from a whole word a match may be. Each takes in those before it: a number with any
   * unit, a word's start, the last part of a compound or a code, and anywhere inside one.
   */
  reach: 'whole' | 'unit' | 'start' | 'part' | 'inside';
  /** Part of something with a digit, which is never corrected. */
  isCode: boolean;
  /** Its part of what stood between two spaces. */
  share: number;
}

const isNumber = (text: string): boolean => /^[\d./]+$/.test(text);

function reachOf(text: string): TypedWord['reach'] {
  if (isUnspaced(text)) return 'inside';
  if (text.length < CODE_END) return 'start';
  if (hasDigit(text)) return /^\d{3}$/.test(text) ? 'part' : 'inside';
  return text.length <= SHORTEST_INSIDE || isEverydayWord(text) ? 'part' : 'inside';
}

export function typedWord(text: string): TypedWord {
  return {
    text,
    spellings: spellingsOf(text),
    reach: reachOf(text),
    isCode: hasDigit(text),
    share: 1,
  };
}

/** A word as overlapping stretches of at most `length` characters. */
export function stretchesOf(word: TypedWord, length: number): TypedWord[] {
  const characters = [...word.text];
  if (characters.length <= length) return [word];
  const step = length >> 1;
  const count = Math.ceil((characters.length - length) / step) + 1;
  return Array.from({ length: count }, (_, index) => {
    const start = Math.min(index * step, characters.length - length);
    const text = characters.slice(start, start + length).join('');
    return { ...typedWord(text), isCode: word.isCode, share: word.share / count };
  });
}

const SYLLABLES = /^[\u3400-\u9fff\uac00-\ud7a3]{3,}[\u1100-\u11ff\u3400-\u9fff\uac00-\ud7a3]$/;

/**
 * Chinese and Korean words are typed without spaces between them, and most have two characters.
 * So each character must be held beside one of its neighbours, wherever in the item that is.
 */
function pairsOf(word: TypedWord): TypedWord[] {
  const pairAt = (start: number): string => word.text.slice(start, start + 2);
  const last = word.text.length - 2;
  const inner = Array.from({ length: last - 2 }, (_, at) => [pairAt(at + 1), pairAt(at + 2)]);
  const all = [[pairAt(0)], ...inner, [pairAt(last)]];
  return all.map((spellings) => ({
    ...word,
    text: spellings[0] as string,
    spellings,
    share: word.share / all.length,
  }));
}

function readWords(folded: string): TypedWord[] {
  return chunksOf(folded).flatMap((chunk) => {
    // The halves of 2,000 mean nothing apart.
    const whole = chunk.replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2');
    // Japanese loanwords are written with and without a last long vowel.
    const words = wordsOf(whole.replace(/([ぁ-ゖー]{3})ー$/, '$1'));
    const isCode = hasDigit(chunk);
    return words.map((text) => {
      const word = { ...typedWord(text), isCode, share: 1 / words.length };
      if (hasMark(text) && holdsCode(chunk)) word.spellings.push(replaceMarks(text, ''));
      // The c of usb-c must not find a USB cable. Typed in part, the joined form matches.
      const isBound = words.length > 1 && (isCode || text.length < 3);
      return isBound ? { ...word, reach: 'whole' as const } : word;
    });
  });
}

/** A short word or number that another follows is complete: AA is not AAA, nor 50 500. */
function complete(word: TypedWord): TypedWord {
  const { text, reach } = word;
  if (reach === 'whole' || isUnspaced(text)) return word;
  if (isNumber(text)) return text.length <= 3 || hasMark(text) ? { ...word, reach: 'unit' } : word;
  return text.length <= 2 ? { ...word, reach: 'whole' } : word;
}

/** The words that an item must hold, in the order typed. */
export function parseTyped(typed: string): TypedWord[] {
  const [words = [], spelledOut] = foldings(typed.trim().slice(0, MOST_CHARACTERS)).map(readWords);
  return words
    .flatMap((word, index) => {
      if (SYLLABLES.test(word.text)) return pairsOf(word);
      const spellings = new Set([...word.spellings, spelledOut?.[index]?.text ?? word.text]);
      const longest = isUnspaced(word.text) ? LONGEST_UNSPACED_TERM : LONGEST_TERM;
      return stretchesOf({ ...word, spellings: [...spellings] }, longest);
    })
    .slice(0, MOST_WORDS)
    .map((word, index, all) => (index < all.length - 1 ? complete(word) : word));
}

const mentionsInTyped = keepingLatest((text) => mentionsIn(text.split(' ')));

export const mentionsOf = (words: readonly TypedWord[]): readonly Mention[] =>
  mentionsInTyped(words.map(({ text }) => text).join(' '));

const LONGEST_RUN = 6;

/** Neighbouring words as one, which stands for all from `first` to `last`: tool box, toolbox. */
export interface Run {
  text: string;
  first: number;
  last: number;
}

export function runsOf(words: readonly TypedWord[]): Run[] {
  const runs: Run[] = [];
  words.forEach((_, first) => {
    let [text, unmarked] = ['', ''];
    for (const [step, word] of words.slice(first, first + LONGEST_RUN).entries()) {
      text += word.text;
      unmarked += word.spellings.find((spelling) => !hasMark(spelling)) ?? word.text;
      if (isUnspaced(word.text) || text.length > LONGEST_TERM) break;
      if (step === 0) continue;
      runs.push({ text, first, last: first + step });
      if (unmarked !== text) runs.push({ text: unmarked, first, last: first + step });
    }
  });
  return runs;
}
