import { RECORDS_KEPT, type Armed } from '@/core/reminders/armed';
import { REFILL_ID, roomIn, type ArmedRecord, type Notice } from '@/core/reminders/notice';
import { deleteArmedRecords, writeArmedRecords } from '@/repositories/reminders/armed';

import type { AppContext } from '../context';

/** An alarm this close may go off while it is being replaced, and so come twice. */
const IMMINENT = 5000;

const recordOf = ({ id, subject, moment, at }: Notice): ArmedRecord => ({
  notificationId: id,
  reminderId: subject?.reminderId ?? null,
  moment,
  armedFor: at,
});

const isSame = (a: Notice, b: Notice): boolean =>
  a.at === b.at &&
  a.title === b.title &&
  a.body === b.body &&
  a.subject?.reminderId === b.subject?.reminderId &&
  a.subject?.occurrence === b.subject?.occurrence &&
  a.subject?.snoozedUntil === b.subject?.snoozedUntil;

/** Whether two notices under different ids could both give the same occurrence. */
const mayOverlap = (a: Notice, b: Notice): boolean =>
  Boolean(a.repeats ?? b.repeats) && a.subject?.reminderId === b.subject?.reminderId;

/** The calls of one pass to the system. A refused call is noted and stops nothing. */
export interface Arming {
  /** What the system holds after the calls so far. */
  held: ReadonlyMap<string, Notice>;
  hasFailed: () => boolean;
  needsArming: (notice: Notice) => boolean;
  /** Records what repeating triggers have delivered, before any of them is changed. */
  recordDelivered: (records: ArmedRecord[]) => Promise<void>;
  /** Records notices before they are armed, so that none is delivered unrecorded after a crash. */
  announce: (notices: readonly Notice[]) => Promise<void>;
  arm: (notice: Notice) => Promise<boolean>;
  disarm: (id: string) => Promise<void>;
  /** Brings the records into step with what the system holds. */
  settle: () => Promise<void>;
}

export function beginArming(
  { db, clock, notifier }: AppContext,
  armed: Armed,
  distrustHeld: boolean,
): Arming {
  const held = new Map(armed.held);
  const records = new Map(armed.records);
  const undelivered = new Set(held.keys());
  /** Those whose refused call keeps what overlaps with them as it is. */
  const unsettled: Notice[] = [];
  let hasFailed = false;

  async function attempt(call: Promise<void>): Promise<boolean> {
    const succeeded = await call.then(
      () => true,
      () => false,
    );
    hasFailed ||= !succeeded;
    return succeeded;
  }

  async function store(changed: ArmedRecord[], removed: string[]): Promise<void> {
    if (changed.length + removed.length === 0) return;
    // Without records an alert might come twice after a journey, which beats its not coming.
    await attempt(
      db.write(async (sql) => {
        await deleteArmedRecords(sql, removed);
        await writeArmedRecords(sql, changed);
        changed.forEach((record) => records.set(record.notificationId, record));
      }),
    );
  }

  /** Until it is armed, its trigger's old time is the only sign that it is still owed. */
  const isJumpedRepeat = (notice: Notice): boolean =>
    notice.at <= armed.now &&
    !held.has(notice.id) &&
    [...held.values()].some((other) => mayOverlap(notice, other));

  const unrecorded = (notices: readonly Notice[]): ArmedRecord[] =>
    notices.map(recordOf).filter(({ notificationId, armedFor, moment }) => {
      const record = records.get(notificationId);
      return record?.armedFor !== armedFor || record.moment !== moment;
    });

  return {
    held,
    hasFailed: () => hasFailed,
    needsArming(notice) {
      const waiting = held.get(notice.id);
      if (!waiting || !isSame(waiting, notice)) return true;
      const isDoubtful = distrustHeld && waiting === armed.held.get(notice.id);
      return isDoubtful && waiting.at > clock.now() + IMMINENT;
    },
    recordDelivered: (delivered) => store(delivered, []),
    announce(notices) {
      notices.forEach(({ id }) => undelivered.add(id));
      // Until the call is made, either the old alarm or the new one may be the one that goes off.
      const earliest = notices
        .filter((notice) => !isJumpedRepeat(notice))
        .map((notice) => ({
          ...notice,
          at: Math.min(notice.at, held.get(notice.id)?.at ?? Infinity),
        }));
      return store(unrecorded(earliest), []);
    },
    async arm(notice) {
      // A refused cancel leaves less room than was planned with.
      const alerts = held.size - Number(held.has(REFILL_ID));
      const fits =
        notice.id === REFILL_ID || held.has(notice.id) || alerts < roomIn(notifier.capacity);
      const mustWait = unsettled.some((other) => mayOverlap(notice, other));
      const isArmed = fits && !mustWait && (await attempt(notifier.schedule(notice)));
      if (isArmed) held.set(notice.id, notice);
      else if (isJumpedRepeat(notice)) unsettled.push(notice);
      return isArmed;
    },
    async disarm(id) {
      const notice = held.get(id);
      if (await attempt(notifier.cancel(id))) held.delete(id);
      else if (notice) unsettled.push(notice);
    },
    settle() {
      const isObsolete = ({ notificationId: id, armedFor }: ArmedRecord): boolean =>
        !held.has(id) &&
        (undelivered.has(id) || armedFor > armed.now || armedFor < armed.now - RECORDS_KEPT);
      const removed = [...records.values()].filter(isObsolete).map((each) => each.notificationId);
      return store(unrecorded([...held.values()]), removed);
    },
  };
}
