import { DAY } from '@/core/reminders/localTime';
import type { LocalTime, MonthDay, Series } from '@/core/reminders/model';

// The rules of a series a second time, asked of each day in turn, so as to check the app's arithmetic.

export const asUtc = (time: LocalTime): number => Date.parse(`${time}Z`);
export const textOf = (utc: number): LocalTime => new Date(utc).toISOString().slice(0, 16);

const FROM_SUNDAY = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const weekdayOf = (date: Date): string | undefined => FROM_SUNDAY[date.getUTCDay()];
const lastDayOf = (date: Date, monthsLater = 0): Date =>
  new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater + 1, 0));

function addMonths(utc: number, months: number): number {
  const date = new Date(utc);
  const last = lastDayOf(date, months);
  return last.setUTCDate(Math.min(date.getUTCDate(), last.getUTCDate())) + (utc % DAY);
}

function isMonthDay(date: Date, monthDay: MonthDay): boolean {
  const [day, last] = [date.getUTCDate(), lastDayOf(date).getUTCDate()];
  if (monthDay === 'last') return day === last;
  if (typeof monthDay === 'number') return day === Math.min(monthDay, last);
  const isInWeek = monthDay.nth === -1 ? day + 7 > last : Math.ceil(day / 7) === monthDay.nth;
  return isInWeek && weekdayOf(date) === monthDay.weekday;
}

function fits(
  { repeat, every, weekdays, monthDay, months }: Series,
  start: Date,
  date: Date,
): boolean {
  if (months && !months.includes(date.getUTCMonth() + 1)) return false;
  const days = (date.getTime() - start.getTime()) / DAY;
  if (repeat === 'daily') return days % every === 0;
  if (repeat === 'weekly') {
    const weeks = Math.floor((days + ((start.getUTCDay() + 6) % 7)) / 7);
    const isItsDay = (weekdays ?? [weekdayOf(start)]).some((each) => each === weekdayOf(date));
    return isItsDay && weeks % every === 0;
  }
  const years = date.getUTCFullYear() - start.getUTCFullYear();
  const elapsed = 12 * years + date.getUTCMonth() - start.getUTCMonth();
  const isItsMonth = elapsed % (repeat === 'yearly' ? 12 * every : every) === 0;
  return isItsMonth && isMonthDay(date, monthDay ?? start.getUTCDate());
}

/** A fixed series' occurrences between two clock times. */
export function occurrencesBetween(series: Series, from: number, to: number): number[] {
  const first = asUtc(series.anchor);
  const last = Math.min(to, series.endsOn ? asUtc(`${series.endsOn}T23:59`) : Infinity);
  const skipped = series.times ? 0 : Math.max(0, Math.floor((from - first) / DAY));
  const found: number[] = [];
  for (let utc = first + skipped * DAY; utc <= last && found.length !== series.times; utc += DAY) {
    if (fits(series, new Date(first), new Date(utc))) found.push(utc);
  }
  return found.filter((utc) => utc >= from);
}

/** A contract's last day to cancel in its first term, or in one so many later. */
export function lastDayToCancel({ anchor, every, noticePeriod }: Series, term: number): number {
  const end = addMonths(asUtc(anchor), term * every);
  const { amount = 0, unit = 'days' } = noticePeriod ?? {};
  if (unit === 'months') return addMonths(end, -amount);
  return end - amount * (unit === 'weeks' ? 7 : 1) * DAY;
}
