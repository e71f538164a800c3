import type { JobControls } from '@/core/backup/progress';
import { instantAt } from '@/core/days';
import { FIELD_NAMES } from '@/core/itemFields';
import { LIMITS } from '@/core/limits';
import type { Catalog, Item } from '@/core/model';
import { partsOfLength } from '@/core/parts';
import { Refusal } from '@/core/refusal';
import type { Worksheet } from '@/core/spreadsheet/model';
import type { Reader } from '@/db/types';
import type { NotationQuestion } from '@/formats/spreadsheet/notations';
import { readWorksheets } from '@/formats/spreadsheet/readFile';
import { itemsOf, type SheetItems } from '@/formats/spreadsheet/readItems';
import { findHeadings, tableOf, type Table } from '@/formats/spreadsheet/table';
import { importCopy } from '@/i18n/importing';
import { itemCopy } from '@/i18n/items';
import { hasPremium } from '@/repositories/entitlement';
import { readScope } from '@/repositories/query/scope';
import { countItems } from '@/repositories/totals';
import { yieldToScreen } from '@/services/pacing';

import { startStep } from '../backup/meter';
import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { ITEMS_PER_STEP, withoutKnown } from './matching';

/** A file that has been read, and how the owner wants it taken. */
export interface ImportSource {
  fileName: string;
  sheets: Worksheet[];
  sheet: Worksheet;
  table: Table;
}

/** All that an import would do. */
export interface ImportPreview {
  source: ImportSource;
  /** Those that are new and fit. */
  items: Item[];
  /** The number that are new, whether they fit or not. */
  newCount: number;
  knownCount: number;
  goneCount: number;
  made: Catalog;
  questions: NotationQuestion[];
  remarks: string[];
  /** Of the inventory that it was worked out for. */
  stamp: string;
}

export async function withSheet(
  source: Pick<ImportSource, 'fileName' | 'sheets'>,
  sheet: Worksheet,
  hasHeadings?: boolean,
): Promise<ImportSource> {
  return { ...source, sheet, table: await tableOf(sheet, hasHeadings) };
}

/** Reads a file, and takes the sheet that looks most like an inventory. Null if none is picked. */
export function pickSpreadsheet(
  context: AppContext,
  controls: JobControls = {},
): Promise<ImportSource | null> {
  return withFiles(context, async (hold) => {
    // Any type, since phones and mail apps disagree on that of a CSV.
    const picked = await hold.pick(['*/*']);
    if (!picked) return null;
    const advance = startStep(controls, 'reading', picked.size);
    const file = await context.files.open(picked.path);
    const sheets = await readWorksheets(file, advance).finally(file.close);

    const rated = [];
    for (const sheet of sheets) {
      const { at, known } = await findHeadings(sheet);
      if (known === 0 || at + 1 < sheet.rows.length) rated.push({ sheet, known });
    }
    const [best] = rated.sort((a, b) => b.known - a.known);
    if (!best) throw new Refusal(importCopy.refusals.empty);
    return withSheet({ fileName: picked.name, sheets }, best.sheet);
  });
}

async function madeFor(items: readonly Item[], { made, placeIds }: SheetItems): Promise<Catalog> {
  const used = new Set(placeIds);
  for (const part of partsOfLength(items, ITEMS_PER_STEP)) {
    for (const { categoryId, locationId, properties } of part) {
      used.add(categoryId).add(locationId);
      for (const id in properties) used.add(id);
    }
    await yieldToScreen();
  }
  const isUsed = ({ id }: { id: string }): boolean => used.has(id);
  for (const { parentId } of made.location.filter(isUsed)) used.add(parentId);
  return {
    category: made.category.filter(isUsed),
    location: made.location.filter(isUsed),
    properties: made.properties.filter(isUsed),
  };
}

export async function readStamp(sql: Reader, now: number): Promise<string> {
  return JSON.stringify([
    await readScope(sql, now),
    await countItems(sql),
    await hasPremium(sql, now),
  ]);
}

export async function readPreview(
  { clock, locale, newId }: AppContext,
  sql: Reader,
  source: ImportSource,
  controls: JobControls,
): Promise<ImportPreview> {
  const { table } = source;
  const now = clock.now();
  const count = await countItems(sql);
  const advance = startStep(controls, 'checking', table.rows.length + count);
  const rules = { ...(await readScope(sql, now)), locale, newId, now: instantAt(now) };
  const read = await itemsOf(table, rules, advance);
  const fields = FIELD_NAMES.filter((field) => table.columns.some(({ use }) => use === field));
  const fresh = await withoutKnown(sql, read.items, { ...read, fields }, advance);

  const room = (await hasPremium(sql, now)) ? Infinity : Math.max(0, LIMITS.freeItems - count);
  const items = fresh.slice(0, room);
  if (count + items.length > LIMITS.items) throw new Refusal(itemCopy.inventoryFull(LIMITS.items));
  return {
    source,
    items,
    newCount: fresh.length,
    knownCount: read.items.length - fresh.length,
    goneCount: items.filter(({ goneReason }) => goneReason !== null).length,
    made: await madeFor(items, read),
    questions: read.questions,
    remarks: table.remarks.concat(read.remarks),
    stamp: await readStamp(sql, now),
  };
}

export function previewImport(
  context: AppContext,
  source: ImportSource,
  controls: JobControls = {},
): Promise<ImportPreview> {
  return context.db.read((sql) => readPreview(context, sql, source, controls));
}
