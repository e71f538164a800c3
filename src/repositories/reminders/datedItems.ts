import type { Day, Item } from '@/core/model';
import type { NamedReminder, Reminder } from '@/core/reminders/model';
import { JSON_LIST } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

import { selectReminders } from './rows';

type DatedItem = Pick<Item, 'id' | 'name' | 'warrantyEnd' | 'expiryDate' | 'contractEnd'>;

const SELECT = 'SELECT id, name, warrantyEnd, expiryDate, contractEnd FROM items i';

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
       AND (coalesce(warrantyEnd, expiryDate, contractEnd) IS NOT NULL
         OR EXISTS (SELECT 1 FROM reminders WHERE itemId = i.id))`,
    [JSON.stringify(seqs)],
  );
  if (items.length === 0) return { items, reminders: [] };
  const ids = JSON.stringify(items.map(({ id }) => id));
  return { items, reminders: await selectReminders(sql, `WHERE r.itemId IN ${JSON_LIST}`, [ids]) };
}

export async function readItemSeqs(sql: Reader, reminders: readonly Reminder[]): Promise<number[]> {
  const rows = await sql.all<{ seq: number }>(`SELECT seq FROM items WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(reminders.map(({ itemId }) => itemId)),
  ]);
  return rows.map(({ seq }) => seq);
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
