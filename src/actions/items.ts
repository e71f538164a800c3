import { isStoredValue, itemRecord } from '@/core/backup/records';
import { instantAt } from '@/core/days';
import { LIMITS } from '@/core/limits';
import { loanOf, NO_LOAN } from '@/core/loan';
import type { GroupKind, Item, ItemFields, ItemInput } from '@/core/model';
import { PremiumNeeded, Refusal } from '@/core/refusal';
import type { Reader, Writer } from '@/db/types';
import { itemCopy } from '@/i18n/items';
import { hasPremium } from '@/repositories/entitlement';
import { filePathsOf } from '@/repositories/filePaths';
import { GROUP_COLUMN } from '@/repositories/groups';
import { readItem, seqsOf, setItemGroup, writeItems } from '@/repositories/items';
import { listProperties } from '@/repositories/properties';
import { indexItems } from '@/repositories/search/indexing';
import { countItems, EVERY_ITEM, readTotals } from '@/repositories/totals';

import type { AppContext } from './context';
import { followItemChanges } from './derived';
import { releaseFiles } from './files/release';
import { requireStorable } from './validation';

export async function requireExactTotal(sql: Reader): Promise<void> {
  const { totalMinor } = await readTotals(sql, EVERY_ITEM);
  if (totalMinor > LIMITS.totalMinor) throw new Refusal(itemCopy.totalTooLarge);
}

async function store(context: AppContext, sql: Writer, items: readonly Item[]): Promise<void> {
  if (items.some(({ photos }) => photos.length > LIMITS.photosPerItem)) {
    throw new Refusal(itemCopy.tooManyPhotos(LIMITS.photosPerItem));
  }
  const properties = await listProperties(sql);
  for (const item of items) {
    requireStorable(itemRecord, item);
    for (const { id, name, type } of properties) {
      const value = item.properties[id];
      if (value && !isStoredValue(type, value)) throw new Refusal(itemCopy.unstorable(name), id);
    }
  }
  const seqs = await writeItems(sql, items, context.newId);
  await requireExactTotal(sql);
  await followItemChanges(context, sql, seqs);
}

async function insert(
  context: AppContext,
  sql: Writer,
  inputs: readonly (ItemInput & Partial<Pick<Item, 'valueUpdatedAt'>>)[],
): Promise<string[]> {
  const count = (await countItems(sql)) + inputs.length;
  if (count > LIMITS.items) throw new Refusal(itemCopy.inventoryFull(LIMITS.items));
  if (count > LIMITS.freeItems && !(await hasPremium(sql, context.clock.now()))) {
    throw new PremiumNeeded(itemCopy.freeLimit(LIMITS.freeItems));
  }
  const now = instantAt(context.clock.now());
  const items = inputs.map((input) => ({
    valueUpdatedAt: input.currentValueMinor === null ? null : now,
    ...input,
    id: context.newId(),
    createdAt: now,
    updatedAt: now,
  }));
  await store(context, sql, items);
  return items.map(({ id }) => id);
}

async function requireItem(sql: Reader, id: string): Promise<Item> {
  const item = await readItem(sql, id);
  if (!item) throw new Refusal(itemCopy.gone.body);
  return item;
}

/** Adds all of the items or none, and gives their ids. */
export function addItems(context: AppContext, inputs: readonly ItemInput[]): Promise<string[]> {
  return context.db.write((sql) => insert(context, sql, inputs));
}

export async function addItem(context: AppContext, input: ItemInput): Promise<string> {
  const [id = ''] = await addItems(context, [input]);
  return id;
}

export function duplicateItem(context: AppContext, id: string): Promise<string> {
  return context.db.write(async (sql) => {
    const copy = { ...(await requireItem(sql, id)), ...NO_LOAN, goneReason: null, goneOn: null };
    const [copyId = ''] = await insert(context, sql, [copy]);
    return copyId;
  });
}

/** Changes some fields, and gives the item as it was. */
export function amendItem(
  context: AppContext,
  id: string,
  fields: Partial<ItemFields>,
): Promise<Item> {
  return context.db.write(async (sql) => {
    const before = await requireItem(sql, id);
    await store(context, sql, [
      { ...before, ...fields, updatedAt: instantAt(context.clock.now()) },
    ]);
    return before;
  });
}

/** Leaves the loan as it is, which may have ended while the editor was open. */
export async function editItem(context: AppContext, id: string, input: ItemInput): Promise<void> {
  const formerFiles = await context.db.write(async (sql) => {
    const before = await requireItem(sql, id);
    const paths = await filePathsOf(sql, await seqsOf(sql, [id]));
    const now = instantAt(context.clock.now());
    const sameValue =
      input.currentValueMinor === before.currentValueMinor &&
      input.valueSource === before.valueSource;
    const valuedAt = sameValue ? before.valueUpdatedAt : now;
    await store(context, sql, [
      {
        ...input,
        ...loanOf(before),
        id,
        createdAt: before.createdAt,
        updatedAt: now,
        valueUpdatedAt: input.currentValueMinor === null ? null : valuedAt,
      },
    ]);
    return paths;
  });
  await releaseFiles(context, formerFiles);
}

export async function regroup(
  context: AppContext,
  sql: Writer,
  seqs: readonly number[],
  kind: GroupKind,
  groupId: string | null,
): Promise<void> {
  await setItemGroup(sql, seqs, GROUP_COLUMN[kind], groupId, instantAt(context.clock.now()));
  await indexItems(sql, seqs, ['place']);
}

/** Sets or clears the category or location of many items at once. */
export function moveItems(
  context: AppContext,
  ids: readonly string[],
  kind: GroupKind,
  groupId: string | null,
): Promise<void> {
  return context.db.write(async (sql) =>
    regroup(context, sql, await seqsOf(sql, ids), kind, groupId),
  );
}
