import moment from 'moment';

import { addDays, parseDay } from '../../days';
import type { Day } from '../../model';
import { daysOfPeriod, PERIODS, type Period } from '../periods';
import type { Comparison } from '../query';
import { MAX_DAYS } from '../subjects';
import { readSpelledNumber } from './amounts';
import {
  AMOUNTS,
  BOUNDS,
  GLUE,
  MONTHS,
  NEAR_DAYS,
  OFFSETS,
  TIMES,
  UNITS,
  VAGUE_COUNTS,
} from './english';
import type { Cursor } from './tokens';

export const SOON_DAYS = 30;

export interface Time {
  /** "In March" is the coming one for a deadline, and the last one for a purchase. */
  toComparison: (looksAhead: boolean) => Comparison;
  /** A year or a month on its own, which may as well be part of a name. */
  isBare?: boolean;
}

/** A named part of the calendar. A month without a year is the one nearest to `near`. */
interface Stretch {
  days: (looksAhead: boolean, near: Day) => [first: Day, last: Day];
  /** The same in a form that stays relative in a saved view. */
  relative?: Time['toComparison'];
  isBare?: boolean;
}

interface Duration {
  count: number;
  unit: keyof typeof UNITS;
}

const range = (min: Day | null, max: Day | null): Comparison => ({ op: 'range', min, max });
const within = (days: number, looksAhead: boolean): Comparison => ({
  op: looksAhead ? 'nextDays' : 'lastDays',
  days,
});

function readDuration(cursor: Cursor, impliedCount?: number): Duration | null {
  const count =
    cursor.match(/^\d{1,4}$/)?.[0] ??
    readSpelledNumber(cursor) ??
    cursor.choose(VAGUE_COUNTS) ??
    impliedCount;
  const unit = cursor.choose(UNITS);
  return count !== undefined && unit ? { count: Number(count), unit } : null;
}

function daysIn({ count, unit }: Duration, looksAhead: boolean, today: Day): number {
  // Up to a quarter, a month is the 30 days that the filter sheet offers.
  if (unit === 'month' && count <= 3) return count * SOON_DAYS;
  const end = moment.utc(today).add(looksAhead ? count : -count, unit);
  return Math.min(MAX_DAYS, Math.abs(end.diff(moment.utc(today), 'days')));
}

function stretchAt({ count, unit }: Duration, today: Day): Stretch {
  if (unit === 'month' || unit === 'year') {
    const period = PERIODS.find((each) => each.unit === unit && each.offset === count);
    return {
      days: () => daysOfPeriod(today, unit, count),
      relative: period && (() => ({ op: 'period', ...period })),
    };
  }
  const length = unit === 'week' ? 7 : 1;
  const sinceMonday = unit === 'week' ? moment.utc(today).isoWeekday() - 1 : 0;
  const first = addDays(today, count * length - sinceMonday);
  return {
    days: () => [first, addDays(first, length - 1)],
    relative: count === 0 ? (looksAhead) => within(unit === 'week' ? 7 : 0, looksAhead) : undefined,
  };
}

function readOffset(cursor: Cursor): Duration | null {
  const [offset, unit] = [cursor.choose(OFFSETS), cursor.choose(UNITS)];
  return offset && unit && { count: Number(offset), unit };
}

const YEAR = /^(?:18|19|20)\d\d$/;
const DAY_OF_MONTH = /^([0-3]?\d)(?:st|nd|rd|th)?$/;

function stretchOf(day: string, unit: Period['unit'] | 'day'): Stretch | null {
  if (!parseDay(day).ok) return null;
  return { days: () => (unit === 'day' ? [day, day] : daysOfPeriod(day, unit, 0)), isBare: true };
}

/** "March", "last March", "March of last year", "5 March 2026", "March 5th". */
function readNamedMonth(cursor: Cursor, today: Day): Stretch | null {
  const offset = cursor.choose(OFFSETS);
  const dayBefore = cursor.match(DAY_OF_MONTH);
  if (dayBefore) cursor.take(TIMES.ordinal);
  const month = cursor.choose(MONTHS);
  if (!month) return null;
  const day = (dayBefore ?? cursor.match(DAY_OF_MONTH))?.[1]?.padStart(2, '0');
  const thisYear = Number(today.slice(0, 4));
  const year = cursor.longest(() => {
    cursor.take(TIMES.ordinal);
    const named = cursor.match(YEAR);
    const counted = named ? null : readOffset(cursor);
    return counted?.unit === 'year' ? thisYear + counted.count : Number(named?.[0]);
  });
  if (day && !parseDay(`${year ?? thisYear}-${month}-${day}`).ok) return null;

  function yearNear(near: Day, looksAhead: boolean): number {
    const step = Number(offset) || (looksAhead ? 1 : -1);
    const monthsAway = (Number(month) - Number(near.slice(5, 7))) * step;
    const isInOtherYear = Number(offset) ? monthsAway <= 0 : monthsAway < 0;
    return Number(near.slice(0, 4)) + (isInOtherYear ? step : 0);
  }
  return {
    isBare: offset === null,
    days(looksAhead, near) {
      const first = `${year ?? yearNear(near, looksAhead)}-${month}-01`;
      if (!day) return daysOfPeriod(first, 'month', 0);
      const only = addDays(first, Number(day) - 1);
      return [only, only];
    },
  };
}

function readFigures(cursor: Cursor): Stretch | null {
  const written = cursor.match(/^\d[\d/-]+$/)?.[0] ?? '';
  if (YEAR.test(written)) return stretchOf(`${written}-01-01`, 'year');
  const iso = written.replace(
    /^(\d\d?)\/(\d{4})$/,
    (_, month: string, year: string) => `${year}-${month.padStart(2, '0')}`,
  );
  if (!/^(?:18|19|20)\d\d-/.test(iso)) return null;
  return stretchOf(iso, 'day') ?? stretchOf(`${iso}-01`, 'month');
}

const MOST_AGO = 200;

function readStretch(cursor: Cursor, today: Day): Stretch | null {
  const at = (duration: Duration | null): Stretch | null => duration && stretchAt(duration, today);
  return cursor.longest<Stretch>(
    () => at(readOffset(cursor)),
    () => cursor.take(TIMES.yearBeforeLast) && at({ count: -2, unit: 'year' }),
    () => {
      const offset = cursor.choose(NEAR_DAYS);
      const day = at(offset && { count: Number(offset), unit: 'day' });
      // "Worth over 100 today" says nothing of the purchase.
      return day && { ...day, isBare: offset === '0' };
    },
    () => {
      const age = readDuration(cursor);
      return (
        age && age.count <= MOST_AGO && cursor.take(TIMES.ago) && at({ ...age, count: -age.count })
      );
    },
    ...[readNamedMonth, readFigures].map((read) => () => {
      cursor.take(TIMES.named);
      return read(cursor, today);
    }),
  );
}

const BOUNDED: Record<keyof typeof BOUNDS, (first: Day, last: Day) => Comparison> = {
  before: (first) => range(null, addDays(first, -1)),
  after: (_, last) => range(addDays(last, 1), null),
  since: (first) => range(first, null),
  until: (_, last) => range(null, last),
};

function areAdjacent(one: Stretch, other: Stretch, today: Day): boolean {
  const [, end, start] = [...one.days(false, today), ...other.days(false, today)].sort();
  return end !== undefined && addDays(end, 1) === start;
}

/** "In 2021", "before last March", "2019 or earlier", "from March to June 2026". */
function readCalendarTime(cursor: Cursor, today: Day): Time | null {
  const stretch = (): Stretch | null => readStretch(cursor, today);
  const bounded = (bound: keyof typeof BOUNDS, end: Stretch | null): Time | null =>
    end && { toComparison: (looksAhead) => BOUNDED[bound](...end.days(looksAhead, today)) };

  const bound = cursor.choose(BOUNDS);
  if (bound) return bounded(bound, stretch());
  const isBetween = cursor.take(AMOUNTS.between);
  const isLed = isBetween || cursor.take(TIMES.during);
  const first = stretch();
  if (!first) return null;
  if (cursor.take(TIMES.orLater)) return bounded('since', first);
  if (cursor.take(TIMES.orEarlier)) return bounded('until', first);
  const last = cursor.longest(
    () => (cursor.take(AMOUNTS.to) || (isBetween && cursor.take(GLUE.and))) && stretch(),
    () => {
      const other = (cursor.take(GLUE.or) || cursor.take(GLUE.and)) && stretch();
      return other && areAdjacent(first, other, today) && other;
    },
  );
  return {
    isBare: !isLed && first.isBare,
    toComparison(looksAhead) {
      if (!last) return first.relative?.(looksAhead) ?? range(...first.days(looksAhead, today));
      const ending = last.days(looksAhead, today);
      const days = [...first.days(false, ending[1]), ...ending].sort();
      return range(days[0] ?? null, days.at(-1) ?? null);
    },
  };
}

/** "In the last 3 months", "within a week", "more than five years old". */
function readCountedTime(cursor: Cursor, today: Day): Time | null {
  function near(duration: Duration | null, isAhead?: boolean): Time | null {
    cursor.take(TIMES.ago);
    const toComparison = (looksAhead: boolean): Comparison =>
      within(duration ? daysIn(duration, isAhead ?? looksAhead, today) : 0, isAhead ?? looksAhead);
    return duration && { toComparison };
  }
  function far(duration: Duration | null): Time | null {
    if (!duration) return null;
    cursor.take(TIMES.ago);
    return {
      toComparison(looksAhead) {
        const days = daysIn(duration, looksAhead, today);
        return looksAhead ? range(addDays(today, days), null) : range(null, addDays(today, -days));
      },
    };
  }
  const compared = (): Time | null =>
    cursor.longest(
      () => (cursor.take(AMOUNTS.less) || cursor.take(TIMES.newer)) && near(readDuration(cursor)),
      () => (cursor.take(AMOUNTS.more) || cursor.take(TIMES.older)) && far(readDuration(cursor)),
    );

  return cursor.longest<Time>(
    compared,
    () => cursor.take(TIMES.spanning) && (compared() ?? near(readDuration(cursor))),
    () => {
      cursor.take(TIMES.spanning);
      cursor.take(TIMES.article);
      const isAhead = cursor.take(TIMES.ahead);
      return (isAhead || cursor.take(TIMES.behind)) && near(readDuration(cursor, 1), isAhead);
    },
  );
}

/** "Last year" is the calendar's, and "in the last year" counts back from today. */
export function readTime(cursor: Cursor, today: Day): Time | null {
  return cursor.longest<Time>(
    () => readCalendarTime(cursor, today),
    () => readCountedTime(cursor, today),
    () => cursor.take(TIMES.soon) && { toComparison: () => within(SOON_DAYS, true), isBare: true },
    () => cursor.take(TIMES.recently) && { toComparison: () => within(SOON_DAYS, false) },
  );
}
