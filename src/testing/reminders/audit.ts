import { DAY, HOUR } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';
import { REFILL_ID } from '@/core/reminders/notice';

import type { Delivery } from './expoDouble';

// The auditor works out what is owed by itself, without the planner or its date arithmetic.

export const EMPTY_TALLY = {
  delivered: 0,
  missedAfterNotice: 0,
  lostToSystem: 0,
  missedSilently: 0,
  duplicated: 0,
  unwanted: 0,
  lostButNotShown: 0,
  misuses: 0,
};
export type Tally = typeof EMPTY_TALLY;

/** What the owner has asked for, as the app was left. */
export interface Wishes {
  open: Reminder[];
  alertTime: string;
  isNotified: boolean;
}

interface Alert {
  /** A snooze that ends together with an ordinary alert may come as that one. */
  ids: string[];
  moment: LocalTime;
  reminder: Reminder;
}

type Excuse = 'missedAfterNotice' | 'lostToSystem';
type Debt = Alert & { instant: number; excuse?: Excuse; wasLookedFor?: boolean };

/** By then a clock time has passed in every zone, and the latest alarm has gone off. */
const SURELY_DUE = 16 * HOUR;
const asUtc = (time: LocalTime): number => Date.parse(`${time}Z`);
const textOf = (utc: number): LocalTime => new Date(utc).toISOString().slice(0, 16);

/** A shared notification tells only of the deadlines that were there when it came. */
const keyOf = (id: string, { id: reminderId, source, dueAt }: Reminder): string =>
  `${id} ${reminderId} ${source === 'custom' ? '' : dueAt}`;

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

function alertsBetween({ open, alertTime, isNotified }: Wishes, from: number, to: number): Alert[] {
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

export function createAuditor() {
  const tally = { ...EMPTY_TALLY };
  const faults: string[] = [];
  const delivered = new Set<string>();
  const lost = new Set<string>();
  const sent = new Set<string>();
  /** Entered when their day's notification had come. A later journey west does not revive them. */
  const enteredLate = new Set<string>();
  let debts = new Map<string, Debt>();
  let allowed = new Map<string, string[]>();
  /** The refill notice that has come due since the last pass that dealt with it. */
  let notice: { moment: LocalTime; at: number; excuse: Excuse } | null = null;

  function fault(kind: keyof Tally, detail: string): void {
    tally[kind] += 1;
    faults.push(`${kind}: ${detail}`);
  }

  const wasDelivered = ({ ids, reminder }: Debt): boolean =>
    ids.some((id) => delivered.has(keyOf(id, reminder)));

  function excuseFor(debt: Debt): Excuse | undefined {
    if (debt.ids.some((id) => lost.has(id))) return 'lostToSystem';
    if (debt.excuse || !notice || notice.moment > debt.moment) return debt.excuse;
    return notice.excuse === 'lostToSystem' || notice.at <= debt.instant
      ? notice.excuse
      : undefined;
  }

  function noteRefill({ notice: { moment }, at }: Delivery, excuse: Excuse): void {
    if (!notice || moment < notice.moment) notice = { moment, at, excuse };
  }

  return {
    tally,
    faults,
    fault,
    /** The app is put away now, to be opened again at `until`. */
    expect(wishes: Wishes, now: number, until: number): void {
      const alerts = alertsBetween(wishes, now - 3 * DAY, until + DAY);
      const before = debts;
      debts = new Map();
      allowed = new Map();
      for (const alert of alerts) {
        const id = alert.ids[0] ?? '';
        const key = keyOf(id, alert.reminder);
        const instant = new Date(alert.moment).getTime();
        const known = before.get(key);
        allowed.set(id, [...(allowed.get(id) ?? []), key]);
        if (instant <= now && !known && sent.has(id)) enteredLate.add(key);
        if (enteredLate.has(key)) continue;
        if (instant > now) debts.set(key, { ...alert, instant });
        else if (known?.moment === alert.moment) debts.set(key, { ...known, ...alert });
      }
    },
    observe(shown: readonly Delivery[], dropped: readonly Delivery[]): void {
      for (const delivery of shown) {
        const { id, title, subject } = delivery.notice;
        if (id === REFILL_ID) {
          noteRefill(delivery, 'missedAfterNotice');
          continue;
        }
        const spokenOf = subject ? 1 : Number.parseInt(title, 10);
        const keys = allowed.get(id) ?? [];
        if (keys.length !== spokenOf) fault('unwanted', `${id} "${title}"`);
        else if (keys.every((key) => delivered.has(key))) fault('duplicated', id);
        sent.add(id);
        keys.forEach((key) => delivered.add(key));
      }
      for (const delivery of dropped) {
        if (delivery.notice.id === REFILL_ID) noteRefill(delivery, 'lostToSystem');
        else lost.add(delivery.notice.id);
      }
    },
    /** A pass has ended well, so an earlier notice excuses nothing that is still ahead. */
    passEnded(firstUnarmed: LocalTime | null): void {
      if (notice?.moment === firstUnarmed) return;
      for (const debt of debts.values()) debt.excuse = excuseFor(debt);
      notice = null;
    },
    /** The app has been opened, and lists these reminders under Overdue. */
    lookAt(overdue: ReadonlySet<string>, now: number): void {
      for (const [key, debt] of debts) {
        const isLost = excuseFor(debt) === 'lostToSystem' && !wasDelivered(debt);
        if (!isLost || debt.wasLookedFor || new Date(debt.moment).getTime() > now) continue;
        debt.wasLookedFor = true;
        if (!overdue.has(debt.reminder.id)) fault('lostButNotShown', key);
      }
    },
    settle(now: number): void {
      for (const [key, debt] of debts) {
        if (asUtc(debt.moment) + SURELY_DUE > now) continue;
        debts.delete(key);
        const outcome = wasDelivered(debt) ? 'delivered' : excuseFor(debt);
        if (outcome) tally[outcome] += 1;
        else fault('missedSilently', key);
      }
    },
  };
}
