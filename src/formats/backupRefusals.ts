import { BACKUP_LIMITS, COUNT_LIMITS, COUNTED, type Counts } from '@/core/backup/format';
import { Refusal } from '@/core/refusal';
import { backupCopy } from '@/i18n/backup';

const { refusals } = backupCopy;

export const damaged = (cause: string): Refusal => new Refusal(refusals.damaged(cause));

export function requireAtMost(what: string, n: number, limit: number): void {
  if (n > limit) throw new Refusal(refusals.tooMany(what, n, limit));
}

export function requireCountsFit(counts: Counts): void {
  for (const key of COUNTED) requireAtMost(backupCopy.counted[key], counts[key], COUNT_LIMITS[key]);
}

export function requireEntryFits(path: string, bytes: number): void {
  const limit = BACKUP_LIMITS.entryBytes;
  if (bytes > limit) throw new Refusal(refusals.tooLarge(path, bytes, limit));
}

export function requireTotalFits(bytes: number): void {
  const limit = BACKUP_LIMITS.totalBytes;
  if (bytes > limit) throw new Refusal(refusals.tooLarge(refusals.whole, bytes, limit));
}
