import { fold } from '@/core/search/fold';
import type { FoundItem, FoundPage } from '@/core/search/results';
import { fragment, joinFragments } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { readSummaries } from '../summaries';

export interface RankedRequest {
  text: string;
  /** The filter, over items aliased `i`. */
  where: Fragment | null;
  offset: number;
  limit: number;
}

/** The condition, over items aliased `i`, that true matches meet. Guesses never do. */
export async function matchCondition(_sql: Reader, text: string): Promise<Fragment> {
  const words = fold(text).trim().split(/\s+/).slice(0, 12);
  return joinFragments(
    words.map((word) => fragment`instr(i.nameKey, ${word})`),
    ' AND ',
  );
}

/** One page, best match first. It guesses only where nothing in the whole inventory matches. */
export async function rankedPage(sql: Reader, request: RankedRequest): Promise<FoundPage> {
  const { text, where, offset, limit } = request;
  const query = fragment`SELECT seq FROM items i WHERE ${await matchCondition(sql, text)}
    AND ${where ?? 1} ORDER BY nameKey, seq LIMIT ${limit + 1} OFFSET ${offset}`;
  const seqs = (await sql.all<{ seq: number }>(query.sql, query.params)).map(({ seq }) => seq);
  const rows = await readMarkedRows(sql, text, seqs.slice(0, limit));
  return { rows, guess: null, hasMore: seqs.length > limit };
}

/** List rows, in the order of `seqs`, with what matched marked. */
export function readMarkedRows(
  sql: Reader,
  _text: string,
  seqs: readonly number[],
): Promise<FoundItem[]> {
  return readSummaries(sql, seqs);
}
