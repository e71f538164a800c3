import type { Draft } from '@/core/drafts';
import { upsertRows } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

type DraftRow = Omit<Draft, 'paths' | 'fields'> & { paths: string; fields: string };

const COLUMNS = ['id', 'form', 'recordId', 'name', 'paths', 'fields'] as const;

/** Newest first. An orphan's item or reminder has been deleted. */
export async function listDrafts(sql: Reader): Promise<{ draft: Draft; isOrphan: boolean }[]> {
  const rows = await sql.all<DraftRow & { isOrphan: number }>(
    `SELECT ${COLUMNS.join()}, recordId IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM items WHERE id = recordId UNION ALL SELECT 1 FROM reminders WHERE id = recordId
     ) AS isOrphan
     FROM drafts ORDER BY rowid DESC`,
  );
  return rows.map(({ isOrphan, paths, fields, ...row }) => ({
    draft: {
      ...row,
      paths: JSON.parse(paths) as string[],
      fields: JSON.parse(fields) as Draft['fields'],
    },
    isOrphan: isOrphan === 1,
  }));
}

export function writeDraft(sql: Writer, { paths, fields, ...draft }: Draft): Promise<void> {
  return upsertRows(sql, 'drafts', COLUMNS, [
    { ...draft, paths: JSON.stringify(paths), fields: JSON.stringify(fields) },
  ]);
}

/** Gives the files that it named. */
export async function deleteDraft(sql: Writer, id: string): Promise<string[]> {
  const row = await sql.first<{ paths: string }>(
    'DELETE FROM drafts WHERE id = ? RETURNING paths',
    [id],
  );
  return row ? (JSON.parse(row.paths) as string[]) : [];
}
