import type { Totals } from '@/core/model';
import type { ItemQuery } from '@/core/query/query';
import type { FoundPage } from '@/core/search/results';
import { fragment, listOf } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { seqsOf } from '../items';
import { readSummaries } from '../summaries';
import { countWhere, readTotals } from '../totals';
import { queryToSql } from './conditions';
import { PAGE_SIZE } from './finding';
import type { QueryScope } from './scope';

const among = (ids: readonly string[]): Fragment => fragment`i.id IN ${listOf(ids)}`;

export interface SelectionTotals extends Totals {
  /** How many are neither a match nor on the screen. */
  unlisted: number;
}

/** `shownIds` are the rows that the list shows without counting them, such as guesses. */
export async function readSelectionTotals(
  sql: Reader,
  ids: readonly string[],
  shownIds: readonly string[],
  query: ItemQuery,
  scope: QueryScope,
): Promise<SelectionTotals> {
  const totals = await readTotals(sql, among(ids));
  const matching = await queryToSql(sql, query, scope);
  const listed = await countWhere(
    sql,
    fragment`${among(ids)} AND (${among(shownIds)} OR ${matching})`,
  );
  return { ...totals, unlisted: totals.count - listed };
}

export async function holdsEveryMatch(
  sql: Reader,
  ids: readonly string[],
  query: ItemQuery,
  scope: QueryScope,
): Promise<boolean> {
  const others = fragment`SELECT 1 FROM items i
    WHERE ${await queryToSql(sql, query, scope)} AND NOT ${among(ids)} LIMIT 1`;
  return (await sql.first(others.sql, others.params)) === null;
}

/** One page of these very items, in their order. */
export async function pageOfIds(
  sql: Reader,
  ids: readonly string[],
  offset: number,
): Promise<FoundPage> {
  const seqs = await seqsOf(sql, ids);
  const rows = await readSummaries(sql, seqs.slice(offset, offset + PAGE_SIZE));
  return { rows, guess: null, related: [], hasMore: seqs.length > offset + PAGE_SIZE };
}
