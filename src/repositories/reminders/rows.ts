import { foldings } from '@/core/search/fold';
import type { Lead, LocalTime, NamedReminder, Reminder } from '@/core/reminders/model';
import { shownAt } from '@/core/reminders/progress';
import { JSON_LIST, upsertRows } from '@/db/statements';
import type { Bindable, Reader, Writer } from '@/db/types';

const COLUMNS = [
  'id',
  'itemId',
  'source',
  'title',
  'dueAt',
  'done',
  'snoozedUntil',
  'anchor',
  'repeat',
  'every',
  'endsOn',
  'fromCompletion',
  'lead',
  'history',
  'unseenAlert',
] as const satisfies (keyof Reminder)[];

/** Open custom reminders and snoozed deadlines, in the words of the index that holds them. */
export const SELF_TIMED = `INDEXED BY reminders_self_timed
  WHERE done = 0 AND (source = 'custom' OR snoozedUntil IS NOT NULL)`;

type Row = Omit<NamedReminder, 'done' | 'fromCompletion' | 'lead' | 'history'> & {
  done: number;
  fromCompletion: number;
  lead: string | null;
  history: string;
};

/** Reminders, aliased `r`, chosen and ordered by the rest of a statement. */
export async function selectReminders(
  sql: Reader,
  rest: string,
  params: readonly Bindable[] = [],
): Promise<NamedReminder[]> {
  const rows = await sql.all<Row>(
    `SELECT ${COLUMNS.map((column) => `r.${column}`).join()},
       (SELECT name FROM items WHERE id = r.itemId) AS itemName
     FROM reminders r ${rest}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    done: row.done === 1,
    fromCompletion: row.fromCompletion === 1,
    lead: row.lead === null ? null : (JSON.parse(row.lead) as Lead),
    history: JSON.parse(row.history) as LocalTime[],
  }));
}

export async function readReminder(sql: Reader, id: string): Promise<NamedReminder | null> {
  return (await selectReminders(sql, 'WHERE r.id = ?', [id]))[0] ?? null;
}

function textKeyOf({ source, title, itemName }: NamedReminder): string {
  return foldings(source === 'custom' && itemName ? `${title} ${itemName}` : title).join(' ');
}

export function writeReminders(sql: Writer, reminders: readonly NamedReminder[]): Promise<void> {
  return upsertRows(
    sql,
    'reminders',
    [...COLUMNS, 'shownAt', 'textKey'],
    reminders.map((reminder) => ({
      ...reminder,
      done: Number(reminder.done),
      fromCompletion: Number(reminder.fromCompletion),
      lead: reminder.lead && JSON.stringify(reminder.lead),
      history: JSON.stringify(reminder.history),
      shownAt: shownAt(reminder),
      textKey: textKeyOf(reminder),
    })),
  );
}

export async function deleteReminderRows(sql: Writer, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql.run(`DELETE FROM reminders WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

export async function countOpenCustom(sql: Reader): Promise<number> {
  const row = await sql.first<{ count: number }>(
    `SELECT count(*) AS count FROM reminders ${SELF_TIMED} AND source = 'custom'`,
  );
  return row?.count ?? 0;
}

/** Makes the keys by which reminders are found anew, after the rules for folding text change. */
export async function refreshReminderKeys(sql: Writer): Promise<void> {
  await writeReminders(sql, await selectReminders(sql, ''));
}
