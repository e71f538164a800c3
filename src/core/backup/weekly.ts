import type { Instant } from '../model';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** `settledAt` is when Drive last had the current data. */
export function isWeeklyDue(settledAt: Instant | null, now: number): boolean {
  // Either way round, so that a clock that was once far ahead cannot stop the backups.
  return settledAt === null || Math.abs(now - Date.parse(settledAt)) >= WEEK_MS;
}
