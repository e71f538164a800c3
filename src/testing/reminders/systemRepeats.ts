import { DAY, HOUR, MINUTE } from '@/core/reminders/localTime';
import type { Phone } from '@/services/notifier/phone';

export interface RepeatingTrigger {
  type: 'daily' | 'weekly' | 'monthly' | 'yearly';
  hour: number;
  minute: number;
  /** From 1, which is Sunday. */
  weekday?: number;
  day?: number;
  /** From 0. */
  month?: number;
}

const offsetOf = (instant: number): number => -new Date(instant).getTimezoneOffset() * MINUTE;

/** The trigger's fields set on the date of an instant, and then moved on by whole periods. */
function inPeriodOf(instant: number, trigger: RepeatingTrigger, periods: number): number {
  const { type, hour, minute, weekday } = trigger;
  const date = new Date(instant);
  const { month = date.getMonth(), day = date.getDate() } = trigger;
  const days = { daily: periods, weekly: 7 * periods, monthly: 0, yearly: 0 }[type];
  const months = { daily: 0, weekly: 0, monthly: periods, yearly: 12 * periods }[type];
  const toWeekday = weekday === undefined ? 0 : weekday - 1 - date.getDay();
  return new Date(
    date.getFullYear(),
    month + months,
    day + toWeekday + days,
    hour,
    minute,
  ).getTime();
}

/** Taken to be the next match, with a skipped time moved forward and a doubled one given once. */
function nextOnIos(trigger: RepeatingTrigger, now: number): number {
  const match = inPeriodOf(now, trigger, 0);
  return match > now ? match : inPeriodOf(now, trigger, 1);
}

/** Of a doubled time `Date` takes the first, and Java's calendar the second. */
function asInJava(instant: number): number {
  const second = instant + offsetOf(instant) - offsetOf(instant + 2 * HOUR);
  return second > instant && offsetOf(second) !== offsetOf(instant) ? second : instant;
}

/** `Calendar.add` for days: it makes up for a change of offset, unless that changes the date. */
function addDaysAsInJava(instant: number, days: number): number {
  const later = instant + days * DAY;
  const adjusted = later + offsetOf(instant) - offsetOf(later);
  const dayNumber = (at: number): number => Math.floor((at + offsetOf(at)) / DAY);
  return dayNumber(adjusted) === dayNumber(instant) + days ? adjusted : later;
}

/** As NotificationTriggers.kt: set the fields on today's date, and add one period if that is past. */
function nextOnAndroid(trigger: RepeatingTrigger, now: number): number {
  const match = asInJava(inPeriodOf(now, trigger, 0));
  const { type } = trigger;
  if (match > now) return match;
  if (type === 'daily' || type === 'weekly')
    return addDaysAsInJava(match, type === 'daily' ? 1 : 7);
  const date = new Date(match);
  const month = date.getMonth() + (type === 'monthly' ? 1 : 12);
  const lastDay = new Date(date.getFullYear(), month + 1, 0).getDate();
  return asInJava(date.setMonth(month, Math.min(date.getDate(), lastDay)));
}

/** When a system sets off a repeating trigger next, by the zone that it is in at that instant. */
export const NEXT_REPEAT: Record<Phone, (trigger: RepeatingTrigger, now: number) => number> = {
  ios: nextOnIos,
  android: nextOnAndroid,
};

/** Whether every month that the trigger names has its day in every year. */
export function isAlwaysADay({ day = 1, month = 1 }: RepeatingTrigger): boolean {
  return day <= new Date(2027, month + 1, 0).getDate();
}
