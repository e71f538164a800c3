import type { Reader } from '@/db/types';

export async function hasAnythingToLose(sql: Reader): Promise<boolean> {
  return (
    (await sql.first('SELECT 1 FROM items UNION ALL SELECT 1 FROM reminders LIMIT 1')) !== null
  );
}
