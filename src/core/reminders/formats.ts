import { dayFormatter } from '../days';
import type { Day, DeviceLocale } from '../model';
import { dayOf, toWall } from './localTime';
import type { LocalTime } from './model';

export interface TimeFormats {
  day: (day: Day) => string;
  /** Without the year. */
  shortDay: (time: LocalTime) => string;
  clock: (time: LocalTime) => string;
  dayAndClock: (time: LocalTime) => string;
  /** The whole date, after its weekday. */
  weekday: (time: LocalTime) => string;
  weekdayAndClock: (time: LocalTime) => string;
  /** With the year. */
  month: (time: LocalTime) => string;
}

// Formatters are slow to make, and every pass and every row needs them.
const byLocale = new Map<string, TimeFormats>();

export function timeFormats({
  tag,
  uses24hourClock = null,
}: Pick<DeviceLocale, 'tag' | 'uses24hourClock'>): TimeFormats {
  const key = `${tag} ${uses24hourClock}`;
  const known = byLocale.get(key);
  if (known) return known;
  const formatter = (options: Intl.DateTimeFormatOptions): ((time: LocalTime) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (time) => {
      format ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
      return format.format(toWall(time));
    };
  };
  const day = dayFormatter(tag);
  // `hour12` would give 24:30 and 0:30 PM in some locales.
  const cycle =
    uses24hourClock !== null && ({ hourCycle: uses24hourClock ? 'h23' : 'h12' } as const);
  const clock = formatter({ hour: 'numeric', minute: '2-digit', ...cycle });
  const weekday = formatter({ weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' });
  const formats: TimeFormats = {
    day,
    clock,
    shortDay: formatter({ month: 'short', day: 'numeric' }),
    month: formatter({ year: 'numeric', month: 'long' }),
    weekday,
    weekdayAndClock: (time) => `${weekday(time)}, ${clock(time)}`,
    dayAndClock: (time) => `${day(dayOf(time))}, ${clock(time)}`,
  };
  byLocale.set(key, formats);
  return formats;
}
