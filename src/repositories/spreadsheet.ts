import type { GroupKind } from '@/core/model';
import { isNarrowed } from '@/core/query/query';
import type { ReportSelection } from '@/core/reports/model';
import { JSON_LIST } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

import { seqsWhere } from './items';
import type { QueryScope } from './query/scope';
import { readSelectionSeqs } from './reports';
import { EVERY_ITEM } from './totals';

/** A table of all items is the way out of the app, so it holds those no longer owned too. */
export async function readSheetSeqs(
  sql: Reader,
  selection: ReportSelection,
  scope: QueryScope,
): Promise<number[]> {
  return 'query' in selection && !isNarrowed(selection.query)
    ? (await seqsWhere(sql, EVERY_ITEM)).sort((a, b) => a - b)
    : readSelectionSeqs(sql, selection, scope);
}

export async function countSheetItems(...asked: Parameters<typeof readSheetSeqs>): Promise<number> {
  return (await readSheetSeqs(...asked)).length;
}

const UNUSED_LOCATIONS = `DELETE FROM locations WHERE id IN ${JSON_LIST}
  AND id NOT IN (SELECT locationId FROM items WHERE locationId IS NOT NULL)
  AND id NOT IN (SELECT parentId FROM locations WHERE parentId IS NOT NULL)`;

/** Deletes those of these categories, locations and properties that nothing uses. */
export async function deleteUnused(
  sql: Writer,
  entries: Record<GroupKind | 'properties', readonly { id: string }[]>,
): Promise<void> {
  const idsOf = (kind: keyof typeof entries): string[] => [
    JSON.stringify(entries[kind].map(({ id }) => id)),
  ];
  await sql.run(
    `DELETE FROM categories WHERE id IN ${JSON_LIST}
     AND id NOT IN (SELECT categoryId FROM items WHERE categoryId IS NOT NULL)`,
    idsOf('category'),
  );
  // The inner ones, and then those that held them.
  await sql.run(UNUSED_LOCATIONS, idsOf('location'));
  await sql.run(UNUSED_LOCATIONS, idsOf('location'));
  await sql.run(
    `DELETE FROM property_defs WHERE id IN ${JSON_LIST}
     AND id NOT IN (SELECT propertyId FROM property_values)`,
    idsOf('properties'),
  );
}
