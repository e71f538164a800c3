import moment from 'moment';

import type { Day } from '../model';
import { offsetAt } from '../zone';
import type { LocalTime } from './model';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A local time as milliseconds on a clock without zones, where every day has 24 hours. */
export type Wall = number;

export const toWall = (time: LocalTime): Wall => Date.parse(`${time}:00Z`);
export const fromWall = (wall: Wall): LocalTime => new Date(wall).toISOString().slice(0, 16);

export const LAST_WALL = toWall('9999-12-31T23:59');

export const dayOf = (time: LocalTime): Day => time.slice(0, 10);
export const clockOf = (time: LocalTime): string => time.slice(11);
export const onDay = (day: Day, clock: string): LocalTime => `${day}T${clock}`;

export function isLocalTime(text: string): boolean {
  const wall = toWall(text);
  return !Number.isNaN(wall) && fromWall(wall) === text;
}

export const isClock = (text: string): boolean => isLocalTime(onDay('2000-01-01', text));

export const localTimeAt = (instant: number): LocalTime => fromWall(instant + offsetAt(instant));

/**
 * When the clock shows a time. One that daylight saving skips moves forward by the gap, and a
 * doubled one is taken the first time. Engines agree on offsets, but not on those two cases.
 */
export function instantOfWall(wall: Wall): number {
  const before = offsetAt(wall - DAY);
  if (offsetAt(wall - before) === before) return wall - before;
  const after = offsetAt(wall + DAY);
  return wall - (offsetAt(wall - after) === after ? after : before);
}

export const instantOf = (time: LocalTime): number => instantOfWall(toWall(time));

/** No earlier clock time can still lie ahead of the instant, even just after a skipped hour. */
export function earliestWallAfter(instant: number): Wall {
  return instant + Math.min(offsetAt(instant), offsetAt(instant - DAY));
}

export type Unit = 'days' | 'weeks' | 'months' | 'years';

/** A day that the month lacks becomes its last day. */
export function shiftWall(wall: Wall, amount: number, unit: Unit): Wall {
  if (unit === 'days' || unit === 'weeks') return wall + amount * (unit === 'days' ? 1 : 7) * DAY;
  return moment.utc(wall).add(amount, unit).valueOf();
}

export function shift(time: LocalTime, amount: number, unit: Unit): LocalTime {
  return fromWall(Math.min(shiftWall(toWall(time), amount, unit), LAST_WALL));
}
