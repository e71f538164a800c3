import { Stopped, type StepProgress } from '@/core/backup/progress';
import { isWeeklyDue } from '@/core/backup/weekly';
import type { Reader } from '@/db/types';
import { describeError } from '@/i18n/problems';
import { readWeeklyState } from '@/repositories/backup/driveState';
import { hasPremium } from '@/repositories/entitlement';
import { readSettings } from '@/repositories/settings';

import type { AppContext } from '../context';
import { backUpToDrive } from './drive';
import { announceWeeklyRun, weeklyRunOf } from './weeklyRun';

async function isDue(sql: Reader, now: number): Promise<boolean> {
  const state = await readWeeklyState(sql);
  if (!state || !isWeeklyDue(state.settledAt, now)) return false;
  return (await readSettings(sql)).driveConnected && hasPremium(sql, now);
}

async function runInSight(context: AppContext): Promise<void> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const onProgress = (progress: StepProgress): void =>
    announceWeeklyRun(context, { progress, stop });
  const stopListening = context.network.onChange((connection) => {
    if (connection === 'metered') stop();
  });
  try {
    onProgress({ step: 'reading', share: 0 });
    await backUpToDrive(context, { signal: controller.signal, onProgress }, true);
  } finally {
    stopListening();
    announceWeeklyRun(context, null);
  }
}

/**
 * Makes the weekly Drive backup if one is due and the connection is not metered. Never throws: it
 * gives the failure's words.
 */
export async function runDueBackup(context: AppContext): Promise<string | null> {
  const { db, clock, network } = context;
  try {
    const due = await db.read((sql) => isDue(sql, clock.now()), { background: true });
    // The background task and a launch may both ask.
    if (due && !(await network.isMetered()) && !weeklyRunOf(context)) await runInSight(context);
    return null;
  } catch (error) {
    return error instanceof Stopped ? null : describeError(error);
  }
}
