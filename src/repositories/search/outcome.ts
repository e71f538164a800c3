import { isEverydayWord } from '@/core/search/lexicon/lookup';
import { readPhrase } from '@/core/search/phrase';
import { cheaperThan, COST } from '@/core/search/postings';
import {
  best,
  hasMatch,
  holdingAll,
  holdingFirst,
  holdingHalf,
  type Holders,
  type Rule,
} from '@/core/search/ranking';
import type { Guess } from '@/core/search/results';
import { respell } from '@/core/search/spelling';
import { SHORTEST_INSIDE } from '@/core/search/terms';
import {
  mentionsOf,
  parseTyped,
  stretchesOf,
  typedWord,
  type TypedWord,
} from '@/core/search/typed';
import { isUnspaced } from '@/core/search/words';
import type { Reader } from '@/db/types';

import { findCorrections } from './corrections';
import { readIndexedText } from './indexing';
import { holdersOf } from './lookup';
import { readRelatives, type Relatives } from './related';

/** What a text finds in the whole inventory. */
export interface Outcome {
  words: readonly TypedWord[];
  holders: readonly Holders[];
  rule: Rule;
  /** The best rows, as many as were asked for. */
  ranked: number[];
  guess: Guess | null;
  /** Absent where they have not been read yet. */
  relatives?: Relatives | null;
}

async function matchesOf(
  sql: Reader,
  words: readonly TypedWord[],
  count: number,
): Promise<Outcome> {
  const holders = await holdersOf(sql, words);
  const rule = holdingAll(holders);
  return { words, holders, rule, ranked: best(rule, count), guess: null };
}

const isShort = ({ text }: TypedWord): boolean => text.length < 3 && !isUnspaced(text);

/** Where half of the words will do, the start of a word says too little, and a phrase too much. */
async function loosen(sql: Reader, tried: Outcome): Promise<Pick<Outcome, 'words' | 'holders'>> {
  const wider = tried.words.flatMap((word, index): TypedWord[] => {
    if (isUnspaced(word.text)) return stretchesOf(word, 2);
    const mayHide = word.reach === 'part' && word.text.length >= SHORTEST_INSIDE;
    return [mayHide && tried.holders[index]?.length === 0 ? { ...word, reach: 'inside' } : word];
  });
  const isSame = wider.every((word, index) => word === tried.words[index]);
  const holders = isSame ? tried.holders : await holdersOf(sql, wider);
  return {
    words: wider.map((word) => (isShort(word) ? { ...word, reach: 'whole' } : word)),
    holders: wider.map((word, index) => {
      const lists = holders[index] ?? [];
      if (isShort(word)) return lists.filter(({ cost }) => cost < COST.wordStart);
      if (!isEverydayWord(word.text)) return lists;
      return lists.filter(({ cost }) => cost < COST.wordStart || cost >= COST.inside);
    }),
  };
}

async function closeMatches(sql: Reader, tried: Outcome, count: number): Promise<Outcome> {
  const relatives = await readRelatives(sql, tried.words, tried.holders);
  const guess = { kind: 'close' } as const;
  // "garage tools" is answered by the tools there, which all else in the garage would bury.
  if (relatives && hasMatch(relatives.ofKind)) return { ...tried, guess, relatives };
  const { words, holders } = await loosen(sql, tried);
  const half = holdingHalf(words, holders, readPhrase(words));
  const ranked = best(half, count);
  if (ranked.length > 0) return { words, holders, rule: half, ranked, guess, relatives };
  const nouns = mentionsOf(words).filter(({ name }) => !name.isQuality);
  const named = nouns.flatMap(({ last }) => cheaperThan(holders[last] ?? [], COST.field));
  const rule = holdingFirst([named], holders);
  return { words, holders, rule, ranked: best(rule, count), guess, relatives };
}

/** True matches; failing those, matches for corrected words; failing those, close matches. */
export async function outcomeOf(sql: Reader, text: string, count: number): Promise<Outcome> {
  const typed = parseTyped(text);
  const exact = await matchesOf(sql, typed, count);
  // Half of a code is another item's code.
  const isOneCode =
    typed.every(({ isCode }) => isCode) && !/^(?=.*\p{L}).*\S\s+\S/u.test(text.slice(0, 100));
  if (exact.ranked.length > 0 || isOneCode) return exact;

  const corrections = await findCorrections(sql, typed, exact.holders);
  if (corrections.size === 0) return closeMatches(sql, exact, count);
  const corrected = typed.flatMap((word) => {
    const better = corrections.get(word.text)?.split(' ').filter(Boolean);
    return better?.map((each) => ({ ...typedWord(each), share: word.share })) ?? word;
  });
  const intended = await matchesOf(sql, corrected, count);
  const [example] = intended.ranked;
  if (example === undefined) return closeMatches(sql, intended, count);
  const shown = respell(text, corrections, await readIndexedText(sql, example));
  return { ...intended, guess: { kind: 'corrected', text: shown } };
}
