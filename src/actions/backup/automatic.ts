import type { Reader } from '@/db/types';
import { describeError } from '@/i18n/problems';
import { readDriveState } from '@/repositories/backup/driveState';
import { readCounts } from '@/repositories/backup/inventory';
import { hasPremium } from '@/repositories/entitlement';
import { readSettings } from '@/repositories/settings';

import type { AppContext } from '../context';
import { backUpToDrive } from './drive';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

// The background task and a launch may both ask.
const running = new WeakSet<AppContext>();

async function isDue(sql: Reader, now: number): Promise<boolean> {
  const { weekly, settledAt } = await readDriveState(sql);
  // Either way round, so that a clock that was once far ahead cannot stop the backups.
  const isRecent = settledAt !== null && Math.abs(now - Date.parse(settledAt)) < WEEK_MS;
  if (!weekly || isRecent) return false;
  if (!(await readSettings(sql)).driveConnected || !(await hasPremium(sql, now))) return false;
  const { items, reminders } = await readCounts(sql);
  return items + reminders > 0;
}

/** Makes the weekly Drive backup if one is due. Never throws: it gives the failure's words. */
export async function runDueBackup(context: AppContext): Promise<string | null> {
  if (running.has(context)) return null;
  running.add(context);
  try {
    const due = await context.db.read((sql) => isDue(sql, context.clock.now()), {
      background: true,
    });
    if (due) await backUpToDrive(context, {}, true);
    return null;
  } catch (error) {
    return describeError(error);
  } finally {
    running.delete(context);
  }
}
