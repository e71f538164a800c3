import { PATH_SEPARATOR, type Group, type GroupKind } from '@/core/model';
import { sortByName } from '@/core/sortKey';
import { fragment, trusted, upsertRows } from '@/db/statements';
import type { Fragment, Reader, Writer } from '@/db/types';

export type GroupRow = Omit<Group, 'path'>;

export const GROUP_COLUMN = { category: 'categoryId', location: 'locationId' } as const;
const GROUP_TABLE = { category: 'categories', location: 'locations' } as const;

/** In natural order, with each location's children straight after it. */
export async function listGroups(sql: Reader, kind: GroupKind): Promise<Group[]> {
  const parentId = kind === 'location' ? 'parentId' : 'NULL';
  const rows = sortByName(
    await sql.all<GroupRow>(
      `SELECT id, name, color, icon, ${parentId} AS parentId FROM ${GROUP_TABLE[kind]}`,
    ),
    ({ name }) => name,
  );
  const families = new Map<string, Group[]>();
  for (const row of rows) {
    if (row.parentId === null) families.set(row.id, [{ ...row, path: row.name }]);
  }
  for (const row of rows) {
    const family = row.parentId === null ? undefined : families.get(row.parentId);
    family?.push({ ...row, path: `${family[0]?.name}${PATH_SEPARATOR}${row.name}` });
  }
  return [...families.values()].flat();
}

export function writeGroups(
  sql: Writer,
  kind: GroupKind,
  rows: readonly GroupRow[],
): Promise<void> {
  const columns = ['id', 'name', 'color', 'icon'] as const;
  return upsertRows(
    sql,
    GROUP_TABLE[kind],
    kind === 'location' ? [...columns, 'parentId'] : columns,
    rows,
  );
}

export async function deleteGroupRow(sql: Writer, kind: GroupKind, id: string): Promise<void> {
  await sql.run(`DELETE FROM ${GROUP_TABLE[kind]} WHERE id = ?`, [id]);
}

/** Items, aliased `i`, that name this very group. */
export function directlyIn(kind: GroupKind, id: string): Fragment {
  return fragment`i.${trusted(GROUP_COLUMN[kind])} = ${id}`;
}
