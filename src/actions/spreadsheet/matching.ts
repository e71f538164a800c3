import type { Item } from '@/core/model';
import { partsOfLength } from '@/core/parts';
import type { Advance, ColumnField } from '@/core/spreadsheet/model';
import type { Reader } from '@/db/types';
import { readItems, seqsWhere } from '@/repositories/items';
import { EVERY_ITEM } from '@/repositories/totals';

export const ITEMS_PER_STEP = 250;

export interface Imported {
  fields: readonly ColumnField[];
  propertyIds: readonly string[];
}

function contentOf(item: Item, { fields, propertyIds }: Imported): string {
  // The app itself moves the end of a contract that renews.
  const isCompared = (field: ColumnField): boolean =>
    field !== 'contractEnd' || item.renewalMonths === null;
  return JSON.stringify([
    fields.map((field) => isCompared(field) && item[field]),
    propertyIds.map((id) => item.properties[id]),
  ]);
}

/** A row that was copied in the spreadsheet shares its id, which then tells nothing. */
function byUniqueId(rows: readonly Item[]): Map<string, Item> {
  const byId = new Map<string, Item>();
  const shared = new Set(['']);
  for (const row of rows) {
    if (byId.has(row.id)) shared.add(row.id);
    byId.set(row.id, row);
  }
  for (const id of shared) byId.delete(id);
  return byId;
}

/**
 * The rows that are not yet items, by their id or else by every imported field. An item stands for
 * one row only, so that equal rows stay separate things.
 */
export async function withoutKnown(
  sql: Reader,
  rows: readonly Item[],
  imported: Imported,
  advance: Advance,
): Promise<Item[]> {
  const byId = byUniqueId(rows);
  const knownIds = new Set<string>();
  const unmatched = new Map<string, number>();
  for (const seqs of partsOfLength(await seqsWhere(sql, EVERY_ITEM), ITEMS_PER_STEP)) {
    for (const item of await readItems(sql, seqs)) {
      if (byId.has(item.id)) {
        knownIds.add(item.id);
      } else {
        const content = contentOf(item, imported);
        unmatched.set(content, (unmatched.get(content) ?? 0) + 1);
      }
    }
    await advance(seqs.length);
  }

  const fresh: Item[] = [];
  for (const part of partsOfLength(rows, ITEMS_PER_STEP)) {
    for (const row of part.filter(({ id }) => !knownIds.has(id))) {
      const content = unmatched.size > 0 ? contentOf(row, imported) : '';
      const twins = unmatched.get(content) ?? 0;
      if (twins > 0) unmatched.set(content, twins - 1);
      else fresh.push(row.id === '' || byId.has(row.id) ? row : { ...row, id: '' });
    }
    await advance(0);
  }
  return fresh;
}
