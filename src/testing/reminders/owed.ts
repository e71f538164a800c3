import { DAY } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';

import type { Wishes } from './wishes';

// What is owed is worked out here a second time, without the planner or its date arithmetic.

export interface OwedAlert {
  /** A snooze that ends together with an ordinary alert may come as that one. */
  ids: string[];
  moment: LocalTime;
  reminder: Reminder;
}

export const asUtc = (time: LocalTime): number => Date.parse(`${time}Z`);
const textOf = (utc: number): LocalTime => new Date(utc).toISOString().slice(0, 16);

function nth({ anchor, repeat, every }: Reminder, n: number): number {
  const start = new Date(asUtc(anchor));
  if (repeat === 'daily' || repeat === 'weekly') {
    return start.getTime() + n * every * (repeat === 'daily' ? 1 : 7) * DAY;
  }
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + n * every * (repeat === 'yearly' ? 12 : 1);
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return Date.UTC(year, month, Math.min(start.getUTCDate(), lastDay)) + (start.getTime() % DAY);
}

function ordinaryMoments(
  reminder: Reminder,
  alertTime: string,
  from: number,
  to: number,
): number[] {
  const due = asUtc(reminder.dueAt);
  if (reminder.source !== 'custom') {
    return [30, 1].map((days) => asUtc(`${reminder.dueAt.slice(0, 11)}${alertTime}`) - days * DAY);
  }
  const moments = reminder.snoozedUntil ? [] : [due];
  if (reminder.repeat === 'none' || reminder.fromCompletion) return moments;
  const last = Math.min(to, reminder.endsOn ? asUtc(`${reminder.endsOn}T23:59`) : Infinity);
  for (let n = 0, moment; (moment = nth(reminder, n)) <= last; n += 1) {
    if (moment > due && moment >= from) moments.push(moment);
  }
  return moments;
}

export function alertsBetween(
  { open, alertTime, isNotified }: Wishes,
  from: number,
  to: number,
): OwedAlert[] {
  return (isNotified ? open : []).flatMap((reminder) => {
    const idAt = (moment: LocalTime): string =>
      reminder.source === 'custom'
        ? `${reminder.id}@${moment}`
        : `deadlines@${moment.slice(0, 10)}`;
    const isInRange = (utc: number): boolean => utc >= from && utc <= to;
    const moments = ordinaryMoments(reminder, alertTime, from, to).filter(isInRange).map(textOf);
    const alerts = moments.map((moment) => ({ ids: [idAt(moment)], moment, reminder }));
    const moment = reminder.snoozedUntil;
    if (!moment || !isInRange(asUtc(moment))) return alerts;
    const twin = moments.includes(moment) ? [idAt(moment)] : [];
    return [...alerts, { ids: [`${reminder.id}@${moment}+snooze`, ...twin], moment, reminder }];
  });
}
