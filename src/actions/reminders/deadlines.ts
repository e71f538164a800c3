import { addDays, dayAt } from '@/core/days';
import { DEADLINE_FIELDS, DEADLINE_KINDS, type Day } from '@/core/model';
import { dayAlertId, daysAlertedAt } from '@/core/reminders/alerts';
import {
  deadlineDueAt,
  deadlineId,
  deadlineReminder,
  followLead,
} from '@/core/reminders/deadlines';
import { instantOf, onDay } from '@/core/reminders/localTime';
import type { NamedReminder } from '@/core/reminders/model';
import type { Writer } from '@/db/types';
import { forgetDelivered } from '@/repositories/reminders/armed';
import { readItemsToFollow } from '@/repositories/reminders/datedItems';
import { deleteReminderRows, writeReminders } from '@/repositories/reminders/rows';
import { readSettings } from '@/repositories/settings';

import type { AppContext } from '../context';
import { markUnseenAlerts } from './unseen';

/** A day's alert may have come before its time did: the alert time was moved, or the owner flew west. */
async function alertAgain(sql: Writer, entered: ReadonlySet<Day>, now: number): Promise<void> {
  if (entered.size === 0) return;
  const { alertTime } = await readSettings(sql);
  const today = dayAt(now);
  const ids = [onDay(today, alertTime), onDay(addDays(today, 1), alertTime)]
    .filter((moment) => instantOf(moment) > now)
    .filter((moment) => daysAlertedAt(moment).some((day) => entered.has(day)))
    .map(dayAlertId);
  await forgetDelivered(sql, ids, now);
}

/** Makes these items' reminders agree with their dates and names. */
export async function followDeadlines(
  { clock }: AppContext,
  sql: Writer,
  seqs: readonly number[],
): Promise<void> {
  // First, so that an alert that is past when its date is entered does not count as unseen.
  await markUnseenAlerts(sql, clock.now());
  const { items, reminders } = await readItemsToFollow(sql, seqs);
  const stored = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const today = dayAt(clock.now());
  const changed: NamedReminder[] = [];
  const removed: string[] = [];
  const entered = new Set<Day>();

  for (const item of items) {
    for (const kind of DEADLINE_KINDS) {
      const day = item[DEADLINE_FIELDS[kind]];
      const before = stored.get(deadlineId(item.id, kind));
      if (day === null) {
        if (before) removed.push(before.id);
      } else if (before?.dueAt !== deadlineDueAt(day)) {
        entered.add(day);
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
  await alertAgain(sql, entered, clock.now());
}
