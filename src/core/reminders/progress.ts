import {
  clockOf,
  dayOf,
  fromWall,
  HOUR,
  instantOf,
  LAST_WALL,
  localTimeAt,
  MINUTE,
  onDay,
  shift,
  toWall,
} from './localTime';
import { REMINDER_LIMITS, type LocalTime, type Reminder, type Series } from './model';
import {
  isOccurrence,
  occurrenceAfter,
  passedSince,
  REPEAT_UNITS,
  seasonFrom,
  upcoming,
} from './series';

/** When a reminder becomes overdue. A snooze that ends before a deadline does not bring it nearer. */
export function waitsUntil({ source, dueAt, snoozedUntil }: Reminder): LocalTime {
  if (snoozedUntil === null) return dueAt;
  return source === 'custom' || snoozedUntil > dueAt ? snoozedUntil : dueAt;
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

/** When a series that is counted from completion comes next, if it is done at a time. */
export function stepFrom(series: Series, doneAt: LocalTime): LocalTime | null {
  if (series.repeat === 'none') return null;
  const stepped = toWall(shift(doneAt, series.every, REPEAT_UNITS[series.repeat]));
  const day = dayOf(fromWall(Math.min(seasonFrom(series.months, stepped), LAST_WALL)));
  const hasEnded = day === dayOf(doneAt) || (series.endsOn !== null && day > series.endsOn);
  return hasEnded ? null : onDay(day, clockOf(series.anchor));
}

function moveOn(reminder: Reminder, next: LocalTime | null): Reminder {
  const { fromCompletion, times } = reminder;
  const cleared = { ...reminder, snoozedUntil: null, unseenAlert: null };
  if (next === null || (fromCompletion && times === 1)) return { ...cleared, done: true };
  if (!fromCompletion) return { ...cleared, dueAt: next };
  return { ...cleared, anchor: next, dueAt: next, times: times && times - 1 };
}

/** Closes an occurrence and those missed before it, as done at an instant. */
export function complete(reminder: Reminder, occurrence: LocalTime, at: number): Reminder {
  const doneAt = localTimeAt(at);
  const next = reminder.fromCompletion
    ? stepFrom(reminder, doneAt)
    : occurrenceAfter(reminder, occurrence);
  if (reminder.source !== 'custom') {
    const term = reminder.term && { ...reminder.term, doneThrough: occurrence };
    return moveOn({ ...reminder, term }, next);
  }
  const history = [doneAt, ...reminder.history].slice(0, REMINDER_LIMITS.history);
  return moveOn({ ...reminder, history }, next);
}

/** Like `complete`, but nothing was done: there is no history, and no new day to count from. */
export function skip(reminder: Reminder, occurrence: LocalTime, now: number): Reminder {
  if (!reminder.fromCompletion) return moveOn(reminder, occurrenceAfter(reminder, occurrence));
  let next = stepFrom(reminder, occurrence);
  while (next !== null && instantOf(next) <= now) next = stepFrom(reminder, next);
  return moveOn(reminder, next);
}

/** What is to come. Counted from completion, that is if each is done on its day, or else today. */
export function nextTimes(
  timing: Series & Pick<Reminder, 'dueAt'>,
  now: number,
  count: number,
): LocalTime[] {
  const due = instantOf(timing.dueAt);
  if (!timing.fromCompletion) return upcoming(timing, Math.max(now, due - 1), count);
  const most = Math.min(count, (timing.times ?? Infinity) - Number(due <= now));
  const times: LocalTime[] = [];
  let next = due > now ? timing.dueAt : stepFrom(timing, localTimeAt(now));
  for (; next !== null && times.length < most; next = stepFrom(timing, next)) times.push(next);
  return times;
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
