import type { Reader, Writer } from '@/db/types';

/** The latest first. */
export async function listRecentSearches(sql: Reader): Promise<string[]> {
  const rows = await sql.all<{ text: string }>(
    'SELECT text FROM recent_searches ORDER BY position',
  );
  return rows.map(({ text }) => text);
}

export async function writeRecentSearches(sql: Writer, texts: readonly string[]): Promise<void> {
  await sql.run('DELETE FROM recent_searches');
  await sql.run(
    'INSERT INTO recent_searches (position, text) SELECT key, value FROM json_each(?)',
    [JSON.stringify(texts)],
  );
}
