import {
  MONTHS,
  WEEKDAYS,
  type MonthDay,
  type Nth,
  type Repeat,
  type Rule,
  type Weekday,
} from '@/core/reminders/model';
import { REPEAT_UNITS } from '@/core/reminders/series';

import { counted } from './common';
import { UNIT_NAMES } from './deadlines';

export const REPEAT_NAMES: Record<Repeat, string> = {
  none: 'None',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

/** Every word that `describeRepeat` may use for a kind of repeat. */
export const repeatWords = (repeat: Repeat): string =>
  repeat === 'none' ? '' : `${REPEAT_NAMES[repeat]} Repeats Every ${REPEAT_UNITS[repeat]}`;

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
export const monthName = (month: number): string => MONTH_NAMES[month - 1] ?? '';

export const NTH_NAMES: Record<Nth, string> = {
  1: 'First',
  2: 'Second',
  3: 'Third',
  4: 'Fourth',
  [-1]: 'Last',
};

export const shortName = (name: string): string => name.slice(0, 3);

export const inWords = (list: readonly string[]): string =>
  list.length < 2 ? list.join('') : `${list.slice(0, -1).join(', ')} and ${list.at(-1)}`;

function describeWeekdays(weekdays: readonly Weekday[]): string {
  if (weekdays.join() === WEEKDAYS.slice(0, 5).join()) return 'weekdays';
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday]);
  return inWords(names.length > 2 ? names.map(shortName) : names);
}

export function describeMonthDay(day: MonthDay): string {
  if (day === 'last') return 'the last day';
  if (typeof day === 'number') return `the ${day}${day === 31 ? 'st' : 'th'}`;
  return `the ${NTH_NAMES[day.nth].toLowerCase()} ${WEEKDAY_NAMES[day.weekday]}`;
}

function describeSeason(months: readonly number[]): string {
  const lacks = (month: number): boolean => !months.includes(((month + 11) % MONTHS.length) + 1);
  const [first = 1, ...otherStarts] = months.filter((month) => lacks(month - 1));
  const last = months.find((month) => lacks(month + 1)) ?? MONTHS.length;
  if (months.length < 3) return `in ${inWords(months.map(monthName))}`;
  if (otherStarts.length > 0) return `in ${inWords(months.map(monthName).map(shortName))}`;
  return `${monthName(first)} to ${monthName(last)}`;
}

/** As in "Every 2 weeks on Saturday, April to October". */
export function describeRepeat(rule: Rule): string | null {
  const { repeat, every, weekdays, monthDay, months, fromCompletion } = rule;
  if (repeat === 'none') return null;
  const step = counted(every, UNIT_NAMES[REPEAT_UNITS[repeat]]);
  const season = months ? `, ${describeSeason(months)}` : '';
  if (fromCompletion) return `Repeats ${step} after it is done${season}`;
  const days = weekdays ? describeWeekdays(weekdays) : monthDay && describeMonthDay(monthDay);
  return (
    (every === 1 ? REPEAT_NAMES[repeat] : `Every ${step}`) + (days ? ` on ${days}` : '') + season
  );
}
