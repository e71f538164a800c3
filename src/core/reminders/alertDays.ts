import { ITEM_FIELDS } from '../itemFields';
import { DEADLINE_FIELDS, type DeadlineKind, type Settings } from '../model';

export const ALERT_DAY_LIMITS = { count: 3, days: 365 } as const;

/** How many days before a deadline of a kind each of its alerts comes, the earliest first. */
export function alertDaysOf(
  kind: DeadlineKind,
  { alertDays }: Pick<Settings, 'alertDays'>,
): readonly number[] {
  return alertDays[kind] ?? ITEM_FIELDS[DEADLINE_FIELDS[kind]].alertDays;
}
