import { dayOf, instantOf } from './localTime';
import type { LocalTime, Reminder, Series } from './model';
import { stepFrom } from './progress';
import { occurrenceAfter, occurrenceAtOrAfter, timesFrom, upcoming } from './series';

export type Timing = Series & Pick<Reminder, 'dueAt' | 'done' | 'snoozedUntil' | 'lead'>;
export type TimingProblem = 'past' | 'endsTooSoon' | 'neverInSeason';

/** A finished reminder stays so, unless the edit gives it more to come. */
function staysDone(series: Series, before: Reminder): boolean {
  if (!series.fromCompletion) return occurrenceAfter(series, before.dueAt) === null;
  return (
    series.repeat === before.repeat &&
    series.endsOn === before.endsOn &&
    series.times === timesFrom(before, before.dueAt)
  );
}

/** An edit that leaves the day alone drops nothing that is still to be done. */
function keepsOpenDay({ anchor, repeat }: Series, before: Reminder | null, now: number): boolean {
  if (!before || before.done || dayOf(before.dueAt) !== dayOf(anchor)) return false;
  return repeat !== 'none' || instantOf(before.dueAt) <= now;
}

function firstOpen(series: Series, before: Reminder | null, now: number): LocalTime | null {
  const { anchor, fromCompletion } = series;
  const isExtended = before?.done && before.dueAt === anchor && !fromCompletion;
  if (isExtended) return upcoming(series, Math.max(now, instantOf(anchor)), 1)[0] ?? null;
  if (instantOf(anchor) > now || keepsOpenDay(series, before, now)) {
    const everyDay = { ...series, repeat: 'daily', every: 1, fromCompletion: false } as const;
    return occurrenceAtOrAfter(fromCompletion ? everyDay : series, anchor);
  }
  // A series counted from completion may be entered with the day on which it was last done.
  if (fromCompletion) return stepFrom(series, anchor);
  return upcoming(series, now, 1)[0] ?? null;
}

/** Chooses the first open occurrence of a series that is entered now, in place of `before`. */
export function begin(
  series: Series & Pick<Reminder, 'lead'>,
  before: Reminder | null,
  now: number,
): Timing | TimingProblem {
  if (series.endsOn !== null && series.endsOn < dayOf(series.anchor)) return 'endsTooSoon';
  const first = occurrenceAtOrAfter({ ...series, endsOn: null }, series.anchor);
  if (first === null) return 'neverInSeason';
  if (before?.done && before.dueAt === first && staysDone(series, before)) {
    return { ...series, dueAt: first, done: true, snoozedUntil: null };
  }
  const dueAt = firstOpen(series, before, now);
  if (dueAt === null) return series.repeat === 'none' ? 'past' : 'endsTooSoon';
  return {
    ...series,
    anchor: series.fromCompletion ? dueAt : series.anchor,
    dueAt,
    done: false,
    snoozedUntil: before?.dueAt === dueAt ? before.snoozedUntil : null,
  };
}
