import { DEADLINE_FIELDS, type Day } from '@/core/model';
import type { NamedReminder, Reminder } from '@/core/reminders/model';
import { RENEWAL_FIELDS, type DatedItem } from '@/core/reminders/renewal';
import { JSON_LIST } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

import { selectReminders } from './rows';

const DAYS = Object.values(DEADLINE_FIELDS).join();
const SELECT = `SELECT id, name, ${DAYS}, ${RENEWAL_FIELDS.join()} FROM items i`;

export function readDatedItem(sql: Reader, id: string): Promise<DatedItem | null> {
  return sql.first(`${SELECT} WHERE id = ?`, [id]);
}

/** Those of the items that have a deadline or a reminder, and their reminders. */
export async function readItemsToFollow(
  sql: Reader,
  seqs: readonly number[],
): Promise<{ items: DatedItem[]; reminders: NamedReminder[] }> {
  const items = await sql.all<DatedItem>(
    `${SELECT} WHERE seq IN ${JSON_LIST}
       AND (coalesce(${DAYS}) IS NOT NULL
         OR EXISTS (SELECT 1 FROM reminders WHERE itemId = i.id))`,
    [JSON.stringify(seqs)],
  );
  if (items.length === 0) return { items, reminders: [] };
  const ids = JSON.stringify(items.map(({ id }) => id));
  return { items, reminders: await selectReminders(sql, `WHERE r.itemId IN ${JSON_LIST}`, [ids]) };
}

/** Deadlines that were past when they were entered, and are not past now. */
export function readWronglyPast(sql: Reader, today: Day): Promise<NamedReminder[]> {
  return selectReminders(sql, 'WHERE pastWhenEntered = 1 AND dueAt >= ?', [today]);
}

/** Gives the items of contracts that have renewed the end of their present term. */
export async function writeTermEnds(sql: Writer, renewed: readonly Reminder[]): Promise<void> {
  if (renewed.length === 0) return;
  await sql.run(
    `UPDATE items SET contractEnd = term.value ->> 'end'
     FROM json_each(?) term WHERE items.id = term.value ->> 'itemId'`,
    [JSON.stringify(renewed.map(({ itemId, term }) => ({ itemId, end: term?.end })))],
  );
}
