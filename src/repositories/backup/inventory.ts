import type { Counts } from '@/core/backup/format';
import type { Reader, Writer } from '@/db/types';

/** The tables of what the owner made, each before those that it refers to. */
export const OWNER_TABLES = [
  'reminders',
  'saved_views',
  'photos',
  'attachments',
  'property_values',
  'items',
  'property_defs',
  'locations',
  'categories',
] as const;

export async function readCounts(sql: Reader): Promise<Counts> {
  const counts = await sql.first<Counts>(
    `SELECT (SELECT count(*) FROM items) AS items,
       (SELECT count(*) FROM photos) AS photos,
       (SELECT count(*) FROM attachments) AS attachments,
       (SELECT count(*) FROM categories) AS categories,
       (SELECT count(*) FROM locations) AS locations,
       (SELECT count(*) FROM property_defs) AS properties,
       (SELECT count(*) FROM saved_views) AS views,
       (SELECT count(*) FROM reminders WHERE source = 'custom') AS reminders`,
  );
  return counts as Counts;
}

export async function deleteOwnerRows(sql: Writer): Promise<void> {
  for (const table of OWNER_TABLES) await sql.run(`DELETE FROM ${table}`);
}

export const BATCH_ROWS = 500;
const BATCH_TEXT_BYTES = 480_000;

// The other fields are short, so the number of rows bounds them.
const NEXT_BATCH = `
  WITH sized AS (
    SELECT seq, coalesce(octet_length(notes), 0) + coalesce(octet_length(valueNote), 0) +
      (SELECT total(octet_length(value)) FROM property_values WHERE itemSeq = seq) AS bytes
    FROM items WHERE seq > ? ORDER BY seq LIMIT ${BATCH_ROWS})
  SELECT json_group_array(seq ORDER BY seq) AS seqs
  FROM (SELECT seq, sum(bytes) OVER (ORDER BY seq) - bytes AS earlier FROM sized)
  WHERE earlier < ${BATCH_TEXT_BYTES}`;

/** The keys of all items in their order, in batches whose text can be worked through between frames. */
export async function eachItemBatch(
  sql: Reader,
  take: (seqs: number[]) => Promise<void>,
): Promise<void> {
  let after: number | undefined = -1;
  while (after !== undefined) {
    const row: { seqs: string } | null = await sql.first(NEXT_BATCH, [after]);
    const seqs = JSON.parse(row?.seqs ?? '[]') as number[];
    if (seqs.length > 0) await take(seqs);
    after = seqs.at(-1);
  }
}
