import type { Totals } from '@/core/model';
import { isSearching, type ItemQuery } from '@/core/query/query';
import type { FoundPage } from '@/core/search/results';
import type { Fragment, Reader } from '@/db/types';

import { searchPage } from '../search/matching';
import { readSummaries } from '../summaries';
import { readTotals } from '../totals';
import { filterToSql, queryToSql } from './conditions';
import { orderedSeqs, type Window } from './ordering';
import type { QueryScope } from './scope';

export const PAGE_SIZE = 30;

/** One page of the Item List. This is the only read that may hold guesses. */
export async function findPage(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
  offset = 0,
  limit = PAGE_SIZE,
): Promise<FoundPage> {
  const { text, conditions, sort } = query;
  const filter = filterToSql(conditions, scope);
  const inOrder = (where: Fragment, window: Window): Promise<number[]> =>
    orderedSeqs(sql, where, query, scope, window);
  if (isSearching(query)) {
    const where = conditions.length > 0 ? filter : null;
    return searchPage(sql, { text, where, inOrder: sort && inOrder, offset, limit });
  }
  const seqs = await inOrder(filter, { offset, limit: limit + 1 });
  const rows = await readSummaries(sql, seqs.slice(0, limit));
  return { rows, guess: null, related: [], hasMore: seqs.length > limit };
}

export async function findTotals(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
): Promise<Totals> {
  return readTotals(sql, await queryToSql(sql, query, scope));
}

/** The keys of all true matches, in the query's order; by name where that is best match. */
export async function findAllSeqs(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
): Promise<number[]> {
  const sort =
    query.sort ?? (isSearching(query) ? { by: 'name' as const, descending: false } : null);
  return orderedSeqs(sql, await queryToSql(sql, query, scope), { ...query, sort }, scope, {
    offset: 0,
    limit: -1,
  });
}

export async function findAllIds(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
): Promise<string[]> {
  const where = await queryToSql(sql, query, scope);
  const rows = await sql.all<{ id: string }>(
    `SELECT i.id FROM items i WHERE ${where.sql}`,
    where.params,
  );
  return rows.map(({ id }) => id);
}
