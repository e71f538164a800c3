import { addDays } from '@/core/days';
import type { Day, DeadlineKind } from '@/core/model';
import type { AlertLead } from '@/core/reminders/deadlineAlerts';
import { deadlineDueAt } from '@/core/reminders/deadlines';
import type { LocalTime, NamedReminder, Reminder } from '@/core/reminders/model';
import { fragment, joinFragments, trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { selectReminders, SELF_TIMED } from './rows';

// SQLite uses a partial index only where its condition is repeated word for word.
const OPEN_DEADLINES = `reminders INDEXED BY reminders_open_deadlines
  WHERE done = 0 AND source <> 'custom'`;

/** Open custom reminders and snoozed deadlines. */
export function readSelfTimed(sql: Reader): Promise<NamedReminder[]> {
  return selectReminders(sql, `${SELF_TIMED} ORDER BY r.id`);
}

function openOfKinds({ kinds }: AlertLead): Fragment {
  const list = joinFragments(
    kinds.map((kind) => fragment`${kind}`),
    ',',
  );
  return fragment`${trusted(OPEN_DEADLINES)} AND source IN (${list})`;
}

/** The first days, from one on, on which an open deadline has an alert. */
export async function readAlertDates(
  sql: Reader,
  leads: readonly AlertLead[],
  from: Day,
  limit: number,
): Promise<Day[]> {
  const ofEachLead = leads.map(
    (lead) => fragment`SELECT date(dueAt, ${`-${lead.days} days`}) AS day FROM (
      SELECT DISTINCT dueAt FROM ${openOfKinds(lead)} AND dueAt >= ${addDays(from, lead.days)}
      ORDER BY dueAt LIMIT ${limit})`,
  );
  const query = fragment`${joinFragments(ofEachLead, ' UNION ')} ORDER BY day LIMIT ${limit}`;
  return (await sql.all<{ day: Day }>(query.sql, query.params)).map(({ day }) => day);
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

/** One entry for each of the days and leads for which any open deadline has an alert. */
export async function readAlertedDeadlines(
  sql: Reader,
  leads: readonly AlertLead[],
  days: readonly Day[],
  named: number,
): Promise<AlertedDeadlines[]> {
  if (days.length === 0) return [];
  const ofEachLead = leads.map((lead) => {
    const alerted = fragment`${openOfKinds(lead)}
      AND dueAt = strftime(${deadlineDueAt('%Y-%m-%d')}, alert.value, ${`+${lead.days} days`})`;
    return fragment`SELECT alert.value AS day, (SELECT count(*) FROM ${alerted}) AS count,
        (SELECT json_group_array(
            json_object('id', id, 'source', source, 'title', title, 'dueAt', dueAt,
              'snoozedUntil', snoozedUntil, 'term', json(term), 'noticePeriod', json(noticePeriod)))
         FROM (SELECT * FROM ${alerted} LIMIT ${named})) AS first
      FROM json_each(${JSON.stringify(days)}) alert WHERE EXISTS (SELECT 1 FROM ${alerted})`;
  });
  const query = joinFragments(ofEachLead, ' UNION ALL ');
  const rows = await sql.all<{ day: Day; count: number; first: string }>(query.sql, query.params);
  return rows.map((row) => ({ ...row, first: JSON.parse(row.first) as DeadlineBrief[] }));
}
