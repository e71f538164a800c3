import { JSON_LIST } from '@/db/statements';
import type { Reader } from '@/db/types';

export async function filePathsOf(sql: Reader, seqs: readonly number[]): Promise<string[]> {
  const wanted = JSON.stringify(seqs);
  const rows = await sql.all<{ filePath: string; thumbPath: string | null }>(
    `SELECT filePath, thumbPath FROM photos WHERE itemSeq IN ${JSON_LIST}
     UNION SELECT filePath, NULL FROM attachments WHERE itemSeq IN ${JSON_LIST}`,
    [wanted, wanted],
  );
  return rows.flatMap(({ filePath, thumbPath }) => (thumbPath ? [filePath, thumbPath] : filePath));
}
