import type { Instant } from '@/core/model';
import { upsertRows } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

export interface DriveState {
  weekly: boolean;
  uploadedAt: Instant | null;
  /** The last upload, or the last time that one was found to be needless. */
  settledAt: Instant | null;
  failedAt: Instant | null;
  /** Worded for the owner. */
  failure: string | null;
}

export const UNUSED_DRIVE: DriveState = {
  weekly: false,
  uploadedAt: null,
  settledAt: null,
  failedAt: null,
  failure: null,
};

const COLUMNS = Object.keys(UNUSED_DRIVE) as (keyof DriveState)[];

export async function readDriveState(sql: Reader): Promise<DriveState> {
  const row = await sql.first<Omit<DriveState, 'weekly'> & { weekly: number }>(
    `SELECT ${COLUMNS.join()} FROM drive_state`,
  );
  return row ? { ...row, weekly: row.weekly === 1 } : UNUSED_DRIVE;
}

export async function writeDriveState(sql: Writer, changes: Partial<DriveState>): Promise<void> {
  const state = { ...(await readDriveState(sql)), ...changes };
  await upsertRows(
    sql,
    'drive_state',
    ['id', ...COLUMNS],
    [{ ...state, id: 1, weekly: Number(state.weekly) }],
  );
}

/** Null unless the weekly backup is on and there is something to back up. */
export async function readWeeklyState(sql: Reader): Promise<DriveState | null> {
  const state = await readDriveState(sql);
  if (!state.weekly) return null;
  const anything = await sql.first(
    `SELECT 1 FROM items UNION ALL SELECT 1 FROM reminders WHERE source = 'custom' LIMIT 1`,
  );
  return anything ? state : null;
}
