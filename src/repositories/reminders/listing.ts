import type { Day } from '@/core/model';
import { deadlineDueAt } from '@/core/reminders/deadlines';
import type { NamedReminder, Source } from '@/core/reminders/model';
import { fragment, joinFragments } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { comparableText } from '../keys';
import { selectReminders } from './rows';

export interface ReminderFilter {
  source: Source | null;
  text: string;
}

export const ALL_REMINDERS: ReminderFilter = { source: null, text: '' };
export const REMINDER_PAGE = 30;
const MOST_WORDS = 20;

function conditionOf({ source, text }: ReminderFilter, done: boolean): Fragment {
  const words = comparableText(text).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);
  return joinFragments(
    [
      fragment`done = ${Number(done)}`,
      ...(source ? [fragment`source = ${source}`] : []),
      ...words.map((word) => fragment`instr(textKey, ${word})`),
    ],
    ' AND ',
  );
}

/** Open reminders from the earliest, or done ones from the latest. */
export function listReminders(
  sql: Reader,
  filter: ReminderFilter,
  done: boolean,
  limit = REMINDER_PAGE,
): Promise<NamedReminder[]> {
  const where = conditionOf(filter, done);
  return selectReminders(sql, `WHERE ${where.sql} ORDER BY shownAt ${done ? 'DESC' : ''} LIMIT ?`, [
    ...where.params,
    limit,
  ]);
}

export function listItemReminders(sql: Reader, itemId: string): Promise<NamedReminder[]> {
  return selectReminders(sql, 'WHERE r.itemId = ? ORDER BY +done, shownAt', [itemId]);
}

/** Overdue and today's reminders, counted no further than a badge can show. */
export async function countDue(sql: Reader, today: Day, most: number): Promise<number> {
  const row = await sql.first<{ count: number }>(
    'SELECT count(*) AS count FROM (SELECT 1 FROM reminders WHERE done = 0 AND shownAt <= ? LIMIT ?)',
    [deadlineDueAt(today), most],
  );
  return row?.count ?? 0;
}
