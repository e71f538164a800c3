import { mapFields, type ItemFields } from '@/core/itemFields';
import type { Catalog, GroupKind, Item } from '@/core/model';
import { minorDigits } from '@/core/money';
import { parsePropertyValue } from '@/core/properties';
import type { NamedReminder } from '@/core/reminders/model';
import type { Reader } from '@/db/types';
import { readCatalog } from '@/repositories/catalog';
import { readItems, reclaimSeqs, writeItems } from '@/repositories/items';
import { readItemsToFollow } from '@/repositories/reminders/datedItems';
import { writeReminders } from '@/repositories/reminders/rows';
import { readSettings } from '@/repositories/settings';

import type { AppContext } from '../context';
import { followItemChanges } from '../derived';

/** All that goes with deleted items, held in memory while the delete can be undone. */
export interface UndoCopy {
  seqs: readonly number[];
  items: Item[];
  reminders: NamedReminder[];
  currency: string;
}

export async function readUndoCopy(sql: Reader, seqs: readonly number[]): Promise<UndoCopy> {
  return {
    seqs,
    items: await readItems(sql, seqs),
    reminders: (await readItemsToFollow(sql, seqs)).reminders,
    currency: (await readSettings(sql)).currency,
  };
}

const STORED_MARKS = { decimalMark: '.', groupMark: ',' };

/** The catalog or the currency may have changed while the item was away. */
function caughtUp(item: Item, catalog: Catalog, moreDigits: number): Item {
  const existing = (kind: GroupKind): string | null =>
    catalog[kind].find(({ id }) => id === item[`${kind}Id`])?.id ?? null;
  const fields = mapFields(({ type }, name) => {
    const value = item[name];
    return type === 'amount' && value ? Math.round(Number(value) * 10 ** moreDigits) : value;
  }) as ItemFields;
  const values = catalog.properties.flatMap((property) => {
    const parsed = parsePropertyValue(property, item.properties[property.id] ?? '', STORED_MARKS);
    return parsed.ok ? [[property.id, parsed.value] as const] : [];
  });
  return {
    ...item,
    ...fields,
    categoryId: existing('category'),
    locationId: existing('location'),
    properties: Object.fromEntries(values),
  };
}

/** The free limit does not apply: these were the owner's already. */
export function bringBack(context: AppContext, kept: UndoCopy): Promise<void> {
  return context.db.write(async (sql) => {
    const catalog = await readCatalog(sql);
    const moreDigits = minorDigits((await readSettings(sql)).currency) - minorDigits(kept.currency);
    const items = kept.items.map((item) => caughtUp(item, catalog, moreDigits));
    await reclaimSeqs(sql, items, kept.seqs);
    const seqs = await writeItems(sql, items, context.newId);
    await writeReminders(sql, kept.reminders);
    await followItemChanges(context, sql, seqs);
  });
}
