import { dayFormatter } from '../days';
import type { Day } from '../model';
import { dayOf, toWall } from './localTime';
import type { LocalTime } from './model';

export interface TimeFormats {
  day: (day: Day) => string;
  clock: (time: LocalTime) => string;
  dayAndClock: (time: LocalTime) => string;
}

// Formatters are slow to make, and every pass and every row needs them.
const byLocale = new Map<string, TimeFormats>();

export function timeFormats(localeTag: string): TimeFormats {
  const known = byLocale.get(localeTag);
  if (known) return known;
  const day = dayFormatter(localeTag);
  const clockFormat = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const clock = (time: LocalTime): string => clockFormat.format(toWall(time));
  const dayAndClock = (time: LocalTime): string => `${day(dayOf(time))}, ${clock(time)}`;
  const formats = { day, clock, dayAndClock };
  byLocale.set(localeTag, formats);
  return formats;
}
