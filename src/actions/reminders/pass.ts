import { withLatestOccurrences, type Armed } from '@/core/reminders/armed';
import { timeFormats, type TimeFormats } from '@/core/reminders/formats';
import { MINUTE } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import { REFILL_ID, roomIn, TEST_ID, type Notice } from '@/core/reminders/notice';
import { refillLead, refillTime } from '@/core/reminders/refill';
import { comingAfter } from '@/core/reminders/repeating';
import { hasPremium } from '@/repositories/entitlement';
import { readArmedRecords } from '@/repositories/reminders/armed';
import type { Permission } from '@/services/notifier/types';

import type { AppContext } from '../context';
import { beginArming, type Arming } from './arming';
import { readWantedNotices, refillNotice, type WantedNotices } from './notices';
import { watchAlerts } from './unseen';

export interface NotificationStatus {
  /** `unknown` after a pass that could not find out. */
  access: Permission | 'needsPremium' | 'unknown';
  lastArmed: LocalTime | null;
  /** A repeating trigger is armed, so notifications go on after `lastArmed`. */
  isEndless: boolean;
  firstUnarmed: LocalTime | null;
  /** The first alert that would remind again and has no place. */
  firstUnarmedAgain: LocalTime | null;
  /** A repeating trigger that may be dead could not be armed anew, since it may only be late. */
  isInDoubt: boolean;
  /** A call was refused; the next pass tries it again. */
  failed: boolean;
}

const NOTHING: WantedNotices = { notices: [], firstUnarmed: null, firstUnarmedAgain: null };

function earliest(times: readonly (LocalTime | null)[]): LocalTime | null {
  return times.filter((time) => time !== null).sort()[0] ?? null;
}

/** Should the app be ended in mid-pass, this notice is what tells the owner. */
async function guard(
  arming: Arming,
  exposed: LocalTime | null,
  now: number,
  formats: TimeFormats,
): Promise<void> {
  if (exposed === null) return;
  const notice = refillNotice(exposed, refillLead(exposed, now) ?? now + MINUTE, formats);
  if (arming.needsArming(notice)) await arming.arm(notice);
}

async function armRefill(
  arming: Arming,
  firstUnarmed: LocalTime | null,
  armed: Armed,
  formats: TimeFormats,
): Promise<void> {
  const at = firstUnarmed === null ? null : refillTime(firstUnarmed, armed);
  if (firstUnarmed === null || at === null) {
    if (arming.held.has(REFILL_ID)) await arming.disarm(REFILL_ID);
    return;
  }
  const notice = refillNotice(firstUnarmed, at, formats);
  if (arming.needsArming(notice)) await arming.arm(notice);
}

/** Makes the system hold what should be armed. With `rearm`, what it lists is not believed. */
export async function runPass(context: AppContext, rearm: boolean): Promise<NotificationStatus> {
  const { db, clock, locale, notifier } = context;
  const formats = timeFormats(locale);
  const permission = await notifier.permission();
  const pending = (await notifier.pending()).filter(({ id }) => id !== TEST_ID);
  const hasTriggers = pending.some(({ repeats }) => repeats);
  // Without these an alert might come twice after a journey, which beats none being armed.
  const shown = hasTriggers ? await notifier.shown().catch(() => []) : [];
  // Read after the listing, so that whatever has left the list has also come due.
  const now = clock.now();

  const { listed, delivered, access, wanted } = await db.read(async (sql) => {
    const held = new Map(pending.map((notice) => [notice.id, notice]));
    const listed: Armed = { now, held, records: await readArmedRecords(sql) };
    const { armed, delivered } = withLatestOccurrences(listed, shown, notifier.lateness);
    const access = (await hasPremium(sql, now)) ? permission : ('needsPremium' as const);
    const room = roomIn(notifier.capacity);
    const wanted =
      access === 'granted' ? await readWantedNotices(sql, armed, room, formats) : NOTHING;
    return { listed, delivered, access, wanted };
  });

  // A full disk must not keep notifications from being armed; the next pass catches up.
  await db
    .write((sql) => watchAlerts(sql, clock.now(), access === 'granted'))
    .catch(() => undefined);

  const arming = beginArming(context, listed, rearm);
  const nextMoment = (notice: Notice): LocalTime =>
    ((notice.at <= now && comingAfter(notice, now)) || notice).moment;
  const kept = new Set([REFILL_ID, ...wanted.notices.map(({ id }) => id)]);
  const unwanted = pending.filter(({ id }) => !kept.has(id));
  const missing = wanted.notices.filter(arming.needsArming);
  const doubtful = wanted.notices.filter(
    (notice) => rearm && notice.repeats && !arming.needsArming(notice),
  );
  const firstLeftOut = earliest([wanted.firstUnarmed, ...doubtful.map(nextMoment)]);
  if (missing.length > 0) {
    const exposed = earliest([firstLeftOut, ...missing.map(nextMoment)]);
    await guard(arming, exposed, now, formats);
  }
  await arming.recordDelivered(delivered);
  await arming.announce(missing);
  for (const { id } of unwanted) await arming.disarm(id);
  const refused: Notice[] = [];
  for (const notice of missing) {
    if (arming.needsArming(notice) && !(await arming.arm(notice))) refused.push(notice);
  }
  const firstUnarmed = earliest([firstLeftOut, ...refused.map(nextMoment)]);
  await armRefill(arming, firstUnarmed, listed, formats);
  await arming.settle();

  return {
    access,
    lastArmed: wanted.notices.at(-1)?.moment ?? null,
    isEndless: wanted.notices.some(({ repeats }) => repeats),
    firstUnarmed,
    firstUnarmedAgain: wanted.firstUnarmedAgain,
    isInDoubt: doubtful.length > 0,
    failed: arming.hasFailed(),
  };
}
