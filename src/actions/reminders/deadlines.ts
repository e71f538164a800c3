import { dayAt } from '@/core/days';
import { DEADLINE_FIELDS, DEADLINE_KINDS } from '@/core/model';
import {
  deadlineDueAt,
  deadlineId,
  deadlineReminder,
  followLead,
} from '@/core/reminders/deadlines';
import type { NamedReminder } from '@/core/reminders/model';
import type { Writer } from '@/db/types';
import { readItemsToFollow } from '@/repositories/reminders/datedItems';
import { deleteReminderRows, writeReminders } from '@/repositories/reminders/rows';

import type { AppContext } from '../context';

/** Makes these items' reminders agree with their dates and names. */
export async function followDeadlines(
  { clock }: AppContext,
  sql: Writer,
  seqs: readonly number[],
): Promise<void> {
  const { items, reminders } = await readItemsToFollow(sql, seqs);
  const stored = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const today = dayAt(clock.now());
  const changed: NamedReminder[] = [];
  const removed: string[] = [];

  for (const item of items) {
    for (const kind of DEADLINE_KINDS) {
      const day = item[DEADLINE_FIELDS[kind]];
      const before = stored.get(deadlineId(item.id, kind));
      if (day === null) {
        if (before) removed.push(before.id);
      } else if (before?.dueAt !== deadlineDueAt(day)) {
        // A date that is past when it is entered is a record, not something to do.
        changed.push({ ...deadlineReminder(item, kind, day, day < today), itemName: item.name });
      } else if (before.title !== item.name) {
        changed.push({ ...before, title: item.name });
      }
    }
  }
  for (const reminder of reminders) {
    const item = itemsById.get(reminder.itemId ?? '');
    if (reminder.source !== 'custom' || !item) continue;
    const { lead } = reminder;
    // Written even where it stays put, since it is found by its item's name too.
    const followed = lead ? followLead(reminder, lead, item[DEADLINE_FIELDS[lead.kind]]) : reminder;
    changed.push({ ...followed, itemName: item.name });
  }
  await deleteReminderRows(sql, removed);
  await writeReminders(sql, changed);
}
