import type { Hits } from '@/core/search/postings';
import { probesFor } from '@/core/search/probes';
import { best, holdingAll, holdingHalf, NO_HITS } from '@/core/search/ranking';
import type { FoundItem, FoundPage } from '@/core/search/results';
import { respell } from '@/core/search/spelling';
import { parseTyped, stretchesOf, typedWord, type TypedWord } from '@/core/search/typed';
import { isUnspaced } from '@/core/search/words';
import { fragment, listOf } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { findCorrections } from './corrections';
import { readIndexedText } from './indexing';
import { lookUp } from './lookup';
import { readRowsMarking } from './markedRows';

export interface RankedRequest {
  text: string;
  /** The filter, over items aliased `i`. */
  where: Fragment | null;
  offset: number;
  limit: number;
}

interface Answer extends Pick<FoundPage, 'guess'> {
  words: readonly TypedWord[];
  matches: Hits;
}

const hitsOf = (sql: Reader, words: readonly TypedWord[]): Promise<Hits[]> =>
  lookUp(sql, probesFor(words), words.length);

/** The condition, over items aliased `i`, that true matches meet. Guesses never do. */
export async function matchCondition(sql: Reader, text: string): Promise<Fragment> {
  const { seqs } = holdingAll(await hitsOf(sql, parseTyped(text)));
  // In order, SQLite builds its set of them by appending.
  return fragment`i.seq IN ${listOf(Array.from(seqs.sort()))}`;
}

/** Where half of the words will do, the start of a word says too little, and a phrase too much. */
function loosen(word: TypedWord): TypedWord[] {
  if (isUnspaced(word.text)) return stretchesOf(word, 2);
  return [word.text.length < 3 ? { ...word, reach: 'whole' } : word];
}

async function answer(sql: Reader, text: string): Promise<Answer> {
  const typed = parseTyped(text);
  const hits = await hitsOf(sql, typed);
  const matches = holdingAll(hits);
  if (matches.seqs.length > 0) return { words: typed, matches, guess: null };

  const corrections = await findCorrections(sql, typed, hits);
  const corrected = typed.map((word) => {
    const better = corrections.get(word.text);
    return better ? { ...typedWord(better), share: word.share } : word;
  });
  const correctedHits = corrections.size > 0 ? await hitsOf(sql, corrected) : hits;
  const intended = holdingAll(correctedHits);
  const [example] = best(intended, 1);
  if (example !== undefined) {
    const shown = respell(text, corrections, await readIndexedText(sql, example));
    return { words: corrected, matches: intended, guess: { kind: 'corrected', text: shown } };
  }

  // Half of a code is another item's code.
  const isOneCode =
    typed.every(({ isCode }) => isCode) && !(/\S\s+\S/.test(text) && /\p{L}/u.test(text));
  if (isOneCode) return { words: typed, matches: NO_HITS, guess: null };
  const words = corrected.flatMap(loosen);
  const isLooser = words.some((word, index) => word !== corrected[index]);
  const close = holdingHalf(words, isLooser ? await hitsOf(sql, words) : correctedHits);
  return { words, matches: close, guess: { kind: 'close' } };
}

const FIRST_SIFTING = 1000;

/** The `count` best matches that meet the filter. Most filters need only the first few sifted. */
async function bestWhere(
  sql: Reader,
  matches: Hits,
  where: Fragment,
  count: number,
): Promise<number[]> {
  const passed: number[] = [];
  let sifted = 0;
  while (passed.length < count && sifted < matches.seqs.length) {
    const ranked = best(matches, Math.max(FIRST_SIFTING, count, sifted * 10));
    const query = fragment`SELECT i.seq
      FROM json_each(${JSON.stringify(ranked.slice(sifted))}) ranked
      CROSS JOIN items i ON i.seq = ranked.value
      WHERE ${where} ORDER BY ranked.key LIMIT ${count - passed.length}`;
    for (const { seq } of await sql.all<{ seq: number }>(query.sql, query.params)) passed.push(seq);
    sifted = ranked.length;
  }
  return passed;
}

/** One page, best match first. It guesses only where nothing in the whole inventory matches. */
export async function rankedPage(sql: Reader, request: RankedRequest): Promise<FoundPage> {
  const { text, where, offset, limit } = request;
  const { words, matches, guess } = await answer(sql, text);
  const end = offset + limit;
  const seqs = where ? await bestWhere(sql, matches, where, end + 1) : best(matches, end + 1);
  return {
    rows: await readRowsMarking(sql, words, seqs.slice(offset, end)),
    guess: seqs.length > 0 ? guess : null,
    hasMore: seqs.length > end,
  };
}

/** List rows, in the order of `seqs`, with what matched marked. */
export function readMarkedRows(
  sql: Reader,
  text: string,
  seqs: readonly number[],
): Promise<FoundItem[]> {
  return readRowsMarking(sql, parseTyped(text), seqs);
}
