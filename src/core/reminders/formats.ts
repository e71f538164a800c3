import { dayFormatter } from '../days';
import type { Day } from '../model';
import { dayOf, toWall } from './localTime';
import type { LocalTime } from './model';

export interface TimeFormats {
  day: (day: Day) => string;
  /** Without the year. */
  shortDay: (time: LocalTime) => string;
  clock: (time: LocalTime) => string;
  dayAndClock: (time: LocalTime) => string;
  weekday: (time: LocalTime) => string;
}

// Formatters are slow to make, and every pass and every row needs them.
const byLocale = new Map<string, TimeFormats>();

export function timeFormats(localeTag: string): TimeFormats {
  const known = byLocale.get(localeTag);
  if (known) return known;
  const formatter = (options: Intl.DateTimeFormatOptions): ((time: LocalTime) => string) => {
    const format = new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    return (time) => format.format(toWall(time));
  };
  const day = dayFormatter(localeTag);
  const clock = formatter({ hour: 'numeric', minute: '2-digit' });
  const formats: TimeFormats = {
    day,
    clock,
    shortDay: formatter({ month: 'short', day: 'numeric' }),
    weekday: formatter({ weekday: 'short' }),
    dayAndClock: (time) => `${day(dayOf(time))}, ${clock(time)}`,
  };
  byLocale.set(localeTag, formats);
  return formats;
}
