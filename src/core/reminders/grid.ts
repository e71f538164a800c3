import { DAY, shiftWall, toWall, type Unit, type Wall } from './localTime';
import { NTHS, WEEKDAYS, type MonthDay, type Duration, type Series } from './model';

/** The places at which a repeat can fall, numbered in order, before its start, season and end. */
export interface Grid {
  at: (slot: number) => Wall;
  /** A slot that is no later than the first one from a clock time on. */
  near: (wall: Wall) => number;
}

const WEEK = 7 * DAY;

/** Months since the year 0. */
export function monthNumber(wall: Wall): number {
  const date = new Date(wall);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

// Counted from 2000, since `Date.UTC` takes the years up to 99 for 1900 and on.
export const monthStart = (month: number): Wall => Date.UTC(2000, month - 2000 * 12);

export const daysInMonth = (month: number): number =>
  (monthStart(month + 1) - monthStart(month)) / DAY;

/** Its place in `WEEKDAYS`. */
export const weekdayIndex = (wall: Wall): number => (new Date(wall).getUTCDay() + 6) % 7;

/** A day as "the third Friday". What is no day yet gives the first Monday. */
export function nthWeekdayOf(day: string): MonthDay {
  return {
    nth: NTHS[Math.ceil(Number(day.slice(8)) / 7) - 1] ?? 1,
    weekday: WEEKDAYS[weekdayIndex(Date.parse(day))] ?? 'mon',
  };
}

function dayInMonth(month: number, monthDay: MonthDay): number {
  const length = daysInMonth(month);
  if (monthDay === 'last') return length;
  if (typeof monthDay === 'number') return Math.min(monthDay, length);
  const first =
    1 + ((WEEKDAYS.indexOf(monthDay.weekday) - weekdayIndex(monthStart(month)) + 7) % 7);
  return first + 7 * (monthDay.nth === -1 ? Math.floor((length - first) / 7) : monthDay.nth - 1);
}

function evenGrid(origin: Wall, step: number, days: readonly number[]): Grid {
  return {
    at: (slot) =>
      origin + Math.floor(slot / days.length) * step + (days[slot % days.length] ?? 0) * DAY,
    near: (wall) => Math.floor((wall - origin) / step) * days.length,
  };
}

function monthGrid(anchor: Wall, step: number, monthDay: MonthDay | null): Grid {
  const origin = monthNumber(anchor);
  const intoMonth = anchor - monthStart(origin);
  const day = monthDay ?? Math.floor(intoMonth / DAY) + 1;
  return {
    at(slot) {
      const month = origin + slot * step;
      return monthStart(month) + (dayInMonth(month, day) - 1) * DAY + (intoMonth % DAY);
    },
    near: (wall) => Math.floor((monthNumber(wall) - origin) / step),
  };
}

export function gridOf({ anchor, every, weekdays, monthDay }: Series, unit: Unit): Grid {
  const start = toWall(anchor);
  if (unit === 'months' || unit === 'years') {
    return monthGrid(start, every * (unit === 'years' ? 12 : 1), monthDay);
  }
  if (unit === 'days' || !weekdays) return evenGrid(start, shiftWall(0, every, unit), [0]);
  const days = WEEKDAYS.flatMap((weekday, index) => (weekdays.includes(weekday) ? index : []));
  return evenGrid(start - weekdayIndex(start) * DAY, every * WEEK, days);
}

export function broughtForward(grid: Grid, { amount, unit }: Duration): Grid {
  return {
    at: (slot) => shiftWall(grid.at(slot), -amount, unit),
    near: (wall) => grid.near(shiftWall(wall, amount, unit)),
  };
}
