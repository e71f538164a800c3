import {
  DEADLINE_FIELDS,
  DEADLINE_KINDS,
  type Day,
  type DeadlineKind,
  type Item,
} from '@/core/model';
import { leadDaysOf } from '@/core/reminders/deadlineAlerts';
import type { Reminder } from '@/core/reminders/model';
import type { Reader } from '@/db/types';
import { hasPremium } from '@/repositories/entitlement';
import { selectReminders } from '@/repositories/reminders/rows';
import { readSettings } from '@/repositories/settings';

import { customReminder } from './scheduleCases';
import type { TestPhone } from './testPhone';

/** What the owner has asked for, as the app was left. */
export interface Wishes {
  /** The open rows of the tab, which are what the owner can act on. */
  listed: Reminder[];
  /** Open custom reminders, and the deadlines that the items' own dates call for. */
  open: Reminder[];
  /** The reminders set before a contract's end, open or not. */
  beforeContracts: Reminder[];
  alertTime: string;
  leadsOf: (deadline: Reminder) => readonly number[];
  isPremium: boolean;
  isNotified: boolean;
}

type DatedItem = Pick<Item, 'id' | 'renewalMonths' | 'noticeAmount' | 'noticeUnit'> & { day: Day };

/** The row is asked only what the item cannot say: what the owner did, and when it was entered. */
function deadlineOf(item: DatedItem, source: DeadlineKind, row: Reminder | undefined): Reminder {
  const { day, renewalMonths, noticeAmount, noticeUnit } = item;
  const anchor = `${day}T23:59`;
  const end = customReminder({ id: `${item.id}:${source}`, itemId: item.id, source, anchor });
  const isContract = source === 'contract';
  const noticePeriod =
    isContract && noticeAmount ? { amount: noticeAmount, unit: noticeUnit } : null;
  if (isContract && renewalMonths) {
    const term = { end: day, doneThrough: null };
    const known = row?.term?.end === day ? row : { ...end, term };
    return { ...known, dueAt: known.anchor, every: renewalMonths, noticePeriod };
  }
  const wasTooLateToCancel = row?.dueAt === anchor;
  const { done = false, snoozedUntil = null } = row?.anchor === anchor ? row : {};
  return { ...end, done, snoozedUntil, noticePeriod: wasTooLateToCancel ? null : noticePeriod };
}

async function readDeadlines(sql: Reader, rows: readonly Reminder[]): Promise<Reminder[]> {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const deadlines: Reminder[] = [];
  for (const kind of DEADLINE_KINDS) {
    const items = await sql.all<DatedItem>(
      `SELECT id, renewalMonths, noticeAmount, noticeUnit, ${DEADLINE_FIELDS[kind]} AS day
       FROM items WHERE day IS NOT NULL`,
    );
    deadlines.push(...items.map((item) => deadlineOf(item, kind, byId.get(`${item.id}:${kind}`))));
  }
  return deadlines.filter(({ done }) => !done);
}

export function readWishes({ app, system }: TestPhone): Promise<Wishes> {
  return app.db.read(async (sql) => {
    const isPremium = await hasPremium(sql, app.clock.now());
    const rows = await selectReminders(sql, 'ORDER BY r.rowid');
    const listed = rows.filter(({ done }) => !done);
    const custom = listed.filter(({ source }) => source === 'custom');
    const settings = await readSettings(sql);
    return {
      listed,
      open: [...custom, ...(await readDeadlines(sql, rows))],
      beforeContracts: rows.filter(({ lead }) => lead?.kind === 'contract'),
      alertTime: settings.alertTime,
      leadsOf: (deadline) => leadDaysOf(deadline, settings),
      isPremium,
      isNotified: isPremium && system.grant === 'granted',
    };
  });
}
