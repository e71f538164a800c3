import { dayAt, parseDay } from '@/core/days';
import { Refusal } from '@/core/refusal';
import { markSeen } from '@/core/reminders/deadlineAlerts';
import { clockOf, dayOf, instantOf, isLocalTime, onDay } from '@/core/reminders/localTime';
import type { LocalTime, NamedReminder, Reminder } from '@/core/reminders/model';
import type { NoticeResponse } from '@/core/reminders/notice';
import {
  anHourAfter,
  complete,
  currentOccurrence,
  isOpenOccurrence,
  skip,
  snooze,
} from '@/core/reminders/progress';
import type { Writer } from '@/db/types';
import { reminderCopy } from '@/i18n/reminders';
import { readReminder, writeReminders } from '@/repositories/reminders/rows';

import type { AppContext } from '../context';
import { catchUpDeadlines } from './deadlines';
import { requireReminder } from './editing';
import { noteSeen } from './unseen';

/** A step that can be taken back. */
export interface Change {
  before: NamedReminder;
  after: NamedReminder;
}

type Shown = Pick<Reminder, 'id' | 'dueAt'>;

async function apply(sql: Writer, before: NamedReminder, next: Reminder): Promise<Change> {
  const after = { ...before, ...next };
  await writeReminders(sql, [after]);
  return { before, after };
}

/** Acts on the occurrence that was on screen, so that a double tap cannot reach the next one. */
function advance(
  { db, clock }: AppContext,
  shown: Shown,
  step: (reminder: Reminder, occurrence: LocalTime, now: number) => Reminder,
): Promise<Change> {
  return db.write(async (sql) => {
    const reminder = await requireReminder(sql, shown.id);
    if (reminder.done || reminder.dueAt !== shown.dueAt) throw new Refusal(reminderCopy.changed);
    const now = clock.now();
    return apply(sql, reminder, step(reminder, currentOccurrence(reminder, now), now));
  });
}

export const completeReminder = (context: AppContext, shown: Shown): Promise<Change> =>
  advance(context, shown, complete);

/** Done, but on an earlier day. Occurrences that came after that day stay open. */
export function completeOnDay(context: AppContext, shown: Shown, typed: string): Promise<Change> {
  return advance(context, shown, (reminder, _latest, now) => {
    const day = parseDay(typed);
    if (!day.ok || day.value > dayAt(now)) throw new Refusal(reminderCopy.doneOn.ahead, 'doneOn');
    if (day.value < dayOf(reminder.history[0] ?? '')) {
      throw new Refusal(reminderCopy.doneOn.beforeLast, 'doneOn');
    }
    const at =
      day.value === dayAt(now) ? now : instantOf(onDay(day.value, clockOf(reminder.anchor)));
    return complete(reminder, currentOccurrence(reminder, at), at);
  });
}

export const skipOccurrence = (context: AppContext, shown: Shown): Promise<Change> =>
  advance(context, shown, skip);

export function snoozeReminder(
  context: AppContext,
  shown: Shown,
  until: LocalTime,
): Promise<Change> {
  return advance(context, shown, (reminder, occurrence, now) => {
    if (!isLocalTime(until) || instantOf(until) <= now)
      throw new Refusal(reminderCopy.snooze.past, 'until');
    if (reminder.source === 'custom' && until <= occurrence) {
      throw new Refusal(reminderCopy.snooze.beforeDue, 'until');
    }
    return snooze(reminder, occurrence, until);
  });
}

export function reopenReminder({ db }: AppContext, id: string): Promise<Change> {
  return db.write(async (sql) => {
    const reminder = await requireReminder(sql, id);
    // A series may have ended with a skip, so only a one-off's last completion is surely this one.
    const history = reminder.history.slice(reminder.done && reminder.repeat === 'none' ? 1 : 0);
    return apply(sql, reminder, { ...reminder, done: false, pastWhenEntered: false, history });
  });
}

export function dismissAlert({ db }: AppContext, id: string): Promise<Change> {
  return db.write(async (sql) => {
    const reminder = await requireReminder(sql, id);
    return apply(sql, reminder, markSeen(reminder, reminder.unseenAlert ?? ''));
  });
}

export function undoChange({ db }: AppContext, { before, after }: Change): Promise<void> {
  return db.write(async (sql) => {
    const current = await requireReminder(sql, before.id);
    if (JSON.stringify(current) !== JSON.stringify(after)) throw new Refusal(reminderCopy.changed);
    await writeReminders(sql, [before]);
  });
}

interface ResponseOutcome {
  /** Null if it has been deleted, or the notification was about no single one. */
  reminder: NamedReminder | null;
  /** Null if the response only opens it, or came too late to apply. */
  change: Change | null;
}

/** Applying a response makes it stale, so it takes effect once however often it is reported. */
export async function applyResponse(
  context: AppContext,
  { action, notice }: NoticeResponse,
): Promise<ResponseOutcome> {
  const { db, clock } = context;
  const { subject, moment } = notice;
  // It may be for a term that began while the app was closed.
  await catchUpDeadlines(context);
  await noteSeen(context, notice);
  return db.write(async (sql) => {
    const reminder = subject && (await readReminder(sql, subject.reminderId));
    if (!reminder || action === 'open' || !isOpenOccurrence(reminder, subject.occurrence)) {
      return { reminder, change: null };
    }
    const { occurrence } = subject;
    const { dueAt, snoozedUntil } = reminder;
    const isSnoozedSince =
      occurrence === dueAt &&
      (snoozedUntil ?? '') > moment &&
      snoozedUntil !== subject.snoozedUntil;
    if (action === 'snooze' && isSnoozedSince) return { reminder, change: null };
    const next =
      action === 'done'
        ? complete(reminder, occurrence, clock.now())
        : snooze(reminder, occurrence, anHourAfter(clock.now()));
    return { reminder, change: await apply(sql, reminder, next) };
  });
}
