import { addDays, dayAt } from '@/core/days';
import { DEADLINE_KINDS, type Day } from '@/core/model';
import { dayAlertId } from '@/core/reminders/alerts';
import { withAlertOn } from '@/core/reminders/deadlineAlerts';
import { deadlineId, followLead } from '@/core/reminders/deadlines';
import { dayOf, instantOf, onDay } from '@/core/reminders/localTime';
import type { NamedReminder, Reminder } from '@/core/reminders/model';
import { asOf, endOf, followItemDate } from '@/core/reminders/renewal';
import { isOccurrence } from '@/core/reminders/series';
import type { Writer } from '@/db/types';
import { seqsOf } from '@/repositories/items';
import { forgetDelivered } from '@/repositories/reminders/armed';
import {
  readItemsToFollow,
  readWronglyPast,
  writeTermEnds,
} from '@/repositories/reminders/datedItems';
import { deleteReminderRows, readRenewing, writeReminders } from '@/repositories/reminders/rows';
import { readSettings } from '@/repositories/settings';

import type { AppContext } from '../context';
import { markUnseenAlerts } from './unseen';

/** A day's alert may have come before its time did: the alert time was moved, or the owner flew west. */
async function alertAgain(sql: Writer, entered: readonly Reminder[], now: number): Promise<void> {
  if (entered.length === 0) return;
  const settings = await readSettings(sql);
  const today = dayAt(now);
  const ids = [today, addDays(today, 1)]
    .map((day) => onDay(day, settings.alertTime))
    .filter((moment) => instantOf(moment) > now)
    .filter((moment) => withAlertOn(entered, dayOf(moment), settings).length > 0)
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
  const ends = new Map<string, Day>();
  const entered: Reminder[] = [];

  for (const item of items) {
    for (const kind of DEADLINE_KINDS) {
      const before = stored.get(deadlineId(item.id, kind));
      const deadline = followItemDate(before, item, kind, today);
      if (deadline) ends.set(deadline.id, endOf(deadline));
      if (!deadline) {
        if (before) removed.push(before.id);
      } else if (deadline !== before || deadline.title !== item.name) {
        if (deadline.anchor !== before?.anchor || !isOccurrence(before, deadline.dueAt)) {
          entered.push(deadline);
        }
        changed.push({ ...deadline, title: item.name, itemName: item.name });
      }
    }
  }
  for (const reminder of reminders) {
    const item = itemsById.get(reminder.itemId ?? '');
    if (reminder.source !== 'custom' || !item) continue;
    const { lead } = reminder;
    // Written even where it stays put, since it is found by its item's name too.
    const end = lead && ends.get(deadlineId(item.id, lead.kind));
    const followed = lead ? followLead(reminder, lead, end ?? null) : reminder;
    changed.push({ ...followed, itemName: item.name });
  }
  await deleteReminderRows(sql, removed);
  await writeReminders(sql, changed);
  await writeTermEnds(
    sql,
    changed.filter(
      ({ term, itemId }) => term && term.end !== itemsById.get(itemId ?? '')?.contractEnd,
    ),
  );
  await alertAgain(sql, entered, clock.now());
}

/** Rolls contracts on to today's term, and opens deadlines that only a wrong clock had closed. */
export async function catchUpDeadlines(context: AppContext): Promise<void> {
  const today = dayAt(context.clock.now());
  const outOfStep = await context.db.read(async (sql) => [
    ...(await readWronglyPast(sql, today)),
    ...(await readRenewing(sql)).filter((deadline) => asOf(deadline, today) !== deadline),
  ]);
  if (outOfStep.length === 0) return;
  const itemIds = outOfStep.flatMap(({ itemId }) => itemId ?? []);
  await context.db.write(async (sql) => followDeadlines(context, sql, await seqsOf(sql, itemIds)));
}
