import { withChildren } from '@/core/locations';
import { GONE_REASONS } from '@/core/ownership';
import { withCondition, type ItemQuery, type Subject } from '@/core/query/query';
import { propertyOf } from '@/core/query/subjects';
import { fragment } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { countByGroup, UNSET_OPTION } from '../groups';
import { countWhere } from '../totals';
import { queryToSql } from './conditions';
import type { QueryScope } from './scope';

/** By option: a group id, a choice, yes or no. Items with none are under `UNSET_OPTION`. */
export type OptionCounts = Record<string, number>;

export async function countMatches(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
): Promise<number> {
  return countWhere(sql, await queryToSql(sql, query, scope));
}

async function countByValue(
  sql: Reader,
  propertyId: string,
  where: Fragment,
): Promise<OptionCounts> {
  const query = fragment`SELECT held.value, count(*) AS count FROM items i
    LEFT JOIN property_values held ON held.itemSeq = i.seq AND held.propertyId = ${propertyId}
    WHERE ${where} GROUP BY held.value`;
  const rows = await sql.all<{ value: string | null; count: number }>(query.sql, query.params);
  return Object.fromEntries(rows.map(({ value, count }) => [value ?? UNSET_OPTION, count]));
}

async function countByOwnership(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
): Promise<OptionCounts> {
  const counts: OptionCounts = {};
  for (const reason of [...GONE_REASONS, null]) {
    const withReason = withCondition(query, 'gone', { op: 'anyOf', values: [reason] });
    counts[reason ?? UNSET_OPTION] = await countMatches(sql, withReason, scope);
  }
  return counts;
}

/** How many items each option of a subject would give, under the query's other conditions. */
export async function countOptions(
  sql: Reader,
  query: ItemQuery,
  subject: Subject,
  scope: QueryScope,
): Promise<OptionCounts> {
  if (subject === 'gone') return countByOwnership(sql, query, scope);
  const others = await queryToSql(sql, withCondition(query, subject, null), scope);
  if (subject === 'category' || subject === 'location') {
    return withChildren(await countByGroup(sql, subject, others), scope.catalog[subject]);
  }
  const property = propertyOf(subject, scope.catalog);
  return property ? countByValue(sql, property.id, others) : {};
}

export interface WiderQuery {
  /** What to lift: a condition, the search text, or every condition at once. */
  lift: Subject | 'text' | 'conditions';
  query: ItemQuery;
  count: number;
}

/** For a query with no results: the single removals that would bring items back, most first. */
export async function findWiderQueries(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
): Promise<WiderQuery[]> {
  async function tryEach(options: Omit<WiderQuery, 'count'>[]): Promise<WiderQuery[]> {
    const widerQueries: WiderQuery[] = [];
    for (const option of options) {
      widerQueries.push({ ...option, count: await countMatches(sql, option.query, scope) });
    }
    return widerQueries.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
  }
  const single = await tryEach(
    query.conditions.map(({ subject }) => ({
      lift: subject,
      query: withCondition(query, subject, null),
    })),
  );
  if (single.length > 0) return single;
  return tryEach([
    { lift: 'text', query: { ...query, text: '' } },
    { lift: 'conditions', query: { ...query, conditions: [] } },
  ]);
}
