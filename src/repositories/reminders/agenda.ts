import type { Day, DeadlineKind } from '@/core/model';
import { deadlineDueAt } from '@/core/reminders/deadlines';
import { dayOf } from '@/core/reminders/localTime';
import type { LocalTime, NamedReminder, Reminder } from '@/core/reminders/model';
import type { Reader } from '@/db/types';

import { selectReminders, SELF_TIMED } from './rows';

// SQLite uses a partial index only where its condition is repeated word for word.
const OPEN_DEADLINES = `reminders INDEXED BY reminders_open_deadlines
  WHERE done = 0 AND source <> 'custom'`;

/** Open custom reminders and snoozed deadlines. */
export function readSelfTimed(sql: Reader): Promise<NamedReminder[]> {
  return selectReminders(sql, `${SELF_TIMED} ORDER BY r.id`);
}

export async function readDeadlineDays(sql: Reader, from: Day, limit: number): Promise<Day[]> {
  const rows = await sql.all<{ dueAt: LocalTime }>(
    `SELECT DISTINCT dueAt FROM ${OPEN_DEADLINES} AND dueAt >= ? ORDER BY dueAt LIMIT ?`,
    [from, limit],
  );
  return rows.map(({ dueAt }) => dayOf(dueAt));
}

/** The open deadlines in any of some spans of days, first and last included. */
export async function readDeadlinesBetween(
  sql: Reader,
  spans: readonly (readonly [Day, Day])[],
): Promise<NamedReminder[]> {
  if (spans.length === 0) return [];
  const inSpan = `SELECT rowid FROM ${OPEN_DEADLINES} AND dueAt BETWEEN ? AND ?`;
  return selectReminders(
    sql,
    `WHERE r.rowid IN (${spans.map(() => inSpan).join(' UNION ')})`,
    spans.flat().map(deadlineDueAt),
  );
}

export function readDeadlinesSnoozedBetween(
  sql: Reader,
  after: LocalTime,
  until: LocalTime,
): Promise<NamedReminder[]> {
  const ended = `source <> 'custom' AND snoozedUntil > ? AND snoozedUntil <= ?`;
  return selectReminders(sql, `${SELF_TIMED} AND ${ended}`, [after, until]);
}

export type DeadlineBrief = Pick<Reminder, 'id' | 'title' | 'dueAt' | 'snoozedUntil'> & {
  source: DeadlineKind;
};

export interface DeadlinesOfDay {
  count: number;
  first: DeadlineBrief[];
}

/** How many open deadlines each of the days has, and the first few of them. */
export async function readDeadlinesOn(
  sql: Reader,
  days: readonly Day[],
  named: number,
): Promise<Map<Day, DeadlinesOfDay>> {
  if (days.length === 0) return new Map();
  const rows = await sql.all<{ dueAt: LocalTime; count: number; first: string }>(
    `SELECT day.value AS dueAt,
       (SELECT count(*) FROM ${OPEN_DEADLINES} AND dueAt = day.value) AS count,
       (SELECT json_group_array(
           json_object('id', id, 'source', source, 'title', title, 'dueAt', dueAt,
             'snoozedUntil', snoozedUntil))
        FROM (SELECT * FROM ${OPEN_DEADLINES} AND dueAt = day.value LIMIT ?)) AS first
     FROM json_each(?) day`,
    [named, JSON.stringify([...new Set(days)].map(deadlineDueAt))],
  );
  return new Map(
    rows.map(({ dueAt, count, first }) => [
      dayOf(dueAt),
      { count, first: JSON.parse(first) as DeadlineBrief[] },
    ]),
  );
}
