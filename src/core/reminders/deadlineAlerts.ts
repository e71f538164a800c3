import { addDays } from '../days';
import { DEADLINE_KINDS, type Day, type DeadlineKind, type Settings } from '../model';
import { alertDaysOf } from './alertDays';
import { deadlineDueAt } from './deadlines';
import { clockOf, DAY, dayOf, fromWall, onDay, shift, toWall } from './localTime';
import type { LocalTime, Reminder } from './model';
import { occurrenceFrom, passedSince } from './series';

export type AlertSettings = Pick<Settings, 'alertTime' | 'alertDays'>;

/** The kinds of deadline that have an alert so many days before. */
export interface AlertLead {
  days: number;
  kinds: DeadlineKind[];
}

/** Shortest first. */
export function alertLeads(settings: AlertSettings): AlertLead[] {
  const leads = new Set(DEADLINE_KINDS.flatMap((kind) => alertDaysOf(kind, settings)));
  return [...leads]
    .sort((a, b) => a - b)
    .map((days) => ({
      days,
      kinds: DEADLINE_KINDS.filter((kind) => alertDaysOf(kind, settings).includes(days)),
    }));
}

export function leadDaysOf(
  { source }: Pick<Reminder, 'source'>,
  settings: AlertSettings,
): readonly number[] {
  return source === 'custom' ? [] : alertDaysOf(source, settings);
}

const alertBefore = (dueAt: LocalTime, days: number, clock: string): LocalTime =>
  shift(onDay(dayOf(dueAt), clock), -days, 'days');

/** The automatic alerts of a deadline, or of a contract's open term, in order of time. */
export function deadlineAlerts(
  deadline: Pick<Reminder, 'source' | 'dueAt'>,
  settings: AlertSettings,
): LocalTime[] {
  return leadDaysOf(deadline, settings).map((days) =>
    alertBefore(deadline.dueAt, days, settings.alertTime),
  );
}

/** The last day whose alerts have come due by a time. */
const lastAlertDay = (time: LocalTime, { alertTime }: AlertSettings): Day =>
  addDays(dayOf(time), clockOf(time) < alertTime ? -1 : 0);

/** Where a deadline must lie to have an alert after one time and up to another: first and last days. */
export function alertedDays(
  after: LocalTime,
  until: LocalTime,
  settings: AlertSettings,
): [Day, Day][] {
  const [before, last] = [lastAlertDay(after, settings), lastAlertDay(until, settings)];
  if (before >= last) return [];
  return alertLeads(settings).map(({ days }) => [addDays(before, days + 1), addDays(last, days)]);
}

/** The latest automatic alert up to a day, of any of a deadline's open terms. */
function latestAlert(deadline: Reminder, day: Day, settings: AlertSettings): LocalTime | undefined {
  const alerts = leadDaysOf(deadline, settings).flatMap((days) => {
    const reach = shift(deadlineDueAt(day), days, 'days');
    const { count, latest } = passedSince(deadline, deadline.dueAt, reach);
    return count > 0 ? alertBefore(latest, days, settings.alertTime) : [];
  });
  return alerts.sort().at(-1);
}

export function hasAlertOn(deadline: Reminder, day: Day, settings: AlertSettings): boolean {
  return latestAlert(deadline, day, settings) === onDay(day, settings.alertTime);
}

/** The days on which a deadline must fall to have an alert on this one. */
export const daysAlertedOn = (day: Day, settings: AlertSettings): Day[] =>
  alertLeads(settings).map(({ days }) => addDays(day, days));

export function withAlertOn<T extends Reminder>(
  deadlines: readonly T[],
  day: Day,
  settings: AlertSettings,
): T[] {
  const possible = daysAlertedOn(day, settings);
  return deadlines
    .filter(({ term, dueAt }) => term ?? possible.includes(dayOf(dueAt)))
    .filter((deadline) => hasAlertOn(deadline, day, settings));
}

/** The terms after contracts' open ones that have an alert on any of some days. */
export function laterTermsAlerted(
  contracts: readonly Reminder[],
  alertDates: readonly Day[],
  settings: AlertSettings,
): { day: Day; term: Reminder }[] {
  if (contracts.length === 0) return [];
  const dates = [...alertDates].sort().map((day) => ({ day, end: toWall(deadlineDueAt(day)) }));
  const alerted: { day: Day; term: Reminder }[] = [];
  for (const contract of contracts) {
    for (const lead of leadDaysOf(contract, settings)) {
      let term = occurrenceFrom(contract, toWall(contract.dueAt) + 1);
      for (const { day, end } of dates) {
        const due = end + lead * DAY;
        // A step is cheaper than a search, and is usually enough.
        if (term && term.wall < due) term = term.next();
        if (term && term.wall < due) term = occurrenceFrom(contract, due);
        if (term?.wall === due) alerted.push({ day, term: { ...contract, dueAt: fromWall(due) } });
      }
    }
  }
  return alerted;
}

/** The deadline with what has come due between two times as unseen; null if nothing has. */
export function markUnseen<T extends Reminder>(
  deadline: T,
  [after, now]: [LocalTime, LocalTime],
  settings: AlertSettings,
): T | null {
  const { alertedOn, snoozedUntil } = deadline;
  const latest = latestAlert(deadline, lastAlertDay(now, settings), settings) ?? '';
  const automatic = latest > after && dayOf(latest) !== alertedOn ? latest : '';
  const snooze = snoozedUntil && snoozedUntil > after && snoozedUntil <= now ? snoozedUntil : '';
  const unseenAlert = automatic > snooze ? automatic : snooze;
  if (!unseenAlert) return null;
  return { ...deadline, unseenAlert, alertedOn: automatic ? dayOf(automatic) : alertedOn };
}

/** The owner knows of a deadline's alerts up to a time, so a snooze that ended by then is over. */
export function markSeen<T extends Reminder>(deadline: T, upTo: LocalTime): T {
  const ifLater = (time: LocalTime | null): LocalTime | null => (time && time > upTo ? time : null);
  const { unseenAlert, snoozedUntil } = deadline;
  return { ...deadline, unseenAlert: ifLater(unseenAlert), snoozedUntil: ifLater(snoozedUntil) };
}
