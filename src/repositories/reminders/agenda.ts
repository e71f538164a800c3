import type { Day, DeadlineKind } from '@/core/model';
import type { AlertLead } from '@/core/reminders/deadlineAlerts';
import { deadlineDueAt } from '@/core/reminders/deadlines';
import type { LocalTime, NamedReminder, Reminder } from '@/core/reminders/model';
import type { Reader } from '@/db/types';

import { OF_OWNED_ITEM } from '../owned';
import { RENEWING, selectReminders, SELF_TIMED } from './rows';

// SQLite uses a partial index only where its condition is repeated word for word.
const OPEN_DEADLINES = `reminders INDEXED BY reminders_open_deadlines
  WHERE done = 0 AND source <> 'custom' AND ${OF_OWNED_ITEM}`;

/** Open custom reminders and snoozed deadlines. */
export function readSelfTimed(sql: Reader): Promise<NamedReminder[]> {
  return selectReminders(sql, `${SELF_TIMED} ORDER BY r.id`);
}

/** The reminders set before the end of a contract that renews. Done ones too: they open again. */
export function readBeforeRenewals(sql: Reader): Promise<NamedReminder[]> {
  return selectReminders(
    sql,
    `WHERE r.lead ->> 'kind' = 'contract' AND r.itemId IN
       (SELECT itemId FROM reminders ${RENEWING})`,
  );
}

/** Its one parameter is the leads as JSON. */
const LEADS = `leads AS MATERIALIZED (
  SELECT (value ->> 'days') || ' days' AS span, value -> 'kinds' AS kinds FROM json_each(?))`;
const OPEN_OF_LEAD = `${OPEN_DEADLINES} AND instr(kinds, '"' || source || '"')`;

/** The first days, from one on, on which an open deadline has an alert. */
export async function readAlertDates(
  sql: Reader,
  leads: readonly AlertLead[],
  from: Day,
  limit: number,
): Promise<Day[]> {
  // Each lead hops from one day to the next, so the number of deadlines on a day costs nothing.
  const firstAfter = (time: string): string =>
    `(SELECT dueAt FROM ${OPEN_OF_LEAD} AND dueAt > ${time} ORDER BY dueAt LIMIT 1)`;
  const rows = await sql.all<{ day: Day }>(
    `WITH RECURSIVE ${LEADS}, hops (due, span, kinds, taken) AS (
       SELECT ${firstAfter('date(?, span)')}, span, kinds, 1 FROM leads
       UNION ALL
       SELECT ${firstAfter('due')}, span, kinds, taken + 1 FROM hops
       WHERE due IS NOT NULL AND taken < ${limit})
     SELECT DISTINCT date(due, '-' || span) AS day FROM hops WHERE due IS NOT NULL
     ORDER BY day LIMIT ${limit}`,
    [JSON.stringify(leads), from],
  );
  return rows.map(({ day }) => day);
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

export type DeadlineBrief = Pick<
  Reminder,
  'id' | 'title' | 'dueAt' | 'snoozedUntil' | 'term' | 'noticePeriod'
> & { source: DeadlineKind };

/** Deadlines that have an alert on a day: how many, and the first few. */
export interface AlertedDeadlines {
  day: Day;
  count: number;
  first: DeadlineBrief[];
}

/** For each of the days. The deadlines are named in the order of the leads. */
export async function readAlertedDeadlines(
  sql: Reader,
  leads: readonly AlertLead[],
  days: readonly Day[],
  named: number,
): Promise<AlertedDeadlines[]> {
  if (days.length === 0) return [];
  const alerted = `leads CROSS JOIN ${OPEN_OF_LEAD}
    AND dueAt = date(alert.value, span) || '${deadlineDueAt('')}'`;
  const rows = await sql.all<{ day: Day; count: number; first: string }>(
    `WITH ${LEADS}
     SELECT alert.value AS day, (SELECT count(*) FROM ${alerted}) AS count,
       (SELECT json_group_array(
           json_object('id', id, 'source', source, 'title', title, 'dueAt', dueAt,
             'snoozedUntil', snoozedUntil, 'term', json(term), 'noticePeriod', json(noticePeriod)))
        FROM (SELECT * FROM ${alerted} LIMIT ${named})) AS first
     FROM json_each(?) alert`,
    [JSON.stringify(leads), JSON.stringify(days)],
  );
  return rows.map((row) => ({ ...row, first: JSON.parse(row.first) as DeadlineBrief[] }));
}
