import type { Writer } from '@/db/types';

export const isIndexTable = (table: string): boolean => table.startsWith('search_');

/** No release had version 0, so the index is rebuilt before it is next used. */
export async function markIndexStale(sql: Writer): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO search_state (id, version) VALUES (1, 0)');
}
