import type { NotificationStatus } from '@/actions/reminders/pass';
import { DAY, HOUR } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';
import { REFILL_ID, type Notice } from '@/core/reminders/notice';

import type { Delivery } from './alarms';
import { asUtc } from './calendar';
import { createClockChanges, type Slip } from './clockChanges';
import { alertsBetween, type OwedAlert } from './owed';
import { createTimekeeper } from './timekeeper';
import type { Wishes } from './wishes';

export const EMPTY_TALLY = {
  delivered: 0,
  missedAfterNotice: 0,
  lostToSystem: 0,
  againWithoutPlace: 0,
  shiftedByClock: 0,
  extraByClock: 0,
  missedSilently: 0,
  mistimed: 0,
  duplicated: 0,
  unwanted: 0,
  lostButNotShown: 0,
  misread: 0,
  placesUnused: 0,
  misuses: 0,
};
export type Tally = typeof EMPTY_TALLY;

/** Of all alerts that were owed. */
export function unarmedShare({ delivered, missedAfterNotice, lostToSystem }: Tally): number {
  return missedAfterNotice / (delivered + missedAfterNotice + lostToSystem);
}

type Excuse = 'missedAfterNotice' | 'lostToSystem' | 'againWithoutPlace';
type Debt = OwedAlert & { instant: number; excuse?: Excuse };

/** By then a clock time has passed in every zone, and the latest alarm has gone off. */
const SURELY_DUE = 16 * HOUR;
/** No place may stay empty while an alert within this has none. */
const LEAST_REACH = 700 * DAY;
/** Zones this far apart show nearly the same time of day, on different dates. */
const ACROSS_THE_DATE_LINE = 21 * HOUR;

/** A shared notification tells only of the deadlines that were there when it came. */
const keyOf = (id: string, { id: reminderId, source, dueAt }: Reminder): string =>
  `${id} ${reminderId} ${source === 'custom' ? '' : dueAt}`;

/** The alert that a delivery is. A repeating trigger gives another on each of its days. */
function alertOf({ notice, meantFor }: Delivery): Pick<Notice, 'id' | 'moment'> {
  if (!notice.repeats) return notice;
  const moment = meantFor.slice(0, 10) + notice.moment.slice(10);
  return { id: `${notice.subject?.reminderId}@${moment}`, moment };
}

/** `places` is how many alerts the phone should hold, and `lateness` how late it may be with one. */
export function createAuditor({ places, lateness }: { places: number; lateness: number }) {
  const timekeeper = createTimekeeper(lateness);
  const clockChanges = createClockChanges();
  const tally = { ...EMPTY_TALLY };
  const faults: string[] = [];
  const delivered = new Set<string>();
  const lost = new Set<string>();
  const lookedFor = new Set<string>();
  /** The notice that each alert first came as. */
  const sent = new Map<string, Notice>();
  /** Entered when their day's notification had come. A later journey west does not revive them. */
  const enteredLate = new Set<string>();
  let debts = new Map<string, Debt>();
  let allowed = new Map<string, string[]>();
  /** The refill notice that has come due since the last pass that dealt with it. */
  let notice: { moment: LocalTime; at: number; excuse: Excuse } | null = null;

  /** From when on the tab has said that nothing is set to remind again. */
  let firstUnarmedAgain: LocalTime | null = null;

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

  function noteAlert(delivery: Delivery): void {
    const { notice: armed, at } = delivery;
    const { id, moment } = alertOf(delivery);
    const first = sent.get(id) ?? armed;
    function slipped(slip: Slip, otherwise: keyof Tally, trigger = armed): void {
      if (trigger.repeats && clockChanges.excuses(slip, trigger, moment, at)) tally[slip] += 1;
      else fault(otherwise, `${id} "${armed.title}"`);
    }
    const spokenOf = armed.subject ? 1 : Number.parseInt(armed.title, 10);
    const keys = allowed.get(id) ?? [];
    const isOnTime = (): boolean =>
      armed.repeats ? timekeeper.isOnTheClock(moment, at) : timekeeper.isOnTime(id, at);
    if (keys.length !== spokenOf) slipped('extraByClock', 'unwanted');
    else if (keys.every((key) => delivered.has(key))) {
      slipped('extraByClock', 'duplicated', armed.repeats ? armed : first);
    } else if (!isOnTime()) slipped('shiftedByClock', 'mistimed');
    sent.set(id, first);
    keys.forEach((key) => delivered.add(key));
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
        const hasNoPlace = id.endsWith('+again') && alert.moment >= (firstUnarmedAgain ?? 'never');
        const excuse = hasNoPlace ? 'againWithoutPlace' : undefined;
        if (instant > now) debts.set(key, { ...alert, instant, excuse });
        else if (known?.moment === alert.moment) debts.set(key, { ...known, ...alert });
      }
    },
    observe(shown: readonly Delivery[], dropped: readonly Delivery[]): void {
      for (const delivery of shown) {
        if (delivery.notice.id === REFILL_ID) noteRefill(delivery, 'missedAfterNotice');
        else noteAlert(delivery);
      }
      for (const delivery of dropped) {
        if (delivery.notice.id === REFILL_ID) noteRefill(delivery, 'lostToSystem');
        else lost.add(alertOf(delivery).id);
      }
    },
    journey: clockChanges.journey,
    /** A button was pressed on a delivery, and the app took it for this notice. */
    checkReading(delivery: Delivery, taken: Notice): void {
      const { id, moment } = alertOf(delivery);
      const { moment: first, at } = delivery.notice;
      const mayBeEarlier = Math.abs(new Date(first).getTime() - at) >= ACROSS_THE_DATE_LINE;
      const isRight = mayBeEarlier ? taken.moment <= moment : taken.moment === moment;
      if (!isRight) fault('misread', `${id} as ${taken.moment}`);
    },
    /** A pass has ended well, so an earlier notice excuses nothing that is still ahead. */
    passEnded(status: NotificationStatus, alarms: number, now: number): void {
      const { firstUnarmed, isInDoubt } = status;
      ({ firstUnarmedAgain } = status);
      clockChanges.passEnded(now);
      timekeeper.passEnded(now);
      const gap = firstUnarmedAgain ?? (isInDoubt ? null : firstUnarmed);
      if (gap && asUtc(gap) < now + LEAST_REACH && alarms < places) {
        fault('placesUnused', `${alarms} of ${places} armed`);
      }
      if (notice?.moment === firstUnarmed) return;
      for (const debt of debts.values()) debt.excuse = excuseFor(debt);
      notice = null;
    },
    /** The app has been opened, and lists these reminders under Overdue. */
    lookAt(overdue: ReadonlySet<string>, now: number): void {
      for (const [key, debt] of debts) {
        const isLost = excuseFor(debt) === 'lostToSystem' && !wasDelivered(debt);
        if (!isLost || lookedFor.has(key) || new Date(debt.moment).getTime() > now) continue;
        lookedFor.add(key);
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
