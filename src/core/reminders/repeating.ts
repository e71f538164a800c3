import { offsetAt } from '../zone';
import { monthNumber, monthStart, weekdayIndex } from './grid';
import { clockOf, DAY, fromWall, HOUR, instantOfWall, toWall, type Wall } from './localTime';
import { WEEKDAYS, type LocalTime, type Series } from './model';
import type { Cycle, Notice } from './notice';

// A repeating trigger of the system takes one place for good. But it cannot start later, skip or
// end, it mishandles a day that a month lacks, and its content never changes.

const IN_EVERY_MONTH = 28;
const FEBRUARY = 1;
/** An hour's delay, and a clock change since the trigger was armed. */
const USUAL_ERROR = 2 * HOUR;
const CYCLE_DAYS = { daily: 1, weekly: 7 };
const CYCLE_MONTHS = { monthly: 1, yearly: 12 };

/** So many triggers of one cycle, such as a weekly one for each of two weekdays. */
export interface Triggers {
  cycle: Cycle;
  count: number;
}

function isInEveryMonth({ anchor, monthDay }: Series): boolean {
  const day = monthDay ?? Number(anchor.slice(8, 10));
  return typeof day === 'number' && day <= IN_EVERY_MONTH;
}

// Where today's occurrence is closed, six of the weekly triggers are still exact.
const EVERY_DAY: Triggers[] = [
  { cycle: 'daily', count: 1 },
  { cycle: 'weekly', count: CYCLE_DAYS.weekly },
];

/** The ways in which repeating triggers can give a series, the one with the fewest first. */
export function triggersOf(series: Series): Triggers[] {
  const { repeat, every, weekdays, monthDay, months, times, endsOn, fromCompletion } = series;
  if (repeat === 'none' || fromCompletion || months || times || endsOn) return [];
  if (series.noticePeriod) return [];
  if (repeat === 'daily' || repeat === 'weekly') {
    const days = every * CYCLE_DAYS[repeat];
    const count = repeat === 'weekly' && weekdays ? weekdays.length : 1;
    if (days === count) return EVERY_DAY;
    return days === CYCLE_DAYS.weekly ? [{ cycle: 'weekly', count }] : [];
  }
  if (monthDay && typeof monthDay === 'object') return [];
  const count = 12 / (every * CYCLE_MONTHS[repeat]);
  if (count === 12 && isInEveryMonth(series)) return [{ cycle: 'monthly', count: 1 }];
  return Number.isInteger(count) ? [{ cycle: 'yearly', count }] : [];
}

/** The end of February moves in leap years, so no trigger gives it. */
export function isEndOfFebruary(series: Series, wall: Wall, cycle: Cycle): boolean {
  return cycle === 'yearly' && !isInEveryMonth(series) && monthNumber(wall) % 12 === FEBRUARY;
}

/** Tells the triggers of one series apart. */
export function placeInCycle(cycle: Cycle, wall: Wall): number {
  if (cycle === 'weekly') return weekdayIndex(wall);
  return cycle === 'yearly' ? monthNumber(wall) % 12 : 0;
}

/** The same for every occurrence that a trigger gives. */
export function triggerId(reminderId: string, cycle: Cycle, moment: LocalTime): string {
  const id = `${reminderId}@${cycle}`;
  if (cycle === 'weekly')
    return `${id}:${WEEKDAYS[weekdayIndex(toWall(moment))]}T${clockOf(moment)}`;
  return `${id}:${cycle === 'daily' ? clockOf(moment) : moment.slice(cycle === 'yearly' ? 5 : 8)}`;
}

/** Where a trigger that goes off at a clock time does so a number of cycles later. */
export function cyclesLater(wall: Wall, cycle: Cycle, count: number): Wall {
  if (cycle === 'daily' || cycle === 'weekly') return wall + count * CYCLE_DAYS[cycle] * DAY;
  const month = monthNumber(wall);
  return wall - monthStart(month) + monthStart(month + count * CYCLE_MONTHS[cycle]);
}

/** The last time up to a clock time at which a trigger goes off, even before it was armed. */
function lastUpTo(moment: LocalTime, cycle: Cycle, until: Wall): Wall {
  const first = toWall(moment);
  const cycles =
    cycle === 'daily' || cycle === 'weekly'
      ? (until - first) / (CYCLE_DAYS[cycle] * DAY)
      : (monthNumber(until) - monthNumber(first)) / CYCLE_MONTHS[cycle];
  const near = cyclesLater(first, cycle, Math.floor(cycles));
  return near > until ? cyclesLater(near, cycle, -1) : near;
}

/** The last of a trigger's times that has come due by an instant. */
export function lastDue(moment: LocalTime, cycle: Cycle, now: number): Wall {
  // In an hour that the clocks repeat, a time ahead of the clock may already have been.
  const wall = lastUpTo(moment, cycle, now + offsetAt(now) + HOUR);
  return instantOfWall(wall) > now ? cyclesLater(wall, cycle, -1) : wall;
}

function movedTo(notice: Notice, wall: Wall): Notice {
  const moment = fromWall(wall);
  const subject = notice.subject && { ...notice.subject, occurrence: moment };
  return { ...notice, at: instantOfWall(wall), moment, subject };
}

/** A repeating notice as it stands for its first occurrence after an instant; else null. */
export function comingAfter(notice: Notice, now: number): Notice | null {
  const { moment, repeats } = notice;
  return repeats ? movedTo(notice, cyclesLater(lastDue(moment, repeats, now), repeats, 1)) : null;
}

/** A notice as it stands for the occurrence that it was delivered for at an instant. */
export function asDelivered(notice: Notice, deliveredAt: number): Notice {
  const { at, moment, repeats } = notice;
  if (!repeats) return notice;
  // No zone's clock is a day ahead of the instant, and the next occurrence is far beyond that.
  if (repeats !== 'daily') return movedTo(notice, lastUpTo(moment, repeats, deliveredAt + DAY));
  const readWith = (offset: number): { wall: Wall; error: number } => {
    const clock = deliveredAt + offset;
    // At a clock change Android may be an hour early.
    const wall = lastUpTo(moment, repeats, clock + HOUR);
    return { wall, error: Math.max(Math.abs(clock - wall), USUAL_ERROR) };
  };
  // It went off by the clock of this zone, or by that of the zone in which it was armed. Across the
  // date line both may fit, and the earlier cannot close an occurrence that has yet to come.
  const [here, there] = [readWith(offsetAt(deliveredAt)), readWith(toWall(moment) - at)];
  const isHere = here.error === there.error ? here.wall < there.wall : here.error < there.error;
  return movedTo(notice, isHere ? here.wall : there.wall);
}
