import { addDays } from '../days';
import type { Day, DeadlineKind } from '../model';
import { clockOf, dayOf, onDay, shift } from './localTime';
import { PLAIN_REMINDER, type Lead, type LocalTime, type Reminder } from './model';

export const ALERT_DAYS_BEFORE = [30, 1] as const;

export const deadlineId = (itemId: string, kind: DeadlineKind): string => `${itemId}:${kind}`;

/** A deadline holds for the whole of its day. */
export const deadlineDueAt = (day: Day): LocalTime => onDay(day, '23:59');

export function deadlineAlerts(day: Day, clock: string): LocalTime[] {
  return ALERT_DAYS_BEFORE.map((days) => shift(onDay(day, clock), -days, 'days'));
}

/** The deadlines with an alert after one time and up to another, as first and last days. */
export function alertedDays(after: LocalTime, until: LocalTime, clock: string): [Day, Day][] {
  const first = addDays(dayOf(after), clockOf(after) < clock ? 0 : 1);
  const last = addDays(dayOf(until), clockOf(until) < clock ? -1 : 0);
  if (first > last) return [];
  return ALERT_DAYS_BEFORE.map((days) => [addDays(first, days), addDays(last, days)]);
}

export function markUnseen<T extends Reminder>(deadline: T, now: LocalTime, clock: string): T {
  const alerts = [...deadlineAlerts(dayOf(deadline.dueAt), clock), deadline.snoozedUntil ?? []];
  const due = alerts.flat().filter((time) => time <= now);
  return { ...deadline, unseenAlert: due.sort().at(-1) ?? null };
}

export function deadlineReminder(
  item: { id: string; name: string },
  kind: DeadlineKind,
  day: Day,
): Reminder {
  const dueAt = deadlineDueAt(day);
  return {
    ...PLAIN_REMINDER,
    id: deadlineId(item.id, kind),
    itemId: item.id,
    source: kind,
    title: item.name,
    anchor: dueAt,
    dueAt,
  };
}

export function timeBefore(deadline: Day, lead: Lead, clock: string): LocalTime {
  return shift(onDay(deadline, clock), -lead.amount, lead.unit);
}

/** A reminder whose deadline is removed stays where it is, rather than vanish unnoticed. */
export function followLead(reminder: Reminder, lead: Lead, deadline: Day | null): Reminder {
  if (deadline === null) return { ...reminder, lead: null };
  const dueAt = timeBefore(deadline, lead, clockOf(reminder.anchor));
  if (dueAt === reminder.dueAt) return reminder;
  return { ...reminder, anchor: dueAt, dueAt, done: false, snoozedUntil: null };
}
