import { partsByWeight } from '@/core/parts';
import { YES } from '@/core/properties';
import { loadLexicon } from '@/core/search/lexicon/loading';
import { charactersIn, patchFor, type TextChange } from '@/core/search/patches';
import { blockOf, FIELDS, type Field } from '@/core/search/postings';
import { fragment, JSON_LIST, listOf } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';
import { yieldToScreen } from '@/services/pacing';

import { seqsWhere } from '../items';
import { rulesVersion } from '../keys';
import { countItems } from '../totals';
import { applyPatch } from './termRows';

/** What a value `v` of a property `p` is found by. A yes goes by its property's name. */
export const PROPERTY_TEXT = `iif(p.type = 'boolean', iif(v.value = '${YES}', p.name, NULL), v.value)`;

/** What each field holds for the item `i`, with the tables of `ITEM_WITH_GROUPS`. */
const FIELD_TEXT: Record<Field, string> = {
  name: 'i.name',
  codes: `concat_ws(char(10), i.brand, i.barcode, i.lentTo,
    (SELECT group_concat(${PROPERTY_TEXT}, char(10))
     FROM property_values v CROSS JOIN property_defs p ON p.id = v.propertyId
     WHERE v.itemSeq = i.seq))`,
  place: 'concat_ws(char(10), c.name, parent.name, l.name)',
  notes: "coalesce(i.notes, '')",
};
const ITEM_WITH_GROUPS = `items i
  LEFT JOIN categories c ON c.id = i.categoryId
  LEFT JOIN locations l ON l.id = i.locationId
  LEFT JOIN locations parent ON parent.id = l.parentId`;

// Bounds the memory that a large import takes.
const ITEMS_PER_BATCH = 512;
// A common term is written once for each patch, so small ones would multiply the work.
const CHARACTERS_PER_PATCH = 500_000;

/** Groups of items that each lie in one block. */
export function batchesOf(seqs: readonly number[]): number[][] {
  const batches = new Map<number, number[]>();
  for (const seq of seqs) {
    const key = Math.floor(seq / ITEMS_PER_BATCH);
    const batch = batches.get(key) ?? [];
    batches.set(key, batch);
    batch.push(seq);
  }
  return [...batches.values()];
}

/** Items whose field changes alike come as one, as all in a renamed location do. */
async function readChanges(
  sql: Reader,
  seqs: readonly number[],
  texts: readonly (readonly [Field, string])[],
): Promise<TextChange[]> {
  const selects = texts.map(
    ([field, text]) =>
      `SELECT '${field}' AS field, coalesce(t.${field}, '') AS before, ${text} AS after,
         json_group_array(i.seq) AS seqs
       FROM ${ITEM_WITH_GROUPS} LEFT JOIN search_texts t ON t.seq = i.seq
       WHERE i.seq IN ${JSON_LIST} AND before <> after GROUP BY before, after`,
  );
  const wanted = JSON.stringify(seqs);
  const rows = await sql.all<Omit<TextChange, 'seqs'> & { seqs: string }>(
    selects.join(' UNION ALL '),
    selects.map(() => wanted),
  );
  return rows.map((row) => ({ ...row, seqs: JSON.parse(row.seqs) as number[] }));
}

/** Moves the items' terms from their stored texts to `texts`, and has `store` note that. */
async function changeTerms(
  sql: Writer,
  seqs: readonly number[],
  texts: readonly (readonly [Field, string])[],
  store: string,
): Promise<void> {
  await loadLexicon();
  let done = 0;
  for (const batch of batchesOf(seqs)) {
    const parts = partsByWeight(
      await readChanges(sql, batch, texts),
      charactersIn,
      CHARACTERS_PER_PATCH,
    );
    for (const [index, part] of parts.entries()) {
      if (done + index > 0) await yieldToScreen();
      await applyPatch(sql, blockOf(batch[0] ?? 0), await patchFor(part, yieldToScreen));
      sql.tellProgress((done + (batch.length * (index + 1)) / parts.length) / seqs.length);
    }
    await sql.run(store, [JSON.stringify(batch)]);
    done += batch.length;
  }
}

/** Makes the index agree with these items as they now are. Name `fields` if no others changed. */
export async function indexItems(
  sql: Writer,
  seqs: readonly number[],
  fields: readonly Field[] = FIELDS,
): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO search_state (id, version) VALUES (1, ?)', [rulesVersion()]);
  await changeTerms(
    sql,
    seqs,
    fields.map((field) => [field, FIELD_TEXT[field]]),
    `INSERT INTO search_texts (seq, ${FIELDS.join()})
     SELECT i.seq, ${FIELDS.map((field) => (fields.includes(field) ? FIELD_TEXT[field] : "''")).join()}
     FROM ${ITEM_WITH_GROUPS} WHERE i.seq IN ${JSON_LIST}
     ON CONFLICT DO UPDATE SET ${fields.map((field) => `${field} = excluded.${field}`).join()}`,
  );
}

/** Takes items out of the index, before their rows are deleted. */
export async function unindexItems(sql: Writer, seqs: readonly number[]): Promise<void> {
  if (2 * seqs.length <= (await countItems(sql))) {
    const blanks = FIELDS.map((field) => [field, "''"] as const);
    return changeTerms(sql, seqs, blanks, `DELETE FROM search_texts WHERE seq IN ${JSON_LIST}`);
  }
  // Where most go, indexing the rest anew is less work.
  await emptyIndexTables(sql);
  await indexItems(sql, await seqsWhere(sql, fragment`i.seq NOT IN ${listOf(seqs)}`));
}

/** All that an item is found by, as the owner wrote it. */
export async function readIndexedText(sql: Reader, seq: number): Promise<string> {
  const row = await sql.first<{ text: string }>(
    `SELECT concat_ws(' ', ${FIELDS.join()}) AS text FROM search_texts WHERE seq = ?`,
    [seq],
  );
  return row?.text ?? '';
}

async function emptyIndexTables(sql: Writer): Promise<void> {
  for (const table of ['search_terms', 'search_texts', 'search_words']) {
    await sql.run(`DELETE FROM ${table}`);
  }
}

/** Empties the index at once, before every item is replaced or indexed anew. */
export async function clearIndex(sql: Writer): Promise<void> {
  await emptyIndexTables(sql);
  await sql.run('DELETE FROM search_state');
}
