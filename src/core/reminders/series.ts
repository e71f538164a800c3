import {
  DAY,
  earliestWallAfter,
  fromWall,
  instantOfWall,
  LAST_WALL,
  onDay,
  shiftWall,
  toWall,
  type Unit,
  type Wall,
} from './localTime';
import type { LocalTime, Repeat, Series } from './model';

export const REPEAT_UNITS = {
  daily: 'days',
  weekly: 'weeks',
  monthly: 'months',
  yearly: 'years',
} as const satisfies Record<Exclude<Repeat, 'none'>, Unit>;

/** A place in a series. */
export interface Occurrence {
  index: number;
  wall: Wall;
  next: () => Occurrence | null;
}

function monthNumber(wall: Wall): number {
  const date = new Date(wall);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function unitsBetween(from: Wall, to: Wall, unit: Unit): number {
  if (unit === 'days' || unit === 'weeks') return (to - from) / (unit === 'days' ? DAY : 7 * DAY);
  return (monthNumber(to) - monthNumber(from)) / (unit === 'months' ? 1 : 12);
}

/** The first occurrence at or after a clock time, found by arithmetic however old the series is. */
export function occurrenceFrom(series: Series, from: Wall): Occurrence | null {
  const anchor = toWall(series.anchor);
  if (series.repeat === 'none' || series.fromCompletion) {
    return anchor >= from ? { index: 0, wall: anchor, next: () => null } : null;
  }
  const unit = REPEAT_UNITS[series.repeat];
  const last = series.endsOn === null ? LAST_WALL : toWall(onDay(series.endsOn, '23:59'));
  function at(index: number): Occurrence | null {
    const wall = shiftWall(anchor, index * series.every, unit);
    return wall <= last ? { index, wall, next: () => at(index + 1) } : null;
  }
  const near = at(Math.max(0, Math.floor(unitsBetween(anchor, from, unit) / series.every)));
  return near && near.wall < from ? near.next() : near;
}

export function occurrenceAfter(series: Series, time: LocalTime): LocalTime | null {
  const occurrence = occurrenceFrom(series, toWall(time) + 1);
  return occurrence && fromWall(occurrence.wall);
}

export function isOccurrence(series: Series, time: LocalTime): boolean {
  return occurrenceFrom(series, toWall(time))?.wall === toWall(time);
}

/** The first `count` occurrences that come later than an instant. */
export function upcoming(series: Series, after: number, count: number): LocalTime[] {
  const times: LocalTime[] = [];
  let occurrence = occurrenceFrom(series, earliestWallAfter(after));
  for (; occurrence && times.length < count; occurrence = occurrence.next()) {
    if (instantOfWall(occurrence.wall) > after) times.push(fromWall(occurrence.wall));
  }
  return times;
}

/** How many occurrences lie from `first` up to `until`, and the latest of them. */
export function passedSince(
  series: Series,
  first: LocalTime,
  until: LocalTime,
): { count: number; latest: LocalTime } {
  if (first > until) return { count: 0, latest: first };
  if (series.repeat === 'none' || series.fromCompletion) return { count: 1, latest: first };
  const endless = { ...series, endsOn: null };
  const end = Math.min(toWall(until), toWall(onDay(series.endsOn ?? '9999-12-31', '23:59')));
  const firstIndex = occurrenceFrom(endless, toWall(first))?.index ?? 0;
  const lastIndex = (occurrenceFrom(endless, end + 1)?.index ?? firstIndex + 1) - 1;
  const unit = REPEAT_UNITS[series.repeat];
  return {
    count: lastIndex - firstIndex + 1,
    latest: fromWall(shiftWall(toWall(series.anchor), lastIndex * series.every, unit)),
  };
}
