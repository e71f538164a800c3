import type { PropertyDef } from '@/core/model';
import { sortByName } from '@/core/sortKey';
import { insertRows, upsertRows } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

import { propertyKeys } from './keys';
import { GONE_SEQS } from './owned';

export const PROPERTY_VALUE_COLUMNS = [
  'itemSeq',
  'propertyId',
  'value',
  'textKey',
  'orderKey',
] as const;

export interface HeldValue {
  value: string;
  count: number;
}

export async function listProperties(sql: Reader): Promise<PropertyDef[]> {
  const rows = await sql.all<Omit<PropertyDef, 'choices'> & { choices: string }>(
    'SELECT id, name, type, choices FROM property_defs',
  );
  return sortByName(rows, ({ name }) => name).map((row) => ({
    ...row,
    choices: JSON.parse(row.choices) as string[],
  }));
}

export function writeProperties(sql: Writer, properties: readonly PropertyDef[]): Promise<void> {
  return upsertRows(
    sql,
    'property_defs',
    ['id', 'name', 'type', 'choices'],
    properties.map((property) => ({ ...property, choices: JSON.stringify(property.choices) })),
  );
}

export async function deletePropertyRow(sql: Writer, id: string): Promise<void> {
  await sql.run('DELETE FROM property_defs WHERE id = ?', [id]);
}

/** The distinct values that items hold, with how many hold each. */
export function listHeldValues(sql: Reader, propertyId: string): Promise<HeldValue[]> {
  return sql.all<HeldValue>(
    `SELECT value, count(*) AS count FROM property_values WHERE propertyId = ?
     GROUP BY value ORDER BY min(orderKey)`,
    [propertyId],
  );
}

export async function countHolders(
  sql: Reader,
  { withGone = false } = {},
): Promise<Record<string, number>> {
  const rows = await sql.all<{ propertyId: string; count: number }>(
    `SELECT propertyId, count(*) AS count FROM property_values
     ${withGone ? '' : `WHERE itemSeq NOT IN ${GONE_SEQS}`} GROUP BY propertyId`,
  );
  return Object.fromEntries(rows.map(({ propertyId, count }) => [propertyId, count]));
}

export async function listHolders(sql: Reader, propertyId: string): Promise<number[]> {
  const rows = await sql.all<{ itemSeq: number }>(
    'SELECT itemSeq FROM property_values WHERE propertyId = ?',
    [propertyId],
  );
  return rows.map(({ itemSeq }) => itemSeq);
}

/**
 * Gives the values of property `sourceId` to `target`, which may be itself, as `replacements`
 * rewrites them. Values that it does not name are dropped. An item keeps a value that it already
 * has for a different target.
 */
export async function moveValues(
  sql: Writer,
  sourceId: string,
  target: PropertyDef,
  replacements: ReadonlyMap<string, string>,
): Promise<void> {
  const held = await sql.all<{ itemSeq: number; value: string }>(
    'DELETE FROM property_values WHERE propertyId = ? RETURNING itemSeq, value',
    [sourceId],
  );
  const rows = held.flatMap(({ itemSeq, value: old }) => {
    const value = replacements.get(old);
    if (value === undefined) return [];
    return [{ itemSeq, propertyId: target.id, value, ...propertyKeys(target.type, value) }];
  });
  await insertRows(sql, 'property_values', PROPERTY_VALUE_COLUMNS, rows, 'ON CONFLICT DO NOTHING');
}

/** How many items hold different values for the two properties. */
export async function countClashes(sql: Reader, a: string, b: string): Promise<number> {
  const row = await sql.first<{ count: number }>(
    `SELECT count(*) AS count FROM property_values a JOIN property_values b USING (itemSeq)
     WHERE a.propertyId = ? AND b.propertyId = ? AND a.value <> b.value`,
    [a, b],
  );
  return row?.count ?? 0;
}
