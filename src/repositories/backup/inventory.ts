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
