import { barcodeSpellings } from '@/core/barcode';
import type { ItemSummary } from '@/core/model';
import { JSON_LIST } from '@/db/statements';
import type { Reader } from '@/db/types';

import { readSummaries } from './summaries';

const MOST_SHOWN = 50;

/** The newest items with this parsed code, also where it was typed in groups as it is printed. */
export async function itemsWithBarcode(sql: Reader, code: string): Promise<ItemSummary[]> {
  const rows = await sql.all<{ seq: number }>(
    `SELECT seq FROM items INDEXED BY items_by_barcode
     WHERE barcode IS NOT NULL AND replace(replace(barcode, ' ', ''), '-', '') IN ${JSON_LIST}
     ORDER BY seq DESC LIMIT ${MOST_SHOWN}`,
    [JSON.stringify(barcodeSpellings(code))],
  );
  return readSummaries(
    sql,
    rows.map(({ seq }) => seq),
  );
}
