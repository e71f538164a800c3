import { JSON_LIST } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

export async function listSetAside(sql: Reader): Promise<string[]> {
  const rows = await sql.all<{ path: string }>('SELECT path FROM set_aside_files');
  return rows.map(({ path }) => path);
}

export async function addSetAside(sql: Writer, paths: readonly string[]): Promise<void> {
  await sql.run('INSERT INTO set_aside_files SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);
}

export async function removeSetAside(sql: Writer, paths: readonly string[]): Promise<void> {
  await sql.run(`DELETE FROM set_aside_files WHERE path IN ${JSON_LIST}`, [JSON.stringify(paths)]);
}
