import moment from 'moment';

import type { Day, Instant } from './model';
import { toAsciiDigits } from './numbers';
import { accept, reject, type Parsed } from './parsed';
import { dayOf, instantOf, localTimeAt, onDay } from './reminders/localTime';

const DAY_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;

export const FIRST_DAY: Day = '1000-01-01';
export const LAST_DAY: Day = '9999-12-31';

export function parseDay(input: string): Parsed<Day> {
  const text = toAsciiDigits(input).trim();
  const isDay = moment.utc(text, DAY_FORMAT, true).isValid() && text >= FIRST_DAY;
  return isDay ? accept(text) : reject({ kind: 'notADate' });
}

/** The day that the device's calendar shows at a moment. */
export function dayAt(at: number | Date | Instant): Day {
  return dayOf(localTimeAt(new Date(at).getTime()));
}

/** The first moment of a day on the device's clock. */
export function startOfDay(day: Day): Date {
  return new Date(instantOf(onDay(day, '00:00')));
}

export function addDays(day: Day, days: number): Day {
  return moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);
}

export function addYears(day: Day, years: number): Day {
  return moment.utc(day, DAY_FORMAT).add(years, 'years').format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function instantAt(at: number): Instant {
  return new Date(at).toISOString();
}

export function dayFormatter(localeTag: string): (day: Day) => string {
  const format = new Intl.DateTimeFormat(localeTag, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  return (day) => format.format(Date.parse(day));
}
