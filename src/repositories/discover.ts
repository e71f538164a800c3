import { addDays } from '@/core/days';
import {
  DEADLINE_FIELDS,
  DEADLINE_KINDS,
  type Day,
  type DeadlineKind,
  type Totals,
} from '@/core/model';
import { NEWEST_FIRST, queryOf, type ItemQuery } from '@/core/query/query';
import { sumOf, type CategoryTotals } from '@/core/reports/bars';
import type { FoundItem } from '@/core/search/results';
import { fragment, joinFragments, trusted } from '@/db/statements';
import type { Reader } from '@/db/types';

import { countMatches } from './query/counts';
import { findPage } from './query/finding';
import type { QueryScope } from './query/scope';
import { TOTAL_MINOR } from './totals';

export const DAYS_AHEAD = 30;
const ITEMS_SHOWN = 5;
const DEADLINES_SHOWN = 10;

/** Each section reads the query that it links to, so the two agree. */
export const DISCOVER_QUERIES = {
  valuable: queryOf({ sort: { by: 'value', descending: true } }),
  recent: queryOf({ sort: NEWEST_FIRST }),
  due: queryOf({
    conditions: [{ subject: 'deadline', op: 'nextDays', days: DAYS_AHEAD }],
    sort: { by: 'deadline', descending: false },
  }),
};

interface Deadline {
  itemId: string;
  name: string;
  kind: DeadlineKind;
  day: Day;
}

export interface Discovery extends Totals {
  categories: CategoryTotals[];
  valuable: FoundItem[];
  recent: FoundItem[];
  /** The nearest ones. */
  deadlines: Deadline[];
  dueItems: number;
}

function readDeadlines(sql: Reader, today: Day): Promise<Deadline[]> {
  const kinds = DEADLINE_KINDS.map((kind) => {
    const day = trusted(DEADLINE_FIELDS[kind]);
    return fragment`SELECT id AS itemId, name, ${kind} AS kind, ${day} AS day FROM items
      WHERE ${day} BETWEEN ${today} AND ${addDays(today, DAYS_AHEAD)}`;
  });
  const query = fragment`${joinFragments(kinds, ' UNION ALL ')} ORDER BY day LIMIT ${DEADLINES_SHOWN}`;
  return sql.all<Deadline>(query.sql, query.params);
}

export async function readDiscovery(sql: Reader, scope: QueryScope): Promise<Discovery> {
  const head = async (query: ItemQuery): Promise<FoundItem[]> =>
    (await findPage(sql, query, scope, 0, ITEMS_SHOWN)).rows;
  const categories = await sql.all<CategoryTotals>(
    `SELECT i.categoryId, count(*) AS count, ${TOTAL_MINOR} AS totalMinor
     FROM items i GROUP BY i.categoryId ORDER BY totalMinor DESC, count DESC`,
  );
  return {
    ...sumOf(categories),
    categories,
    valuable: (await head(DISCOVER_QUERIES.valuable)).filter(({ valueMinor }) => valueMinor),
    recent: await head(DISCOVER_QUERIES.recent),
    deadlines: await readDeadlines(sql, scope.today),
    dueItems: await countMatches(sql, DISCOVER_QUERIES.due, scope),
  };
}
