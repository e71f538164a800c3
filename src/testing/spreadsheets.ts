import {
  pickSpreadsheet,
  previewImport,
  type ImportPreview,
} from '@/actions/spreadsheet/previewing';
import { mapFields } from '@/core/itemFields';
import type { Catalog, Item } from '@/core/model';
import { readCatalog } from '@/repositories/catalog';
import { readItems, seqsWhere } from '@/repositories/items';
import { EVERY_ITEM } from '@/repositories/totals';

import type { TestContext } from './context';
import { scratchFile } from './standIns/files';

/** The preview of a file, with every default. */
export async function previewFile(app: TestContext, path: string): Promise<ImportPreview> {
  app.files.nextPick = path;
  const source = await pickSpreadsheet(app);
  if (!source) throw new Error('No file was picked.');
  return previewImport(app, source);
}

export const previewOf = (app: TestContext, content: Uint8Array | string): Promise<ImportPreview> =>
  previewFile(app, scratchFile('list', content));

/** Every item, in the order in which they were added. */
export function storedItems({ db }: Pick<TestContext, 'db'>) {
  return db.read(async (sql) => {
    const catalog = await readCatalog(sql);
    const seqs = (await seqsWhere(sql, EVERY_ITEM)).sort((a, b) => a - b);
    return (await readItems(sql, seqs)).map((item) => withNames(item, catalog));
  });
}

/** An item's fields, with names in place of the ids that differ from one inventory to the next. */
export function withNames(item: Item, catalog: Catalog) {
  const { categoryId, locationId, ...fields } = mapFields((_, name) => item[name]);
  const values = catalog.properties.flatMap(({ id, name }) => {
    const value = item.properties[id];
    return value ? [[name, value] as const] : [];
  });
  return {
    ...fields,
    category: catalog.category.find(({ id }) => id === categoryId)?.name ?? null,
    location: catalog.location.find(({ id }) => id === locationId)?.path ?? null,
    properties: Object.fromEntries(values.sort()),
  };
}
