import type { Day, ItemInput } from '@/core/model';
import type { ReminderInput } from '@/core/reminders/input';
import { LEAD_UNITS, MONTHS, NTHS, WEEKDAYS } from '@/core/reminders/model';

import type { Random } from '../random';

/** Weekdays, days of the month, seasons, N times and reminding again, each now and then. */
export function furtherReminderRules(random: Random): Partial<ReminderInput> {
  const someOf = <T>(all: readonly T[]): T[] => all.filter(() => random.chance(0.4));
  const nthWeekday = { nth: random.pick(NTHS), weekday: random.pick(WEEKDAYS) };
  return {
    weekdays: random.chance(0.6) ? someOf(WEEKDAYS) : [],
    monthDay: random.pick([null, null, 'last', nthWeekday] as const),
    months: random.chance(0.2) ? someOf(MONTHS) : [],
    times: random.chance(0.2) ? String(1 + random.below(30)) : '',
    untilDone: random.chance(0.3),
  };
}

/** A return date, and a contract's renewal and notice period, each now and then. */
export function furtherItemRules(random: Random, soon: Day): Partial<ItemInput> {
  return {
    returnBy: random.chance(0.2) ? soon : null,
    renewalMonths: random.pick([null, null, 1, 3, 12, 24]),
    noticeAmount: random.pick([null, 1, 3]),
    noticeUnit: random.pick(LEAD_UNITS),
  };
}

export const someAlertDays = (random: Random): number[] =>
  random.pick([[0], [7], [14, 2], [90, 30, 1], [365, 0]]);
