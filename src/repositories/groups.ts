import { arrangeGroups } from '@/core/locations';
import type { Group, GroupKind } from '@/core/model';
import { fragment, listOf, trusted, upsertRows } from '@/db/statements';
import type { Fragment, Reader, Writer } from '@/db/types';

import { OWNED } from './owned';

export type GroupRow = Omit<Group, 'path'>;

export const GROUP_COLUMN = { category: 'categoryId', location: 'locationId' } as const;
const GROUP_TABLE = { category: 'categories', location: 'locations' } as const;

/** In natural order, with each location's children straight after it. */
export async function listGroups(sql: Reader, kind: GroupKind): Promise<Group[]> {
  const parentId = kind === 'location' ? 'parentId' : 'NULL';
  return arrangeGroups(
    await sql.all<GroupRow>(
      `SELECT id, name, color, icon, ${parentId} AS parentId FROM ${GROUP_TABLE[kind]}`,
    ),
  );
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

/** Items, aliased `i`, that name one of these very groups. */
export function directlyIn(kind: GroupKind, ...ids: string[]): Fragment {
  return fragment`i.${trusted(GROUP_COLUMN[kind])} IN ${listOf(ids)}`;
}

/** The key under which counts hold the items that have no group, or no value. */
export const UNSET_OPTION = '';

/** How many of the items that meet `where` name each group. */
export async function countByGroup(
  sql: Reader,
  kind: GroupKind,
  where: Fragment = OWNED,
): Promise<Record<string, number>> {
  const column = `i.${GROUP_COLUMN[kind]}`;
  const rows = await sql.all<{ id: string | null; count: number }>(
    `SELECT ${column} AS id, count(*) AS count FROM items i WHERE ${where.sql} GROUP BY ${column}`,
    where.params,
  );
  return Object.fromEntries(rows.map(({ id, count }) => [id ?? UNSET_OPTION, count]));
}

export function countInPlaces(sql: Reader, ids: string[]): Promise<Record<string, number>> {
  return countByGroup(sql, 'location', fragment`${directlyIn('location', ...ids)} AND ${OWNED}`);
}
