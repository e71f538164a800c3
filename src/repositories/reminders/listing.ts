import type { Day } from '@/core/model';
import { deadlineDueAt } from '@/core/reminders/deadlines';
import {
  isDeadline,
  type Deadline,
  type LocalTime,
  type NamedReminder,
  type Source,
} from '@/core/reminders/model';
import { DUE_GROUPS, spanOf, type DueGroup } from '@/core/reminders/dueGroups';
import { fragment, joinFragments } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { OF_OWNED_ITEM } from '../owned';
import { selectReminders } from './rows';
import { holdingWords } from './rowWords';

export interface ReminderFilter {
  source: Source | null;
  text: string;
}

export const ALL_REMINDERS: ReminderFilter = { source: null, text: '' };
const MOST_WORDS = 20;

export interface DueGroupRows {
  group: DueGroup;
  rows: NamedReminder[];
  hasMore: boolean;
}

function narrowing({ source, text }: ReminderFilter, now: LocalTime): Fragment[] {
  const words = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MOST_WORDS);
  return [...(source ? [fragment`source = ${source}`] : []), ...holdingWords(words, now)];
}

function placeOf(group: DueGroup, now: LocalTime): Fragment {
  if (group === 'done') return fragment`done = 1`;
  const [after, until] = spanOf(group, now);
  return fragment`done = 0 AND shownAt > ${after} AND shownAt <= ${until}`;
}

/** The first rows of each group that has any, so that a long one cannot bury the next. */
export async function listDueGroups(
  sql: Reader,
  filter: ReminderFilter,
  now: LocalTime,
  limits: Record<DueGroup, number>,
): Promise<DueGroupRows[]> {
  const groups: DueGroupRows[] = [];
  const narrowed = narrowing(filter, now);
  for (const group of DUE_GROUPS) {
    const where = joinFragments([placeOf(group, now), ...narrowed], ' AND ');
    const limit = limits[group];
    const rows = await selectReminders(
      sql,
      `WHERE ${where.sql} AND ${OF_OWNED_ITEM}
       ORDER BY shownAt ${group === 'done' ? 'DESC' : 'ASC'} LIMIT ?`,
      [...where.params, limit + 1],
    );
    if (rows.length === 0) continue;
    groups.push({ group, rows: rows.slice(0, limit), hasMore: rows.length > limit });
  }
  return groups;
}

export function listItemReminders(sql: Reader, itemId: string): Promise<NamedReminder[]> {
  return selectReminders(sql, 'WHERE r.itemId = ? ORDER BY +done, shownAt', [itemId]);
}

const OPEN_BETWEEN = `INDEXED BY reminders_open_deadlines
  WHERE done = 0 AND source <> 'custom' AND dueAt BETWEEN ? AND ? AND ${OF_OWNED_ITEM}`;

export async function listOpenDeadlines(
  sql: Reader,
  [first, last]: [Day, Day],
  limit: number,
): Promise<Deadline[]> {
  const params = [first, deadlineDueAt(last), limit];
  const rows = await selectReminders(sql, `${OPEN_BETWEEN} ORDER BY dueAt LIMIT ?`, params);
  return rows.filter(isDeadline);
}

/** The items with an open deadline. Null if one is a last day to cancel, which is no date of theirs. */
export async function countItemsDue(
  sql: Reader,
  [first, last]: [Day, Day],
): Promise<number | null> {
  const row = await sql.first<{ count: number | null }>(
    `SELECT iif(count(noticePeriod), NULL, count(DISTINCT itemId)) AS count
     FROM reminders ${OPEN_BETWEEN}`,
    [first, deadlineDueAt(last)],
  );
  return row?.count ?? null;
}

/** Overdue and today's reminders. */
export async function countDue(sql: Reader, today: Day): Promise<number> {
  const row = await sql.first<{ count: number }>(
    `SELECT count(*) AS count FROM reminders WHERE done = 0 AND shownAt <= ? AND ${OF_OWNED_ITEM}`,
    [deadlineDueAt(today)],
  );
  return row?.count ?? 0;
}
