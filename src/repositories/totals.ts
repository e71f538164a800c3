import type { Totals } from '@/core/model';
import { trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { countGone, OWNED } from './owned';

/**
 * The total of the items aliased `i`: (current value ?? purchase price ?? 0) × quantity.
 * The `valueMinor` column holds the first two, and `total()` passes over items with neither.
 */
export const TOTAL_MINOR = 'total(i.valueMinor * i.quantity)';

/** Those that are no longer owned too. */
export const EVERY_ITEM = trusted('1');

export async function readTotals(sql: Reader, where: Fragment = OWNED): Promise<Totals> {
  // SQLite does not see by itself that this narrow index holds all that is needed.
  const isUnfiltered = where.sql === OWNED.sql || where.sql === EVERY_ITEM.sql;
  const source = isUnfiltered ? 'items i INDEXED BY items_by_value' : 'items i';
  const totals = await sql.first<Totals>(
    `SELECT count(*) AS count, ${TOTAL_MINOR} AS totalMinor FROM ${source} WHERE ${where.sql}`,
    where.params,
  );
  return totals ?? { count: 0, totalMinor: 0 };
}

export async function countWhere(sql: Reader, where: Fragment): Promise<number> {
  if (where.sql === OWNED.sql) return (await countItems(sql)) - (await countGone(sql));
  // Without a WHERE, SQLite counts pages and not rows.
  const filter = where.sql === EVERY_ITEM.sql ? '' : `WHERE ${where.sql}`;
  const row = await sql.first<{ count: number }>(
    `SELECT count(*) AS count FROM items i ${filter}`,
    where.params,
  );
  return row?.count ?? 0;
}

/** As the free limit counts them. */
export const countItems = (sql: Reader): Promise<number> => countWhere(sql, EVERY_ITEM);
