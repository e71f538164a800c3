import type { Day } from '../model';
import { ALERT_DAYS_BEFORE, deadlineAlerts } from './deadlines';
import { DAY, dayOf, fromWall, onDay, toWall, type Wall } from './localTime';
import type { LocalTime, NamedReminder } from './model';
import { isOccurrence, occurrenceFrom, type Occurrence } from './series';

/** Something that may need a notification. Most never do, so its details are worked out late. */
export interface Candidate {
  wall: Wall;
  /** False for a repeat that comes after its reminder's next occurrence. */
  isNext: boolean;
  reminder: NamedReminder | null;
  isSnooze: boolean;
  occurrence: Occurrence | null;
}

const single = (wall: Wall, reminder: NamedReminder | null): Candidate => ({
  wall,
  isNext: true,
  reminder,
  isSnooze: reminder !== null,
  occurrence: null,
});

const inSeries = (reminder: NamedReminder, occurrence: Occurrence, isNext: boolean): Candidate => ({
  wall: occurrence.wall,
  isNext,
  reminder,
  isSnooze: false,
  occurrence,
});

export function following({ reminder, occurrence }: Candidate, isNext: boolean): Candidate | null {
  const next = occurrence?.next();
  return reminder && next ? inSeries(reminder, next, isNext) : null;
}

// A day's automatic alerts keep their id when the alert time changes, so they come once.
const DAY_ALERT = 'deadlines@';
export const dayAlertId = (moment: LocalTime): string => DAY_ALERT + dayOf(moment);
export const isDayAlert = (id: string): boolean => id.startsWith(DAY_ALERT);
const occurrenceId = (reminderId: string, moment: LocalTime): string => `${reminderId}@${moment}`;

/** The same in every zone and on every pass. */
export function alertId({ reminder, isSnooze }: Candidate, moment: LocalTime): string {
  if (!reminder) return dayAlertId(moment);
  return occurrenceId(reminder.id, moment) + (isSnooze ? '+snooze' : '');
}

/** The id of the ordinary alert that a snooze ends together with, if there is one. */
export function twinOfSnooze(
  reminder: NamedReminder,
  moment: LocalTime,
  alertTime: string,
): string | null {
  if (reminder.source !== 'custom') {
    const alerts = deadlineAlerts(dayOf(reminder.dueAt), alertTime);
    return alerts.includes(moment) ? dayAlertId(moment) : null;
  }
  const isRepeat = moment > reminder.dueAt && isOccurrence(reminder, moment);
  return isRepeat ? occurrenceId(reminder.id, moment) : null;
}

/** Each reminder's snooze and first open occurrence, from a clock time on. */
export function reminderCandidates(reminders: readonly NamedReminder[], from: Wall): Candidate[] {
  const candidates: Candidate[] = [];
  for (const reminder of reminders) {
    const snoozed = reminder.snoozedUntil === null ? null : toWall(reminder.snoozedUntil);
    if (snoozed !== null && snoozed >= from) candidates.push(single(snoozed, reminder));
    if (reminder.source !== 'custom') continue;
    const firstOpen = toWall(reminder.dueAt) + (snoozed === null ? 0 : 1);
    const occurrence = occurrenceFrom(reminder, Math.max(from, firstOpen));
    if (occurrence)
      candidates.push(inSeries(reminder, occurrence, snoozed === null || snoozed < from));
  }
  return candidates;
}

/** One for each day on which any deadline has an alert, from the day of a clock time on. */
export function deadlineCandidates(days: readonly Day[], clock: string, from: Wall): Candidate[] {
  const midnight = from - (from % DAY);
  const walls = new Set<Wall>();
  for (const day of days) {
    const wall = toWall(onDay(day, clock));
    for (const before of ALERT_DAYS_BEFORE) walls.add(wall - before * DAY);
  }
  return [...walls].filter((wall) => wall >= midnight).map((wall) => single(wall, null));
}

/** The deadlines that an automatic alert speaks of, nearest first. */
export function daysAlertedAt(moment: LocalTime): Day[] {
  return ALERT_DAYS_BEFORE.map((days) => dayOf(fromWall(toWall(moment) + days * DAY))).reverse();
}
