import { timeFormats, type TimeFormats } from '@/core/reminders/formats';
import { MINUTE } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import { REFILL_ID, roomIn, TEST_ID } from '@/core/reminders/notice';
import { refillLead, refillTime, type Armed } from '@/core/reminders/planner';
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
  firstUnarmed: LocalTime | null;
  /** A call was refused; the next pass tries it again. */
  failed: boolean;
}

const NOTHING: WantedNotices = { notices: [], firstUnarmed: null };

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
  // Read after the listing, so that whatever has left the list has also come due.
  const now = clock.now();

  const { armed, access, wanted } = await db.read(async (sql) => {
    const held = new Map(pending.map((notice) => [notice.id, notice]));
    const armed: Armed = { now, held, records: await readArmedRecords(sql) };
    const access = (await hasPremium(sql, now)) ? permission : ('needsPremium' as const);
    const room = roomIn(notifier.capacity);
    const wanted =
      access === 'granted' ? await readWantedNotices(sql, armed, room, formats) : NOTHING;
    return { armed, access, wanted };
  });

  // A full disk must not keep notifications from being armed; the next pass catches up.
  await db
    .write((sql) => watchAlerts(sql, clock.now(), access === 'granted'))
    .catch(() => undefined);

  const arming = beginArming(context, armed, rearm);
  const kept = new Set([REFILL_ID, ...wanted.notices.map(({ id }) => id)]);
  const unwanted = pending.filter(({ id }) => !kept.has(id));
  const missing = wanted.notices.filter(arming.needsArming);
  if (missing.length > 0) {
    const exposed = earliest([wanted.firstUnarmed, ...missing.map(({ moment }) => moment)]);
    await guard(arming, exposed, now, formats);
  }
  await arming.announce(missing);
  for (const { id } of unwanted) await arming.disarm(id);
  const refused: LocalTime[] = [];
  for (const notice of missing) {
    if (arming.needsArming(notice) && !(await arming.arm(notice))) refused.push(notice.moment);
  }
  const firstUnarmed = earliest([wanted.firstUnarmed, ...refused]);
  await armRefill(arming, firstUnarmed, armed, formats);
  await arming.settle();

  const lastArmed = wanted.notices.at(-1)?.moment ?? null;
  return { access, lastArmed, firstUnarmed, failed: arming.hasFailed() };
}
