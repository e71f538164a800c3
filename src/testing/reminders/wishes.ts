import { DEADLINE_FIELDS, DEADLINE_KINDS, type Day } from '@/core/model';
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
  alertTime: string;
  isPremium: boolean;
  isNotified: boolean;
}

/** A deadline's row is asked only whether the owner has finished or snoozed it. */
async function readDeadlines(sql: Reader, rows: readonly Reminder[]): Promise<Reminder[]> {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const deadlines: Reminder[] = [];
  for (const source of DEADLINE_KINDS) {
    const dates = await sql.all<{ itemId: string; day: Day }>(
      `SELECT id AS itemId, ${DEADLINE_FIELDS[source]} AS day FROM items WHERE day IS NOT NULL`,
    );
    for (const { itemId, day } of dates) {
      const [id, anchor] = [`${itemId}:${source}`, `${day}T23:59`];
      const row = byId.get(id);
      const { done = false, snoozedUntil = null } = row?.dueAt === anchor ? row : {};
      if (!done) deadlines.push(customReminder({ id, itemId, source, anchor, snoozedUntil }));
    }
  }
  return deadlines;
}

export function readWishes({ app, system }: TestPhone): Promise<Wishes> {
  return app.db.read(async (sql) => {
    const isPremium = await hasPremium(sql, app.clock.now());
    const rows = await selectReminders(sql, 'ORDER BY r.rowid');
    const listed = rows.filter(({ done }) => !done);
    const custom = listed.filter(({ source }) => source === 'custom');
    return {
      listed,
      open: [...custom, ...(await readDeadlines(sql, rows))],
      alertTime: (await readSettings(sql)).alertTime,
      isPremium,
      isNotified: isPremium && system.grant === 'granted',
    };
  });
}
