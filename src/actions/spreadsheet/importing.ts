import type { JobControls } from '@/core/backup/progress';
import { itemRecord, locationRecord, propertyRecord } from '@/core/backup/records';
import { GROUP_KINDS, type Catalog } from '@/core/model';
import { partsOfLength } from '@/core/parts';
import type { Writer } from '@/db/types';
import { requireCountsFit } from '@/formats/backupRefusals';
import { readCounts } from '@/repositories/backup/inventory';
import { writeGroups } from '@/repositories/groups';
import { writeItems } from '@/repositories/items';
import { writeProperties } from '@/repositories/properties';
import { batchesOf } from '@/repositories/search/indexing';
import { deleteUnused } from '@/repositories/spreadsheet';
import { yieldToScreen } from '@/services/pacing';

import { startStep } from '../backup/meter';
import type { AppContext } from '../context';
import { deleteItems } from '../deleting/deleteItems';
import { followItemChanges } from '../derived';
import { requireExactTotal } from '../items';
import { requireStorable } from '../validation';
import { ITEMS_PER_STEP } from './matching';
import { readPreview, readStamp, type ImportPreview } from './previewing';

/** What an import added. */
export interface ImportReceipt {
  ids: string[];
  made: Catalog;
}

async function writeCatalog(sql: Writer, made: Catalog): Promise<void> {
  for (const kind of GROUP_KINDS) {
    for (const groups of partsOfLength(made[kind], ITEMS_PER_STEP)) {
      for (const group of groups) requireStorable(locationRecord, group);
      await writeGroups(sql, kind, groups);
      await yieldToScreen();
    }
  }
  for (const property of made.properties) requireStorable(propertyRecord, property);
  await writeProperties(sql, made.properties);
  requireCountsFit(await readCounts(sql));
}

/** Adds all that the preview shows, or nothing. */
export function importItems(
  context: AppContext,
  preview: ImportPreview,
  controls: JobControls = {},
): Promise<ImportReceipt> {
  const { db, clock, newId } = context;
  return db.write(async (sql) => {
    const isCurrent = preview.stamp === (await readStamp(sql, clock.now()));
    const { items, made } = isCurrent
      ? preview
      : await readPreview(context, sql, preview.source, controls);
    // Each item is counted when it is written and again when it is indexed.
    const advance = startStep(controls, 'switching', 2 * items.length);
    await writeCatalog(sql, made);

    const ids: string[] = [];
    const seqs: number[] = [];
    for (const part of partsOfLength(items, ITEMS_PER_STEP)) {
      const whole = part.map((item) => (item.id ? item : { ...item, id: newId() }));
      for (const item of whole) requireStorable(itemRecord, item);
      await advance(0);
      ids.push(...whole.map(({ id }) => id));
      seqs.push(...(await writeItems(sql, whole, newId)));
      await advance(part.length);
    }
    await requireExactTotal(sql);
    // The index's own batches, since cutting across them would write its terms twice.
    for (const part of batchesOf(seqs)) {
      await followItemChanges(context, sql, part);
      await advance(part.length);
    }
    return { ids, made };
  });
}

/** What has come to be used by other items in the meantime stays. */
export async function undoImport(context: AppContext, { ids, made }: ImportReceipt): Promise<void> {
  await deleteItems(context, ids);
  await context.db.write((sql) => deleteUnused(sql, made));
}
