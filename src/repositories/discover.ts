import { addDays } from '@/core/days';
import type { Day, GroupKind, Totals } from '@/core/model';
import { NEWEST_FIRST, queryOf, type ItemQuery } from '@/core/query/query';
import type { Deadline } from '@/core/reminders/model';
import { barsOf, sumOf, type Bar, type GroupTotals } from '@/core/reports/bars';
import type { FoundItem } from '@/core/search/results';
import type { Reader } from '@/db/types';

import { GROUP_COLUMN } from './groups';
import { OWNED } from './owned';
import { countMatches } from './query/counts';
import { findPage } from './query/finding';
import type { QueryScope } from './query/scope';
import { countItemsDue, listOpenDeadlines } from './reminders/listing';
import { TOTAL_MINOR } from './totals';

export const DAYS_AHEAD = 30;
const ITEMS_SHOWN = 5;
const DEADLINES_SHOWN = 10;

/** Each section of items reads the query that it links to, so the two agree. */
export const DISCOVER_QUERIES = {
  valuable: queryOf({ sort: { by: 'value', descending: true } }),
  recent: queryOf({ sort: NEWEST_FIRST }),
  expired: queryOf({ conditions: [{ subject: 'expiry', op: 'past' }] }),
  due: queryOf({
    conditions: [{ subject: 'deadline', op: 'nextDays', days: DAYS_AHEAD }],
    sort: { by: 'deadline', descending: false },
  }),
};

export interface Discovery extends Totals {
  chart: { kind: GroupKind; bars: Bar[] };
  valuable: FoundItem[];
  recent: FoundItem[];
  /** The nearest ones that are not done. */
  deadlines: Deadline[];
  /** What the `due` query finds; null unless those are just the items of the open deadlines. */
  dueItems: number | null;
  expiredItems: number;
}

export async function readDiscovery(
  sql: Reader,
  scope: QueryScope,
  kind: GroupKind = 'category',
): Promise<Discovery> {
  const head = async (query: ItemQuery): Promise<FoundItem[]> =>
    (await findPage(sql, query, scope, 0, ITEMS_SHOWN)).rows;
  const totals = await sql.all<GroupTotals>(
    `SELECT i.${GROUP_COLUMN[kind]} AS groupId, count(*) AS count, ${TOTAL_MINOR} AS totalMinor
     FROM items i WHERE ${OWNED.sql} GROUP BY groupId`,
  );
  const span: [Day, Day] = [scope.today, addDays(scope.today, DAYS_AHEAD)];
  const dated = await countMatches(sql, DISCOVER_QUERIES.due, scope);
  return {
    ...sumOf(totals),
    chart: { kind, bars: barsOf(kind, totals, scope.catalog[kind]) },
    valuable: (await head(DISCOVER_QUERIES.valuable)).filter(({ valueMinor }) => valueMinor),
    recent: await head(DISCOVER_QUERIES.recent),
    deadlines: await listOpenDeadlines(sql, span, DEADLINES_SHOWN),
    dueItems: dated === (await countItemsDue(sql, span)) ? dated : null,
    expiredItems: await countMatches(sql, DISCOVER_QUERIES.expired, scope),
  };
}
