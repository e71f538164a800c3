import type { Day } from '../model';
import { hasAlertOn, leadDaysOf, type AlertSettings } from './deadlineAlerts';
import { clockOf, DAY, dayOf, fromWall, onDay, toWall, type Wall } from './localTime';
import type { LocalTime, NamedReminder, Reminder } from './model';
import type { Cycle } from './notice';
import { placeInCycle, triggersOf, type Triggers } from './repeating';
import { isOccurrence, occurrenceFrom, passedSince, type Occurrence } from './series';

const DAYS_REMINDED_AGAIN = 7;
/** How far a daily series is searched for its first free day. */
const LONGEST_RUN = 366;

/** `again` repeats an open occurrence's alert, and `deadlines` are the automatic alerts of a day. */
export type AlertCause = 'occurrence' | 'snooze' | 'again' | 'deadlines';

/** The places in a series' cycle that repeating triggers have taken over. */
interface Coverage extends Triggers {
  places: readonly number[];
}

/** Something that may need a notification. Most never do, so its details are worked out late. */
export interface Candidate extends Occurrence {
  cause: AlertCause;
  /** False for a repeat that comes after its reminder's next occurrence. */
  isNext: boolean;
  reminder: NamedReminder | null;
  covered: Coverage | null;
}

const nothingMore = (): null => null;

const once = (wall: Wall): Occurrence => ({ wall, next: nothingMore });

function candidate(
  cause: AlertCause,
  { wall, next }: Occurrence,
  reminder: NamedReminder | null,
  isNext = true,
  covered: Coverage | null = null,
): Candidate {
  return { cause, wall, next, reminder, isNext, covered };
}

/** The triggers that may give a candidate: one series keeps to one cycle, or they would overlap. */
export function triggersFor({ cause, reminder, covered }: Candidate): Triggers[] {
  if (covered) return [covered];
  return reminder && cause === 'occurrence' ? triggersOf(reminder) : [];
}

function coverageWith(taken: Candidate, cycle: Cycle): Coverage {
  const count = triggersFor(taken).find((each) => each.cycle === cycle)?.count ?? 1;
  const places = [...(taken.covered?.places ?? []), placeInCycle(cycle, taken.wall)];
  return { cycle, count, places };
}

/** What is left of a candidate's series once it has been armed, as a repeating trigger or not. */
export function following(taken: Candidate, isNext: boolean, repeats?: Cycle): Candidate | null {
  const covered = repeats ? coverageWith(taken, repeats) : taken.covered;
  if (covered && covered.places.length === covered.count) return null;
  let next = taken.next();
  while (next && covered?.places.includes(placeInCycle(covered.cycle, next.wall))) {
    next = next.next();
  }
  return next && candidate(taken.cause, next, taken.reminder, isNext, covered);
}

// A day's automatic alerts keep their id when the alert time changes, so they come once.
const DAY_ALERT = 'deadlines@';
export const dayAlertId = (moment: LocalTime): string => DAY_ALERT + dayOf(moment);
export const isDayAlert = (id: string): boolean => id.startsWith(DAY_ALERT);
export const occurrenceId = (reminderId: string, moment: LocalTime): string =>
  `${reminderId}@${moment}`;

/** The same in every zone and on every pass. */
export function alertId({ reminder, cause }: Candidate, moment: LocalTime): string {
  if (!reminder) return dayAlertId(moment);
  return occurrenceId(reminder.id, moment) + (cause === 'occurrence' ? '' : `+${cause}`);
}

/** The id of the ordinary alert that a snooze ends together with, if there is one. */
export function twinOfSnooze(
  reminder: NamedReminder,
  moment: LocalTime,
  settings: AlertSettings,
): string | null {
  if (reminder.source !== 'custom') {
    const isAlert =
      clockOf(moment) === settings.alertTime && hasAlertOn(reminder, dayOf(moment), settings);
    return isAlert ? dayAlertId(moment) : null;
  }
  const isRepeat = moment > reminder.dueAt && isOccurrence(reminder, moment);
  return isRepeat ? occurrenceId(reminder.id, moment) : null;
}

const snoozeEnd = ({ snoozedUntil }: Reminder): Wall =>
  snoozedUntil === null ? -Infinity : toWall(snoozedUntil);

/** Each reminder's snooze and its first open occurrence after that, from a clock time on. */
export function reminderCandidates(reminders: readonly NamedReminder[], from: Wall): Candidate[] {
  const candidates: Candidate[] = [];
  for (const reminder of reminders) {
    const snoozed = snoozeEnd(reminder);
    if (snoozed >= from) candidates.push(candidate('snooze', once(snoozed), reminder));
    if (reminder.source !== 'custom') continue;
    const firstOpen = toWall(reminder.dueAt) + (reminder.snoozedUntil === null ? 0 : 1);
    const occurrence = occurrenceFrom(reminder, Math.max(from, firstOpen, snoozed));
    if (occurrence) candidates.push(candidate('occurrence', occurrence, reminder, snoozed < from));
  }
  return candidates;
}

/** Daily after each occurrence, or after the end of its snooze, until the next one is due. */
function againFrom(reminder: Reminder, from: Wall): Occurrence | null {
  const snoozed = snoozeEnd(reminder);
  const start = Math.max(from, snoozed + 1);
  const { latest } = passedSince(reminder, reminder.dueAt, fromWall(start));
  let open = occurrenceFrom(reminder, toWall(latest));
  for (let run = 0; open && run < LONGEST_RUN; run += 1) {
    const next = open.next();
    const wall = open.wall + Math.max(1, Math.ceil((start - open.wall) / DAY)) * DAY;
    const last = Math.max(open.wall, snoozed) + DAYS_REMINDED_AGAIN * DAY;
    if (wall <= last && wall < (next?.wall ?? Infinity)) {
      return { wall, next: () => againFrom(reminder, wall + 1) };
    }
    open = next;
  }
  return null;
}

/** The first repeated alert of each reminder that is to come again until it is done. */
export function againCandidates(reminders: readonly NamedReminder[], from: Wall): Candidate[] {
  return reminders
    .filter((reminder) => reminder.untilDone && triggersOf(reminder)[0]?.cycle !== 'daily')
    .flatMap((reminder) => {
      const first = againFrom(reminder, from);
      return first ? candidate('again', first, reminder, false) : [];
    });
}

/** One for each of the days on which a deadline has an alert. */
export function deadlineCandidates(days: readonly Day[], clock: string): Candidate[] {
  return days.map((day) => candidate('deadlines', once(toWall(onDay(day, clock))), null));
}

function earlierBy(term: Occurrence | null, span: number): Occurrence | null {
  return term && { wall: term.wall - span, next: () => earlierBy(term.next(), span) };
}

/** The alerts of the terms that follow contracts' open ones, from the day of a clock time on. */
export function laterTermCandidates(
  contracts: readonly Reminder[],
  settings: AlertSettings,
  from: Wall,
): Candidate[] {
  const midnight = from - (from % DAY);
  return contracts.flatMap((contract) => {
    const open = toWall(contract.dueAt);
    const sinceAlertTime = open - toWall(onDay(dayOf(contract.dueAt), settings.alertTime));
    return leadDaysOf(contract, settings).flatMap((days) => {
      const span = days * DAY + sinceAlertTime;
      const first = earlierBy(occurrenceFrom(contract, Math.max(open + 1, midnight + span)), span);
      return first ? candidate('deadlines', first, null, false) : [];
    });
  });
}
