import { FIELD_NAMES, specOf } from '@/core/itemFields';
import type { Reader, Writer } from '@/db/types';

const AMOUNT_COLUMNS = FIELD_NAMES.filter((name) => specOf(name).type === 'amount');

/** How many amounts would be rounded if `digits` decimal places were dropped. */
export async function countRoundedAmounts(sql: Reader, digits: number): Promise<number> {
  const perColumn = AMOUNT_COLUMNS.map((column) => `total(${column} % ${10 ** digits} <> 0)`);
  const row = await sql.first<{ count: number }>(
    `SELECT ${perColumn.join('+')} AS count FROM items`,
  );
  return row?.count ?? 0;
}

export async function largestAmount(sql: Reader): Promise<number> {
  const perColumn = AMOUNT_COLUMNS.map((column) => `coalesce(max(${column}), 0)`);
  const row = await sql.first<{ largest: number }>(
    `SELECT max(${perColumn.join()}) AS largest FROM items`,
  );
  return row?.largest ?? 0;
}

/** Gives every amount `shift` more decimal places, or fewer. Halves round up. */
export async function shiftAmounts(sql: Writer, shift: number): Promise<void> {
  const factor = 10 ** Math.abs(shift);
  const updates = AMOUNT_COLUMNS.map((column) =>
    shift > 0
      ? `${column} = ${column} * ${factor}`
      : `${column} = (${column} + ${factor / 2}) / ${factor}`,
  );
  await sql.run(`UPDATE items SET ${updates.join()}`);
}
