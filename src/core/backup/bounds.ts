import { BACKUP_LIMITS } from './format';

/**
 * Whether a record and every list in it are small enough. Asked before its schema is, which would
 * first collect a complaint about each of a million entries.
 */
export function isWithinBounds(record: unknown): boolean {
  const waiting = [record];
  let total = 0;
  while (waiting.length > 0) {
    const value = waiting.pop();
    if (typeof value !== 'object' || value === null) continue;
    const entries: unknown[] = Array.isArray(value) ? value : Object.values(value);
    total += entries.length;
    if (entries.length > BACKUP_LIMITS.listLength || total > BACKUP_LIMITS.recordValues) {
      return false;
    }
    waiting.push(...entries);
  }
  return true;
}

/** Asked when a record is saved, so that it can never stand in the way of a backup. */
export function fitsBackup(record: unknown): boolean {
  return isWithinBounds(record) && JSON.stringify(record).length <= BACKUP_LIMITS.recordLength;
}
