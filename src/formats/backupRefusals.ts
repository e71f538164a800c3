import { isWithinBounds } from '@/core/backup/bounds';
import {
  BACKUP_LIMITS,
  COUNT_LIMITS,
  COUNTED,
  STREAMED_KINDS,
  type Counts,
  type RecordKind,
} from '@/core/backup/format';
import { Refusal } from '@/core/refusal';
import { backupCopy } from '@/i18n/backup';
import { recordName } from '@/i18n/backupRecords';

const { refusals } = backupCopy;

export const damaged = (cause: string): Refusal => new Refusal(refusals.damaged(cause));

export function requireAtMost(what: string, n: number, limit: number): void {
  if (n > limit) throw new Refusal(refusals.tooMany(what, n, limit));
}

export function requireCountsFit(counts: Counts): void {
  for (const key of COUNTED) requireAtMost(backupCopy.counted[key], counts[key], COUNT_LIMITS[key]);
}

function requireSize(what: string, bytes: number, limit: number): void {
  if (bytes > limit) throw new Refusal(refusals.tooLarge(what, bytes, limit));
}

export function requireFileFits(bytes: number): void {
  requireSize(refusals.oneFile, bytes, BACKUP_LIMITS.fileBytes);
}

export function requireTotalFits(bytes: number): void {
  requireSize(refusals.whole, bytes, BACKUP_LIMITS.totalBytes);
}

export function requireManifestFits(bytes: number): void {
  requireSize(refusals.manifest, bytes, BACKUP_LIMITS.jsonBytes);
}

/** `kindBytes` counts this part and those of its kind before it. */
export function requirePartFits(recordKind: RecordKind, bytes: number, kindBytes: number): void {
  requireSize(refusals.partOf(recordKind), bytes, BACKUP_LIMITS.jsonBytes);
  if (STREAMED_KINDS.includes(recordKind)) return;
  requireSize(refusals.listOf(recordKind), kindBytes, BACKUP_LIMITS.heldBytes);
}

export function requireRecordFits(recordKind: RecordKind, record: unknown): void {
  if (!isWithinBounds(record)) throw new Refusal(refusals.overfull(recordName(recordKind, record)));
}
