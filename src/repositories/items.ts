import { FIELD_NAMES } from '@/core/itemFields';
import type { AttachmentFile, InvoiceFacts, Item, PhotoFile } from '@/core/model';
import { insertRows, JSON_LIST, upsertRows } from '@/db/statements';
import type { Fragment, Reader, Writer } from '@/db/types';

import { itemKeys, KEY_COLUMNS, propertyKeys } from './keys';
import { listProperties, PROPERTY_VALUE_COLUMNS } from './properties';

export const ITEM_COLUMNS = [
  'id',
  ...FIELD_NAMES,
  'valueUpdatedAt',
  'createdAt',
  'updatedAt',
] as const;
const PHOTO_COLUMNS = ['filePath', 'thumbPath', 'width', 'height'] as const;
const ATTACHMENT_COLUMNS = ['kind', 'name', 'filePath', 'mime', 'extracted'] as const;
const PART_COLUMNS = ['id', 'itemSeq', 'sortOrder'] as const;

type ItemRow = Omit<Item, 'properties' | 'photos' | 'attachments'> & { seq: number };
type AttachmentRow = Omit<AttachmentFile, 'extracted'> & { extracted: string | null };

/** The keys of the items, aliased `i`, that meet a condition. */
export async function seqsWhere(sql: Reader, where: Fragment): Promise<number[]> {
  const row = await sql.first<{ seqs: string }>(
    `SELECT json_group_array(i.seq) AS seqs FROM items i WHERE ${where.sql}`,
    where.params,
  );
  return JSON.parse(row?.seqs ?? '[]') as number[];
}

/** The keys of those ids that exist, in the order given. */
export async function seqsOf(sql: Reader, ids: readonly string[]): Promise<number[]> {
  const rows = await sql.all<{ seq: number }>(
    `SELECT i.seq FROM json_each(?) wanted CROSS JOIN items i ON i.id = wanted.value
     ORDER BY wanted.key`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ seq }) => seq);
}

/** Whole items, in the order of `seqs`. */
export async function readItems(sql: Reader, seqs: readonly number[]): Promise<Item[]> {
  const wanted = [JSON.stringify(seqs)];
  const rows = await sql.all<ItemRow>(
    `SELECT seq, ${ITEM_COLUMNS.join()} FROM items WHERE seq IN ${JSON_LIST}`,
    wanted,
  );
  const items = new Map<number, Item>(
    rows.map(({ seq, ...row }) => [seq, { ...row, properties: {}, photos: [], attachments: [] }]),
  );
  const partsOf = <Row>(table: string, columns: readonly string[], order: string) =>
    sql.all<Row & { itemSeq: number }>(
      `SELECT itemSeq, ${columns.join()} FROM ${table} WHERE itemSeq IN ${JSON_LIST}
       ORDER BY itemSeq, ${order}`,
      wanted,
    );

  const values = await partsOf<{ propertyId: string; value: string }>(
    'property_values',
    ['propertyId', 'value'],
    'propertyId',
  );
  for (const { itemSeq, propertyId, value } of values) {
    const item = items.get(itemSeq);
    if (item) item.properties[propertyId] = value;
  }
  for (const { itemSeq, ...photo } of await partsOf<PhotoFile>(
    'photos',
    PHOTO_COLUMNS,
    'sortOrder',
  )) {
    items.get(itemSeq)?.photos.push(photo);
  }
  const attachments = await partsOf<AttachmentRow>('attachments', ATTACHMENT_COLUMNS, 'sortOrder');
  for (const { itemSeq, extracted, ...file } of attachments) {
    const facts = extracted === null ? null : (JSON.parse(extracted) as InvoiceFacts);
    items.get(itemSeq)?.attachments.push({ ...file, extracted: facts });
  }
  return seqs.flatMap((seq) => items.get(seq) ?? []);
}

export async function readItem(sql: Reader, id: string): Promise<Item | null> {
  return (await readItems(sql, await seqsOf(sql, [id])))[0] ?? null;
}

/** Inserts or replaces whole items, and gives their keys. Call `followItemChanges` next. */
export async function writeItems(
  sql: Writer,
  items: readonly Item[],
  newId: () => string,
): Promise<number[]> {
  await upsertRows(
    sql,
    'items',
    [...ITEM_COLUMNS, ...KEY_COLUMNS],
    items.map((item) => ({ ...item, ...itemKeys(item) })),
  );
  const seqs = await seqsOf(
    sql,
    items.map(({ id }) => id),
  );
  for (const table of ['property_values', 'photos', 'attachments']) {
    await sql.run(`DELETE FROM ${table} WHERE itemSeq IN ${JSON_LIST}`, [JSON.stringify(seqs)]);
  }

  const partsOf = <Part>(pick: (item: Item) => Part[]) =>
    items.flatMap((item, index) =>
      pick(item).map((part, sortOrder) => ({ ...part, itemSeq: seqs[index] ?? null, sortOrder })),
    );
  const properties = await listProperties(sql);
  const values = partsOf((item) =>
    properties.flatMap(({ id, type }) => {
      const value = item.properties[id];
      return value ? [{ propertyId: id, value, ...propertyKeys(type, value) }] : [];
    }),
  );
  const photos = partsOf((item) => item.photos.map((photo) => ({ ...photo, id: newId() })));
  const attachments = partsOf((item) =>
    item.attachments.map(({ extracted, ...file }) => ({
      ...file,
      id: newId(),
      extracted: extracted && JSON.stringify(extracted),
    })),
  );
  await insertRows(sql, 'property_values', PROPERTY_VALUE_COLUMNS, values);
  await insertRows(sql, 'photos', [...PART_COLUMNS, ...PHOTO_COLUMNS], photos);
  await insertRows(sql, 'attachments', [...PART_COLUMNS, ...ATTACHMENT_COLUMNS], attachments);
  return seqs;
}

/** Before `writeItems`: gives items their former keys, and so their former order, where still free. */
export function reclaimSeqs(
  sql: Writer,
  items: readonly Item[],
  seqs: readonly number[],
): Promise<void> {
  const rows = items.map((item, index) => ({ ...item, seq: seqs[index] ?? null, nameKey: '' }));
  return insertRows(
    sql,
    'items',
    [...ITEM_COLUMNS, 'seq', 'nameKey'],
    rows,
    'ON CONFLICT DO NOTHING',
  );
}

export async function setItemGroup(
  sql: Writer,
  seqs: readonly number[],
  column: 'categoryId' | 'locationId',
  groupId: string | null,
  updatedAt: string,
): Promise<void> {
  await sql.run(`UPDATE items SET ${column} = ?, updatedAt = ? WHERE seq IN ${JSON_LIST}`, [
    groupId,
    updatedAt,
    JSON.stringify(seqs),
  ]);
}

export function deleteItemRows(sql: Writer, seqs: readonly number[]): Promise<number> {
  return sql.run(`DELETE FROM items WHERE seq IN ${JSON_LIST}`, [JSON.stringify(seqs)]);
}
