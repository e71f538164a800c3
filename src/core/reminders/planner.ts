import type { Day } from '../model';
import {
  alertId,
  deadlineCandidates,
  following,
  reminderCandidates,
  twinOfSnooze,
  type Candidate,
} from './alerts';
import { ALERT_DAYS_BEFORE } from './deadlines';
import {
  DAY,
  earliestWallAfter,
  fromWall,
  HOUR,
  instantOf,
  instantOfWall,
  toWall,
  type Wall,
} from './localTime';
import type { LocalTime, NamedReminder } from './model';
import { REFILL_ID, type ArmedRecord, type Notice } from './notice';

const NEAR_FUTURE = 14 * DAY;
/** Android delivers up to an hour late, and later still in Doze. Beyond this an alarm is dead. */
const LONGEST_DELAY = DAY;
/** The second leaves room for the notice itself to be an hour late. */
const REFILL_LEADS = [DAY, 1.5 * HOUR];

/** What the system holds now, and what it was given before. */
export interface Armed {
  now: number;
  held: ReadonlyMap<string, Notice>;
  records: ReadonlyMap<string, ArmedRecord>;
}

export interface Agenda {
  /** Open custom reminders, and deadlines that are snoozed. */
  reminders: readonly NamedReminder[];
  /** The days of open deadlines, in order: `deadlineDaysNeeded` of them, from `planStart` on. */
  deadlineDays: readonly Day[];
  alertTime: string;
}

export interface PlannedAlert {
  id: string;
  at: number;
  moment: LocalTime;
  /** Null for the automatic alerts of a day. */
  reminder: NamedReminder | null;
  isSnooze: boolean;
}

interface Plan {
  /** In order of time. */
  alerts: PlannedAlert[];
  firstUnarmed: LocalTime | null;
}

/** The earliest clock time that can matter: a waiting alarm's may lie behind the clock. */
export function planStart({ now, held }: Armed): Wall {
  let start = earliestWallAfter(now);
  for (const { at, moment } of held.values()) {
    if (at > now - LONGEST_DELAY) start = Math.min(start, toWall(moment));
  }
  return start;
}

/** Each day gives at least one alert; the rest allow for the long lead and for days just past. */
export const deadlineDaysNeeded = (room: number): number => room + ALERT_DAYS_BEFORE[0] + 10;

function wasDelivered({ now, held, records }: Armed, id: string): boolean {
  return !held.has(id) && (records.get(id)?.armedFor ?? Infinity) <= now;
}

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

/** Chooses up to `room` alerts: the near future, then what is next of each, then later repeats. */
export function planAlerts(agenda: Agenda, armed: Armed, room: number): Plan {
  const start = planStart(armed);
  const queue = [
    ...deadlineCandidates(agenda.deadlineDays, agenda.alertTime, start),
    ...reminderCandidates(agenda.reminders, start),
  ].sort(inOrder);

  function alertFor(candidate: Candidate): PlannedAlert | null {
    const { reminder, isSnooze, wall } = candidate;
    const moment = fromWall(wall);
    const twin = reminder && isSnooze && twinOfSnooze(reminder, moment, agenda.alertTime);
    if (twin && !wasDelivered(armed, twin)) return null;
    const id = alertId(candidate, moment);
    const at = deliveryTime(armed, id, moment, instantOfWall(wall));
    return at === null ? null : { id, at, moment, reminder, isSnooze };
  }

  function takeFirst(isWanted: (candidate: Candidate) => boolean): PlannedAlert | null {
    for (let index; (index = queue.findIndex(isWanted)) >= 0;) {
      const [candidate] = queue.splice(index, 1) as [Candidate];
      const alert = alertFor(candidate);
      const isAhead = alert !== null && alert.at > armed.now;
      insertInOrder(queue, following(candidate, candidate.isNext && !isAhead));
      if (alert) return alert;
    }
    return null;
  }

  const horizon = earliestWallAfter(armed.now) + NEAR_FUTURE;
  const tiers: ((candidate: Candidate) => boolean)[] = [
    ({ wall }) => wall <= horizon,
    ({ isNext }) => isNext,
    () => true,
  ];
  const alerts: PlannedAlert[] = [];
  for (const tier of tiers) {
    for (let alert; alerts.length < room && (alert = takeFirst(tier));) alerts.push(alert);
  }
  return {
    alerts: alerts.sort((a, b) => a.at - b.at),
    firstUnarmed: takeFirst(() => true)?.moment ?? null,
  };
}

/** The first of the usual times before a moment that is still ahead. */
export function refillLead(firstUnarmed: LocalTime, now: number): number | null {
  return REFILL_LEADS.map((lead) => instantOf(firstUnarmed) - lead).find((at) => at > now) ?? null;
}

/** When to ask the owner to open the app; null if it is too late to do so again. */
export function refillTime(firstUnarmed: LocalTime, armed: Armed): number | null {
  const usual = refillLead(firstUnarmed, armed.now);
  if (usual !== null) return usual;
  const waiting = armed.held.get(REFILL_ID);
  if (waiting?.moment === firstUnarmed) return Math.min(waiting.at, armed.now);
  const wasTold = armed.records.get(REFILL_ID)?.moment === firstUnarmed;
  return wasTold && wasDelivered(armed, REFILL_ID) ? null : armed.now;
}
