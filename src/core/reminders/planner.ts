import type { Day } from '../model';
import {
  againCandidates,
  alertId,
  deadlineCandidates,
  following,
  laterTermCandidates,
  reminderCandidates,
  triggersFor,
  twinOfSnooze,
  type AlertCause,
  type Candidate,
} from './alerts';
import { wasDelivered, type Armed } from './armed';
import type { AlertSettings } from './deadlineAlerts';
import {
  DAY,
  earliestWallAfter,
  fromWall,
  instantOf,
  instantOfWall,
  toWall,
  type Wall,
} from './localTime';
import type { LocalTime, NamedReminder, Reminder } from './model';
import { REFILL_ID, type Cycle, type Notice } from './notice';
import { cyclesLater, isEndOfFebruary, triggerId } from './repeating';

const NEAR_FUTURE = 14 * DAY;
const YEAR = 366 * DAY;
/** Android delivers up to an hour late, and later still in Doze. Beyond this an alarm is dead. */
const LONGEST_DELAY = DAY;
/** A repeating trigger that is set a moment too late waits a whole cycle. */
const TIME_TO_ARM = 30_000;

export interface Agenda {
  /** Open custom reminders, and deadlines that are snoozed. */
  reminders: readonly NamedReminder[];
  /** The days on which open deadlines have alerts: `alertDatesNeeded`, from `planStart` on. */
  alertDates: readonly Day[];
  /** The deadlines of contracts that renew. `alertDates` has only their open terms. */
  renewing: readonly Reminder[];
  settings: AlertSettings;
}

export interface PlannedAlert extends Pick<Notice, 'id' | 'at' | 'moment' | 'repeats'> {
  cause: AlertCause;
  /** Null for the automatic alerts of a day. */
  reminder: NamedReminder | null;
}

export interface Plan {
  /** In order of time. */
  alerts: PlannedAlert[];
  firstUnarmed: LocalTime | null;
  /** The same for the alerts that remind again, which `firstUnarmed` leaves out. */
  firstUnarmedAgain: LocalTime | null;
}

/** The earliest clock time that can matter: a waiting alarm's may lie behind the clock. */
export function planStart({ now, held }: Armed): Wall {
  let start = earliestWallAfter(now);
  for (const { at, moment } of held.values()) {
    if (at > now - LONGEST_DELAY) start = Math.min(start, toWall(moment));
  }
  return start;
}

/** One more than fits, and a few for days that are just past. */
export const alertDatesNeeded = (room: number): number => room + 10;

/** When an alert should be delivered, or null if it should not. */
function deliveryTime(armed: Armed, id: string, moment: LocalTime, instant: number): number | null {
  const { now, held } = armed;
  if (wasDelivered(armed, id)) return null;
  const waiting = held.get(id);
  if (waiting && waiting.at <= now && waiting.at > now - LONGEST_DELAY) return waiting.at;
  if (instant > now) return instant;
  // The clock jumped over it if its alarm, or the notice that stood in for it, is still ahead.
  const refill = held.get(REFILL_ID);
  const standIn = waiting ?? (refill && refill.moment <= moment ? refill : null);
  return standIn && standIn.at > now ? now : null;
}

/** The alert as a trigger of one cycle, if that gives this occurrence next. */
function asRepeating(
  alert: PlannedAlert,
  wall: Wall,
  repeats: Cycle,
  { now, held }: Armed,
): PlannedAlert | null {
  const { reminder, at, moment, cause } = alert;
  if (!reminder || isEndOfFebruary(reminder, wall, repeats)) return null;
  if (instantOfWall(cyclesLater(wall, repeats, -1)) > now) return null;
  const id = triggerId(reminder.id, repeats, moment);
  if (at > now + TIME_TO_ARM) return { id, at, moment, repeats, cause, reminder };

  // Setting it again could drop an alarm that is about to go off, or is late.
  const trigger = held.get(id);
  if (!trigger) return null;
  const awaited = held.get(alert.id);
  const isOnItsWay = awaited
    ? awaited.repeats && awaited.at <= now
    : at > now && instantOf(trigger.moment) === trigger.at;
  return isOnItsWay ? { ...alert, id, at: trigger.at, moment: trigger.moment, repeats } : null;
}

const inOrder = (a: Candidate, b: Candidate): number => a.wall - b.wall;

function insertInOrder(queue: Candidate[], candidate: Candidate | null): void {
  if (!candidate) return;
  let [low, high] = [0, queue.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((queue[middle]?.wall ?? Infinity) <= candidate.wall) low = middle + 1;
    else high = middle;
  }
  queue.splice(low, 0, candidate);
}

/**
 * Chooses up to `room` alerts: the near future, then what is next of each, then the rest of the
 * year, and last whatever reminds again or lies further off, up to `reach` ahead.
 */
export function planAlerts(agenda: Agenda, armed: Armed, room: number, reach = 2 * YEAR): Plan {
  const { reminders, settings } = agenda;
  const start = planStart(armed);
  let queue = [
    ...deadlineCandidates(agenda.alertDates, settings.alertTime),
    ...laterTermCandidates(agenda.renewing, settings, start),
    ...reminderCandidates(reminders, start),
  ].sort(inOrder);
  const alerts = new Map<string, PlannedAlert>();

  function alertFor(candidate: Candidate): PlannedAlert | null {
    const { reminder, cause, wall } = candidate;
    const moment = fromWall(wall);
    const twin = reminder && cause === 'snooze' && twinOfSnooze(reminder, moment, settings);
    if (twin && !wasDelivered(armed, twin)) return null;
    const id = alertId(candidate, moment);
    const at = alerts.has(id) ? null : deliveryTime(armed, id, moment, instantOfWall(wall));
    if (at === null) return null;
    const alert = { id, at, moment, cause, reminder };
    for (const { cycle } of triggersFor(candidate)) {
      const trigger = asRepeating(alert, wall, cycle, armed);
      if (trigger) return trigger;
    }
    return alert;
  }

  function takeFirst(isWanted: (candidate: Candidate) => boolean): PlannedAlert | null {
    for (let index; (index = queue.findIndex(isWanted)) >= 0;) {
      const [candidate] = queue.splice(index, 1) as [Candidate];
      const alert = alertFor(candidate);
      const isStillNext = candidate.isNext && !(alert && alert.at > armed.now);
      insertInOrder(queue, following(candidate, isStillNext, alert?.repeats));
      if (alert) return alert;
    }
    return null;
  }

  function fillWith(isWanted: (candidate: Candidate) => boolean): void {
    for (let alert; alerts.size < room && (alert = takeFirst(isWanted));) {
      alerts.set(alert.id, alert);
    }
  }

  const today = earliestWallAfter(armed.now);
  fillWith(({ wall }) => wall <= today + NEAR_FUTURE);
  fillWith(({ isNext }) => isNext);
  fillWith(({ wall }) => wall <= today + YEAR);
  queue = [...queue, ...againCandidates(reminders, start)].sort(inOrder);
  fillWith(({ wall }) => wall <= today + reach);
  return {
    alerts: [...alerts.values()].sort((a, b) => a.at - b.at),
    firstUnarmed: takeFirst(({ cause }) => cause !== 'again')?.moment ?? null,
    firstUnarmedAgain:
      takeFirst(({ cause, wall }) => cause === 'again' && wall <= today + reach)?.moment ?? null,
  };
}
