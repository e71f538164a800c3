import type { ArmedRecord } from '@/core/reminders/notice';
import { insertRows, JSON_LIST } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

const COLUMNS = ['notificationId', 'reminderId', 'moment', 'armedFor'] as const;

export async function readArmedRecords(sql: Reader): Promise<Map<string, ArmedRecord>> {
  const rows = await sql.all<ArmedRecord>(`SELECT ${COLUMNS.join()} FROM armed_alerts`);
  return new Map(rows.map((row) => [row.notificationId, row]));
}

export function writeArmedRecords(sql: Writer, records: readonly ArmedRecord[]): Promise<void> {
  return insertRows(
    sql,
    'armed_alerts',
    COLUMNS,
    records,
    'ON CONFLICT DO UPDATE SET moment = excluded.moment, armedFor = excluded.armedFor',
  );
}

export async function deleteArmedRecords(sql: Writer, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql.run(`DELETE FROM armed_alerts WHERE notificationId IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}

/** Lets alerts that have been delivered be sent again. */
export async function forgetDelivered(
  sql: Writer,
  ids: readonly string[],
  now: number,
): Promise<void> {
  if (ids.length === 0) return;
  await sql.run(`DELETE FROM armed_alerts WHERE notificationId IN ${JSON_LIST} AND armedFor <= ?`, [
    JSON.stringify(ids),
    now,
  ]);
}

/** The next notification that is set for a custom reminder. */
export function readNextArmed(
  sql: Reader,
  reminderId: string,
  now: number,
): Promise<ArmedRecord | null> {
  return sql.first(
    `SELECT ${COLUMNS.join()} FROM armed_alerts WHERE reminderId = ? AND armedFor > ?
     ORDER BY armedFor LIMIT 1`,
    [reminderId, now],
  );
}
