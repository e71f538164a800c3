import type { Day, DeadlineKind } from '../model';
import { clockOf, onDay, shift } from './localTime';
import { PLAIN_REMINDER, type Lead, type LocalTime, type Reminder } from './model';

export const deadlineId = (itemId: string, kind: DeadlineKind): string => `${itemId}:${kind}`;

/** A deadline holds for the whole of its day. */
export const deadlineDueAt = (day: Day): LocalTime => onDay(day, '23:59');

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
