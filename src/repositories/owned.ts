import { trusted } from '@/db/statements';
import type { Reader } from '@/db/types';

/** The items, aliased `i`, that count. Every list, count and total starts from this. */
export const OWNED = trusted('i.goneReason IS NULL');

// The opposite, in the words of the small index that holds those items.
const GONE = 'FROM items WHERE goneReason IS NOT NULL';

/** The reminders that count. The others are kept, for when the mark is taken off. */
export const OF_OWNED_ITEM = `(itemId IS NULL OR itemId NOT IN (SELECT id ${GONE}))`;

export const GONE_SEQS = `(SELECT seq ${GONE})`;

export async function countGone(sql: Reader): Promise<number> {
  return (await sql.first<{ count: number }>(`SELECT count(*) AS count ${GONE}`))?.count ?? 0;
}

/** For each typed key: an answer without rows takes one trip to SQLite, and a count takes three. */
export async function hasGone(sql: Reader): Promise<boolean> {
  return (await sql.first(`SELECT 1 ${GONE} LIMIT 1`)) !== null;
}
