import { YES } from '@/core/properties';
import { blockOf, FIELDS, type Field, type FieldText } from '@/core/search/postings';
import { INDEX_VERSION } from '@/core/search/terms';
import { JSON_LIST } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

import { addTexts, removeTexts } from './termRows';

type ItemTexts = Record<Field, string> & { seq: number };

/** What a value `v` of a property `p` is found by. A yes goes by its property's name. */
export const PROPERTY_TEXT = `iif(p.type = 'boolean', iif(v.value = '${YES}', p.name, NULL), v.value)`;

const TEXT_COLUMNS = `seq, ${FIELDS.join()}`;
// Bounds the memory that a large import takes.
const ITEMS_PER_BATCH = 1024;

/** Groups of items that each lie in one block. */
function batchesOf(seqs: readonly number[]): number[][] {
  const batches = new Map<number, number[]>();
  for (const seq of seqs) {
    const key = Math.floor(seq / ITEMS_PER_BATCH);
    const batch = batches.get(key) ?? [];
    batches.set(key, batch);
    batch.push(seq);
  }
  return [...batches.values()];
}

/** The texts of `items` that `others` do not have for the same item and field. */
function textsOnlyIn(items: readonly ItemTexts[], others: readonly ItemTexts[]): FieldText[] {
  const othersBySeq = new Map(others.map((item) => [item.seq, item]));
  return items.flatMap(({ seq, ...texts }) =>
    FIELDS.filter((field) => texts[field] && texts[field] !== othersBySeq.get(seq)?.[field]).map(
      (field) => ({ seq, field, text: texts[field] }),
    ),
  );
}

function takeTexts(sql: Writer, seqs: readonly number[]): Promise<ItemTexts[]> {
  return sql.all(`DELETE FROM search_texts WHERE seq IN ${JSON_LIST} RETURNING ${TEXT_COLUMNS}`, [
    JSON.stringify(seqs),
  ]);
}

function copyTexts(sql: Writer, seqs: readonly number[]): Promise<ItemTexts[]> {
  return sql.all(
    `INSERT INTO search_texts (${TEXT_COLUMNS})
     SELECT i.seq, i.name,
       concat_ws(char(10), i.brand, i.barcode,
         (SELECT group_concat(${PROPERTY_TEXT}, char(10))
          FROM property_values v CROSS JOIN property_defs p ON p.id = v.propertyId
          WHERE v.itemSeq = i.seq)),
       concat_ws(char(10), c.name, parent.name, l.name),
       coalesce(i.notes, '')
     FROM items i
     LEFT JOIN categories c ON c.id = i.categoryId
     LEFT JOIN locations l ON l.id = i.locationId
     LEFT JOIN locations parent ON parent.id = l.parentId
     WHERE i.seq IN ${JSON_LIST}
     RETURNING ${TEXT_COLUMNS}`,
    [JSON.stringify(seqs)],
  );
}

/** Makes the index agree with these items as they now are. Unchanged fields cost nothing. */
export async function indexItems(sql: Writer, seqs: readonly number[]): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO search_state (id, version) VALUES (1, ?)', [INDEX_VERSION]);
  for (const batch of batchesOf(seqs)) {
    const block = blockOf(batch[0] ?? 0);
    const before = await takeTexts(sql, batch);
    const after = await copyTexts(sql, batch);
    await removeTexts(sql, block, textsOnlyIn(before, after));
    await addTexts(sql, block, textsOnlyIn(after, before));
  }
}

/** Takes items out of the index, before their rows are deleted. */
export async function unindexItems(sql: Writer, seqs: readonly number[]): Promise<void> {
  for (const batch of batchesOf(seqs)) {
    await removeTexts(sql, blockOf(batch[0] ?? 0), textsOnlyIn(await takeTexts(sql, batch), []));
  }
}

/** All that an item is found by, as the owner wrote it. */
export async function readIndexedText(sql: Reader, seq: number): Promise<string> {
  const row = await sql.first<{ text: string }>(
    `SELECT concat_ws(' ', ${FIELDS.join()}) AS text FROM search_texts WHERE seq = ?`,
    [seq],
  );
  return row?.text ?? '';
}

/** Empties the index at once, before every item is replaced or indexed anew. */
export async function clearIndex(sql: Writer): Promise<void> {
  for (const table of ['search_terms', 'search_texts', 'search_words', 'search_state']) {
    await sql.run(`DELETE FROM ${table}`);
  }
}
