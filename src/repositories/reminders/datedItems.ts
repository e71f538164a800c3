import type { Item } from '@/core/model';
import type { NamedReminder } from '@/core/reminders/model';
import { JSON_LIST } from '@/db/statements';
import type { Reader } from '@/db/types';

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
