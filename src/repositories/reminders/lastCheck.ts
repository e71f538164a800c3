import type { LocalTime } from '@/core/reminders/model';
import type { Reader, Writer } from '@/db/types';

/** Null until notifications have been on; `checkedAt` is null while they are off again. */
export function readLastCheck(sql: Reader): Promise<{ checkedAt: LocalTime | null } | null> {
  return sql.first('SELECT checkedAt FROM alert_watch');
}

export async function writeLastCheck(sql: Writer, checkedAt: LocalTime | null): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO alert_watch (id, checkedAt) VALUES (1, ?)', [checkedAt]);
}
