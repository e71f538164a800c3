import { barcodeSpellings, parseBarcode } from '@/core/barcode';
import type { ItemSummary } from '@/core/model';
import type { Reader } from '@/db/types';

import { GONE_SEQS } from './owned';
import { readSummaries } from './summaries';

const MOST_SHOWN = 50;

// A code is often typed in groups, as it is printed.
const compact = (column: string): string => `upper(replace(replace(${column}, ' ', ''), '-', ''))`;

/** The newest owned items that have this code as their barcode, or in a text property. */
export async function itemsWithBarcode(sql: Reader, code: string): Promise<ItemSummary[]> {
  const product = parseBarcode(code);
  const rows = await sql.all<{ seq: number }>(
    `WITH wanted AS (SELECT ${compact('value')} FROM json_each(?))
     SELECT seq FROM (
       SELECT seq FROM items INDEXED BY items_by_barcode
       WHERE barcode IS NOT NULL AND ${compact('barcode')} IN wanted
       UNION
       SELECT v.itemSeq FROM property_defs p CROSS JOIN property_values v ON v.propertyId = p.id
       WHERE p.type = 'text' AND ${compact('v.value')} IN wanted)
     WHERE seq NOT IN ${GONE_SEQS} ORDER BY seq DESC LIMIT ${MOST_SHOWN}`,
    [JSON.stringify(product.ok ? [code, ...barcodeSpellings(product.code)] : [code])],
  );
  return readSummaries(
    sql,
    rows.map(({ seq }) => seq),
  );
}
