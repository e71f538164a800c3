import type { ItemQuery, SavedView } from '@/core/query/query';
import { insertRows } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

export async function listViews(sql: Reader): Promise<SavedView[]> {
  const rows = await sql.all<{ id: string; name: string; filterJson: string }>(
    'SELECT id, name, filterJson FROM saved_views ORDER BY sortOrder',
  );
  return rows.map(({ filterJson, ...view }) => ({
    ...view,
    query: JSON.parse(filterJson) as ItemQuery,
  }));
}

/** Makes these the only views, in this order. */
export async function writeViews(sql: Writer, views: readonly SavedView[]): Promise<void> {
  await sql.run('DELETE FROM saved_views');
  await insertRows(
    sql,
    'saved_views',
    ['id', 'name', 'filterJson', 'sortOrder'],
    views.map((view, sortOrder) => ({
      ...view,
      sortOrder,
      filterJson: JSON.stringify(view.query),
    })),
  );
}

export async function rewriteViews(
  sql: Writer,
  rewrite: (query: ItemQuery) => ItemQuery,
): Promise<void> {
  const views = await listViews(sql);
  await writeViews(
    sql,
    views.map((view) => ({ ...view, query: rewrite(view.query) })),
  );
}
