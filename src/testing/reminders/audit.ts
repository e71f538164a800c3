import { DAY, HOUR } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';
import { REFILL_ID } from '@/core/reminders/notice';

import type { Delivery } from './expoDouble';
import { alertsBetween, asUtc, type OwedAlert } from './owed';
import { createTimekeeper } from './timekeeper';
import type { Wishes } from './wishes';

export const EMPTY_TALLY = {
  delivered: 0,
  missedAfterNotice: 0,
  lostToSystem: 0,
  missedSilently: 0,
  mistimed: 0,
  duplicated: 0,
  unwanted: 0,
  lostButNotShown: 0,
  placesUnused: 0,
  misuses: 0,
};
export type Tally = typeof EMPTY_TALLY;

/** Of all alerts that were owed. */
export function unarmedShare({ delivered, missedAfterNotice, lostToSystem }: Tally): number {
  return missedAfterNotice / (delivered + missedAfterNotice + lostToSystem);
}

type Excuse = 'missedAfterNotice' | 'lostToSystem';
type Debt = OwedAlert & { instant: number; excuse?: Excuse; wasLookedFor?: boolean };

/** By then a clock time has passed in every zone, and the latest alarm has gone off. */
const SURELY_DUE = 16 * HOUR;

/** A shared notification tells only of the deadlines that were there when it came. */
const keyOf = (id: string, { id: reminderId, source, dueAt }: Reminder): string =>
  `${id} ${reminderId} ${source === 'custom' ? '' : dueAt}`;

/** `places` is how many alerts the phone should hold, and `lateness` how late it may be with one. */
export function createAuditor({ places, lateness }: { places: number; lateness: number }) {
  const timekeeper = createTimekeeper(lateness);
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
      timekeeper.expect(alerts, now);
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
        else if (!timekeeper.isOnTime(id, delivery.at)) fault('mistimed', id);
        sent.add(id);
        keys.forEach((key) => delivered.add(key));
      }
      for (const delivery of dropped) {
        if (delivery.notice.id === REFILL_ID) noteRefill(delivery, 'lostToSystem');
        else lost.add(delivery.notice.id);
      }
    },
    /** A pass has ended well, so an earlier notice excuses nothing that is still ahead. */
    passEnded(firstUnarmed: LocalTime | null, alarms: number, now: number): void {
      timekeeper.passEnded(now);
      if (firstUnarmed && alarms < places) fault('placesUnused', `${alarms} of ${places} armed`);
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
