import { fragment, JSON_LIST, listOf } from '@/db/statements';
import type { Reader } from '@/db/types';

import { seqsWhere } from './items';

export async function filePathsOf(sql: Reader, seqs: readonly number[]): Promise<string[]> {
  const wanted = JSON.stringify(seqs);
  const rows = await sql.all<{ filePath: string; thumbPath: string | null }>(
    `SELECT filePath, thumbPath FROM photos WHERE itemSeq IN ${JSON_LIST}
     UNION SELECT filePath, NULL FROM attachments WHERE itemSeq IN ${JSON_LIST}`,
    [wanted, wanted],
  );
  return rows.flatMap(({ filePath, thumbPath }) => (thumbPath ? [filePath, thumbPath] : filePath));
}

/** The files of these items that no other item shares. */
export async function filePathsOnlyOf(sql: Reader, seqs: readonly number[]): Promise<string[]> {
  const others = await seqsWhere(sql, fragment`i.seq NOT IN ${listOf(seqs)}`);
  const shared = new Set(await filePathsOf(sql, others));
  return (await filePathsOf(sql, seqs)).filter((path) => !shared.has(path));
}

/** Those of the paths that no row names. */
export async function unnamedPaths(sql: Reader, paths: readonly string[]): Promise<string[]> {
  const asked = JSON.stringify(paths);
  const rows = await sql.all<{ value: string }>(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT path FROM set_aside_files
     EXCEPT SELECT value FROM drafts, json_each(paths)
     EXCEPT SELECT filePath FROM photos WHERE filePath IN ${JSON_LIST}
     EXCEPT SELECT thumbPath FROM photos WHERE thumbPath IN ${JSON_LIST}
     EXCEPT SELECT filePath FROM attachments WHERE filePath IN ${JSON_LIST}`,
    [asked, asked, asked, asked],
  );
  return rows.map(({ value }) => value);
}
