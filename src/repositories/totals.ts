import type { Totals } from '@/core/model';
import { trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

/**
 * The total of the items aliased `i`: (current value ?? purchase price ?? 0) × quantity.
 * The `valueMinor` column holds the first two, and `total()` passes over items with neither.
 */
export const TOTAL_MINOR = 'total(i.valueMinor * i.quantity)';

export const EVERY_ITEM = trusted('1');

export async function readTotals(sql: Reader, where: Fragment = EVERY_ITEM): Promise<Totals> {
  const totals = await sql.first<Totals>(
    `SELECT count(*) AS count, ${TOTAL_MINOR} AS totalMinor FROM items i WHERE ${where.sql}`,
    where.params,
  );
  return totals ?? { count: 0, totalMinor: 0 };
}

export async function countItems(sql: Reader): Promise<number> {
  return (await sql.first<{ count: number }>('SELECT count(*) AS count FROM items'))?.count ?? 0;
}
