import { probesFor } from '@/core/search/probes';
import {
  best,
  hasMatch,
  holdingAll,
  holdingHalf,
  matchesByBlock,
  type Holders,
  type Rule,
} from '@/core/search/ranking';
import type { FoundPage } from '@/core/search/results';
import { respell } from '@/core/search/spelling';
import { parseTyped, stretchesOf, typedWord, type TypedWord } from '@/core/search/typed';
import { isUnspaced } from '@/core/search/words';
import { fragment, listOf } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { findCorrections } from './corrections';
import { readIndexedText } from './indexing';
import { lookUp } from './lookup';
import { readRowsMarking } from './markedRows';

export interface SearchRequest {
  text: string;
  /** The filter, over items aliased `i`. */
  where: Fragment | null;
  /** Gives the page, and one item more, in the chosen order. Without it the best match is first. */
  inOrder: ((where: Fragment) => Promise<number[]>) | null;
  offset: number;
  limit: number;
}

interface Answer extends Pick<FoundPage, 'guess'> {
  words: readonly TypedWord[];
  rule: Rule;
  /** The best matches, as many as were asked for. */
  ranked: number[];
}

const holdersOf = (sql: Reader, words: readonly TypedWord[]): Promise<Holders[]> =>
  lookUp(sql, probesFor(words), words.length);

function conditionOf(rule: Rule): Fragment {
  return fragment`i.seq IN ${listOf(([] as number[]).concat(...matchesByBlock(rule)))}`;
}

/** The condition, over items aliased `i`, that true matches meet. Guesses never do. */
export async function matchCondition(sql: Reader, text: string): Promise<Fragment> {
  return conditionOf(holdingAll(await holdersOf(sql, parseTyped(text))));
}

/** Whether any item in the whole inventory is a true match for the text. */
export async function hasTextMatch(sql: Reader, text: string): Promise<boolean> {
  return hasMatch(holdingAll(await holdersOf(sql, parseTyped(text))));
}

/** Where half of the words will do, the start of a word says too little, and a phrase too much. */
function loosen(word: TypedWord): TypedWord[] {
  if (isUnspaced(word.text)) return stretchesOf(word, 2);
  return [word.text.length < 3 ? { ...word, reach: 'whole' } : word];
}

/** True matches; failing those, matches for corrected words; failing those, close matches. */
async function answer(sql: Reader, text: string, count: number): Promise<Answer> {
  const answerOf = (words: readonly TypedWord[], rule: Rule): Answer => ({
    words,
    rule,
    ranked: best(rule, count),
    guess: null,
  });
  const typed = parseTyped(text);
  let holders = await holdersOf(sql, typed);
  const exact = answerOf(typed, holdingAll(holders));
  // Half of a code is another item's code.
  const isOneCode =
    typed.every(({ isCode }) => isCode) && !/^(?=.*\p{L}).*\S\s+\S/u.test(text.slice(0, 100));
  if (exact.ranked.length > 0 || isOneCode) return exact;

  const corrections = await findCorrections(sql, typed, holders);
  const corrected = typed.map((word) => {
    const better = corrections.get(word.text);
    return better ? { ...typedWord(better), share: word.share } : word;
  });
  if (corrections.size > 0) {
    holders = await holdersOf(sql, corrected);
    const intended = answerOf(corrected, holdingAll(holders));
    const [example] = intended.ranked;
    if (example !== undefined) {
      const shown = respell(text, corrections, await readIndexedText(sql, example));
      return { ...intended, guess: { kind: 'corrected', text: shown } };
    }
  }

  const words = corrected.flatMap(loosen);
  if (words.some((word, index) => word !== corrected[index])) holders = await holdersOf(sql, words);
  return { ...answerOf(words, holdingHalf(words, holders)), guess: { kind: 'close' } };
}

// How many matches are ranked for each that is wanted under a filter, and again when too few pass.
const SURPLUS = 16;

/** The `count` best matches that meet the filter. Most filters need only the first few sifted. */
async function sift(sql: Reader, found: Answer, where: Fragment, count: number): Promise<number[]> {
  const passed: number[] = [];
  for (let sifted = 0, asked = count * SURPLUS; ; sifted = asked, asked *= SURPLUS) {
    const ranked = sifted === 0 ? found.ranked : best(found.rule, asked);
    const query = fragment`SELECT i.seq
      FROM json_each(${JSON.stringify(ranked.slice(sifted))}) ranked
      CROSS JOIN items i ON i.seq = ranked.value
      WHERE ${where} ORDER BY ranked.key LIMIT ${count - passed.length}`;
    for (const { seq } of await sql.all<{ seq: number }>(query.sql, query.params)) passed.push(seq);
    if (passed.length === count || ranked.length < asked) return passed;
  }
}

/** One page of what a text finds. It guesses only where nothing in the whole inventory matches. */
export async function searchPage(sql: Reader, request: SearchRequest): Promise<FoundPage> {
  const { text, where, inOrder, offset, limit } = request;
  const end = offset + limit + 1;
  const found = await answer(sql, text, end * (where ? SURPLUS : 1));
  const matching = (): Fragment => conditionOf(found.rule);
  const seqs =
    inOrder && found.guess?.kind !== 'close'
      ? await inOrder(where ? fragment`${matching()} AND (${where})` : matching())
      : (where ? await sift(sql, found, where, end) : found.ranked).slice(offset);
  return {
    rows: await readRowsMarking(sql, found.words, seqs.slice(0, limit)),
    guess: seqs.length > 0 ? found.guess : null,
    related: [],
    hasMore: seqs.length > limit,
  };
}
