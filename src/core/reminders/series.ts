import { broughtForward, gridOf, monthNumber, monthStart, type Grid } from './grid';
import {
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
  wall: Wall;
  next: () => Occurrence | null;
}

function firstWall({ anchor, noticePeriod }: Series): Wall {
  const wall = toWall(anchor);
  return noticePeriod ? shiftWall(wall, -noticePeriod.amount, noticePeriod.unit) : wall;
}

const lastWall = ({ endsOn }: Series): Wall =>
  endsOn === null ? LAST_WALL : toWall(onDay(endsOn, '23:59'));

/** Null where only one occurrence is known at a time. */
function placesOf(series: Series): Grid | null {
  if (series.repeat === 'none' || series.fromCompletion) return null;
  const grid = gridOf(series, REPEAT_UNITS[series.repeat]);
  return series.noticePeriod ? broughtForward(grid, series.noticePeriod) : grid;
}

function slotFrom(grid: Grid, wall: Wall): number {
  let slot = Math.max(0, grid.near(wall));
  while (grid.at(slot) < wall) slot += 1;
  return slot;
}

/** The clock time itself if its month is in season, or else the moment that the season begins. */
export function seasonFrom(months: Series['months'], wall: Wall): Wall {
  if (!months) return wall;
  const month = monthNumber(wall);
  const wait = Math.min(...months.map((each) => (each + 11 - (month % 12)) % 12));
  return wait === 0 ? wall : monthStart(month + wait);
}

/** The first slot from one on that is in season, or one that lies beyond `last`. */
function slotInSeason(grid: Grid, months: Series['months'], from: number, last: Wall): number {
  if (!months) return from;
  for (let slot = from; ;) {
    const wall = grid.at(slot);
    const inSeason = seasonFrom(months, wall);
    if (!(wall < inSeason && wall <= last)) return slot;
    slot = slotFrom(grid, inSeason);
  }
}

/** Counts up to `most` slots in season between two clock times, a month at a time. */
function countSlots(
  grid: Grid,
  months: Series['months'],
  [from, until]: [Wall, Wall],
  most = Infinity,
): { count: number; lastSlot: number } {
  let [count, lastSlot] = [0, -1];
  let slot = slotInSeason(grid, months, slotFrom(grid, from), until);
  while (count < most && grid.at(slot) <= until) {
    const runEnd = months ? monthStart(monthNumber(grid.at(slot)) + 1) : Infinity;
    const run = Math.min(slotFrom(grid, Math.min(runEnd, until + 1)) - slot, most - count);
    count += run;
    lastSlot = slot + run - 1;
    slot = slotInSeason(grid, months, slot + run, until);
  }
  return { count, lastSlot };
}

/** How many of a series' times are left from a clock time on. */
function timesLeft(series: Series, grid: Grid, from: Wall): number {
  const { times, months } = series;
  if (times === null) return Infinity;
  return times - countSlots(grid, months, [firstWall(series), from - 1], times).count;
}

/** Null for a series that does not end after a number of times. */
export function timesFrom(series: Series, time: LocalTime): number | null {
  const grid = series.times === null ? null : placesOf(series);
  return grid ? timesLeft(series, grid, toWall(time)) : series.times;
}

/** The first occurrence at or after a clock time, found by arithmetic however old the series is. */
export function occurrenceFrom(series: Series, from: Wall): Occurrence | null {
  const first = firstWall(series);
  const grid = placesOf(series);
  if (!grid) return first >= from ? { wall: first, next: () => null } : null;
  const last = lastWall(series);
  const at = (earliest: number, left: number): Occurrence | null => {
    const slot = slotInSeason(grid, series.months, earliest, last);
    const wall = grid.at(slot);
    return left > 0 && wall <= last ? { wall, next: () => at(slot + 1, left - 1) } : null;
  };
  const start = Math.max(from, first);
  return at(slotFrom(grid, start), timesLeft(series, grid, start));
}

export function occurrenceAtOrAfter(series: Series, time: LocalTime): LocalTime | null {
  const occurrence = occurrenceFrom(series, toWall(time));
  return occurrence && fromWall(occurrence.wall);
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
  const grid = placesOf(series);
  if (!grid) return { count: 1, latest: first };
  const from = toWall(first);
  const { count, lastSlot } = countSlots(
    grid,
    series.months,
    [from, Math.min(toWall(until), lastWall(series))],
    timesLeft(series, grid, from),
  );
  return { count, latest: count === 0 ? first : fromWall(grid.at(lastSlot)) };
}
