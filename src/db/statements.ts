import type { Bindable, Fragment, Writer } from './types';

/** Builds a fragment. Values become parameters, so users' text stays text; fragments nest. */
export function fragment(
  parts: TemplateStringsArray,
  ...values: (Bindable | Fragment)[]
): Fragment {
  let sql = parts[0] ?? '';
  const params: Bindable[] = [];
  values.forEach((value, index) => {
    const isFragment = typeof value === 'object' && value !== null;
    sql += (isFragment ? value.sql : '?') + (parts[index + 1] ?? '');
    params.push(...(isFragment ? value.params : [value]));
  });
  return { sql, params };
}

/** SQL written by us, such as a column name. Never for anything typed. */
export function trusted(sql: string): Fragment {
  return { sql, params: [] };
}

export function joinFragments(fragments: readonly Fragment[], separator: string): Fragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(separator),
    params: fragments.flatMap(({ params }) => params),
  };
}

/** Follows `IN`, with a JSON array as its one parameter, so a list may have any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export function listOf(values: readonly Bindable[]): Fragment {
  return { sql: JSON_LIST, params: [JSON.stringify(values)] };
}

// Each call crosses to another thread, so rows travel in bulk.
const ROWS_PER_STATEMENT = 500;

export async function insertRows<Column extends string>(
  sql: Writer,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column, Bindable>[],
  onConflict = '',
): Promise<void> {
  const marks = `(${columns.map(() => '?').join(',')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT INTO ${table} (${columns.join(',')})
       VALUES ${batch.map(() => marks).join(',')} ${onConflict}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** Inserts rows, or updates those whose `id` exists. */
export function upsertRows<Column extends string>(
  sql: Writer,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column, Bindable>[],
): Promise<void> {
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return insertRows(sql, table, columns, rows, `ON CONFLICT (id) DO UPDATE SET ${updates.join()}`);
}
