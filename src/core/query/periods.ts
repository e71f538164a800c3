import moment from 'moment';

import type { Day } from '../model';

export const PERIOD_UNITS = ['month', 'year'] as const;
/** This, last and next. */
export const PERIOD_OFFSETS = [0, -1, 1] as const;

/** A part of the calendar, counted from today at each use. */
export interface Period {
  unit: (typeof PERIOD_UNITS)[number];
  offset: (typeof PERIOD_OFFSETS)[number];
}

export const PERIODS: readonly Period[] = PERIOD_UNITS.flatMap((unit) =>
  PERIOD_OFFSETS.map((offset) => ({ unit, offset })),
);

/** The first and last day of the month or year that lies `offset` of them after `day`. */
export function daysOfPeriod(day: Day, unit: Period['unit'], offset: number): [Day, Day] {
  const within = moment.utc(day).add(offset, unit);
  const { DATE } = moment.HTML5_FMT;
  return [within.startOf(unit).format(DATE), within.endOf(unit).format(DATE)];
}
