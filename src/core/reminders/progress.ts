import {
  clockOf,
  dayOf,
  fromWall,
  HOUR,
  instantOf,
  localTimeAt,
  MINUTE,
  onDay,
  shift,
  toWall,
} from './localTime';
import { REMINDER_LIMITS, type LocalTime, type Reminder, type Series } from './model';
import { isOccurrence, occurrenceAfter, passedSince, REPEAT_UNITS, upcoming } from './series';

/** When a reminder becomes overdue. A snooze hides neither a deadline nor a later repeat. */
export function waitsUntil(reminder: Reminder): LocalTime {
  const { dueAt, snoozedUntil } = reminder;
  if (snoozedUntil === null) return dueAt;
  if (reminder.source !== 'custom') return snoozedUntil > dueAt ? snoozedUntil : dueAt;
  const following = occurrenceAfter(reminder, dueAt);
  return following !== null && following < snoozedUntil ? following : snoozedUntil;
}

/** Where a reminder stands in the list. */
export function shownAt(reminder: Reminder): LocalTime {
  return reminder.unseenAlert ?? waitsUntil(reminder);
}

/** The occurrence that a row stands for: the latest of those missed, or else the coming one. */
export function currentOccurrence(reminder: Reminder, now: number): LocalTime {
  return passedSince(reminder, reminder.dueAt, localTimeAt(now)).latest;
}

export function isOpenOccurrence(reminder: Reminder, occurrence: LocalTime): boolean {
  return !reminder.done && occurrence >= reminder.dueAt && isOccurrence(reminder, occurrence);
}

/** The first time at a clock reading, whole steps of a repeat after a day. */
function stepFrom(reminder: Reminder, start: LocalTime): LocalTime | null {
  if (reminder.repeat === 'none') return null;
  const from = onDay(dayOf(start), clockOf(reminder.anchor));
  const next = shift(from, reminder.every, REPEAT_UNITS[reminder.repeat]);
  return reminder.endsOn !== null && dayOf(next) > reminder.endsOn ? null : next;
}

function moveOn(reminder: Reminder, next: LocalTime | null): Reminder {
  if (next === null) return { ...reminder, done: true, snoozedUntil: null, unseenAlert: null };
  const anchor = reminder.fromCompletion ? next : reminder.anchor;
  return { ...reminder, anchor, dueAt: next, snoozedUntil: null };
}

/** Closes an occurrence and those missed before it. */
export function complete(reminder: Reminder, occurrence: LocalTime, now: number): Reminder {
  const doneAt = localTimeAt(now);
  const history = [doneAt, ...reminder.history].slice(0, REMINDER_LIMITS.history);
  const next = reminder.fromCompletion
    ? stepFrom(reminder, doneAt)
    : occurrenceAfter(reminder, occurrence);
  return moveOn(reminder.source === 'custom' ? { ...reminder, history } : reminder, next);
}

/** Like `complete`, but nothing was done: there is no history, and no new day to count from. */
export function skip(reminder: Reminder, occurrence: LocalTime, now: number): Reminder {
  if (!reminder.fromCompletion) return moveOn(reminder, occurrenceAfter(reminder, occurrence));
  const [next = null] = upcoming(
    { ...reminder, fromCompletion: false },
    Math.max(now, instantOf(occurrence)),
    1,
  );
  return moveOn(reminder, next);
}

/** What is to come. A series counted from completion is shown as if each were done on time. */
export function nextTimes(
  timing: Series & Pick<Reminder, 'dueAt'>,
  now: number,
  count: number,
): LocalTime[] {
  const after = Math.max(now, instantOf(timing.dueAt) - 1);
  return upcoming({ ...timing, fromCompletion: false }, after, count);
}

export function snooze(reminder: Reminder, occurrence: LocalTime, until: LocalTime): Reminder {
  return { ...reminder, dueAt: occurrence, snoozedUntil: until, unseenAlert: null };
}

export function anHourAfter(instant: number): LocalTime {
  const time = localTimeAt(instant + HOUR);
  // In the hour that the clocks repeat, this reading would mean the first time round.
  return instantOf(time) > instant + MINUTE ? time : fromWall(toWall(time) + HOUR);
}

export interface SnoozeChoices {
  /** Counted from an occurrence that is still ahead, rather than from now. */
  early: boolean;
  times: Record<'hour' | 'day' | 'week', LocalTime>;
}

export function snoozeChoices(reminder: Reminder, now: number, alertTime: string): SnoozeChoices {
  const isCustom = reminder.source === 'custom';
  const early = isCustom && instantOf(reminder.dueAt) > now;
  const from = early ? instantOf(reminder.snoozedUntil ?? reminder.dueAt) : now;
  const start = onDay(dayOf(localTimeAt(from)), isCustom ? clockOf(reminder.anchor) : alertTime);
  return {
    early,
    times: {
      hour: anHourAfter(from),
      day: shift(start, 1, 'days'),
      week: shift(start, 1, 'weeks'),
    },
  };
}
