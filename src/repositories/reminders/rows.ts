import { foldings } from '@/core/search/fold';
import type { NamedReminder, Reminder } from '@/core/reminders/model';
import { shownAt } from '@/core/reminders/progress';
import { JSON_LIST, upsertRows } from '@/db/statements';
import type { Bindable, Reader, Writer } from '@/db/types';

import { OF_OWNED_ITEM } from '../owned';

const PLAIN_COLUMNS = [
  'id',
  'itemId',
  'source',
  'title',
  'notes',
  'dueAt',
  'snoozedUntil',
  'anchor',
  'repeat',
  'every',
  'times',
  'endsOn',
  'unseenAlert',
  'alertedOn',
] as const;
const FLAG_COLUMNS = ['done', 'fromCompletion', 'untilDone', 'pastWhenEntered'] as const;
const JSON_COLUMNS = [
  'weekdays',
  'monthDay',
  'months',
  'noticePeriod',
  'lead',
  'term',
  'history',
] as const;
const COLUMNS = [...PLAIN_COLUMNS, ...FLAG_COLUMNS, ...JSON_COLUMNS] satisfies (keyof Reminder)[];

// SQLite builds each reminder: one text crosses to the app faster than two dozen columns do.
const AS_JSON = `json_object(${[
  ...PLAIN_COLUMNS.map((column) => `'${column}', r.${column}`),
  ...FLAG_COLUMNS.map((column) => `'${column}', json(iif(r.${column}, 'true', 'false'))`),
  ...JSON_COLUMNS.map((column) => `'${column}', json(r.${column})`),
].join()}, 'itemName', (SELECT name FROM items WHERE id = r.itemId))`;

/** Open custom reminders and snoozed deadlines, in the words of the index that holds them. */
export const SELF_TIMED = `INDEXED BY reminders_self_timed
  WHERE done = 0 AND (source = 'custom' OR snoozedUntil IS NOT NULL) AND ${OF_OWNED_ITEM}`;

export const RENEWING = `INDEXED BY reminders_renewing WHERE term IS NOT NULL AND ${OF_OWNED_ITEM}`;

/** Reminders, aliased `r`, chosen and ordered by the rest of a statement. */
export async function selectReminders(
  sql: Reader,
  rest: string,
  params: readonly Bindable[] = [],
): Promise<NamedReminder[]> {
  const rows = await sql.all<{ json: string }>(
    `SELECT ${AS_JSON} AS json FROM reminders r ${rest}`,
    params,
  );
  return rows.map(({ json }) => JSON.parse(json) as NamedReminder);
}

export async function readReminder(sql: Reader, id: string): Promise<NamedReminder | null> {
  return (await selectReminders(sql, 'WHERE r.id = ?', [id]))[0] ?? null;
}

/** The deadlines of contracts that renew. */
export function readRenewing(sql: Reader): Promise<NamedReminder[]> {
  return selectReminders(sql, RENEWING);
}

function textKeyOf({ source, title, itemName, notes }: NamedReminder): string {
  const texts = source === 'custom' ? [title, itemName, notes] : [title];
  return foldings(texts.filter(Boolean).join(' ')).join(' ');
}

const toJson = (value: unknown): string | null => (value === null ? null : JSON.stringify(value));

export function writeReminders(sql: Writer, reminders: readonly NamedReminder[]): Promise<void> {
  return upsertRows(
    sql,
    'reminders',
    [...COLUMNS, 'shownAt', 'textKey'],
    reminders.map((reminder) => ({
      ...reminder,
      done: Number(reminder.done),
      fromCompletion: Number(reminder.fromCompletion),
      untilDone: Number(reminder.untilDone),
      pastWhenEntered: Number(reminder.pastWhenEntered),
      weekdays: toJson(reminder.weekdays),
      monthDay: toJson(reminder.monthDay),
      months: toJson(reminder.months),
      noticePeriod: toJson(reminder.noticePeriod),
      lead: toJson(reminder.lead),
      term: toJson(reminder.term),
      history: toJson(reminder.history),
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
