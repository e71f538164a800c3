import type { Counts, Manifest } from '@/core/backup/format';
import type { JobControls } from '@/core/backup/progress';
import { withFilesRenamed } from '@/core/backup/records';
import type { Writer } from '@/db/types';
import { deleteOwnerRows, readCounts } from '@/repositories/backup/inventory';
import { writeGroups } from '@/repositories/groups';
import { writeItems } from '@/repositories/items';
import { writeProperties } from '@/repositories/properties';
import { writePortableReminders } from '@/repositories/reminders/portable';
import { clearIndex } from '@/repositories/search/indexing';
import { writeSettings } from '@/repositories/settings';
import { writeViews } from '@/repositories/views';
import type { FileHold } from '@/services/files/types';

import type { AppContext } from '../context';
import { followItemChanges } from '../derived';
import { sweepFiles } from '../files/release';
import { requireExactTotal } from '../items';
import { startStep, type Meter } from './meter';
import { openBackup } from './opening';
import { PAGE_ROWS } from './snapshot';
import { stageBackup, type StagedBackup } from './staging';

export interface RestorePreview {
  manifest: Manifest;
  current: Counts;
}

export interface RestoreControls extends JobControls {
  /** Asks the owner. Nothing is unpacked before a yes. */
  approve: (preview: RestorePreview) => Promise<boolean>;
}

async function switchTo(
  context: AppContext,
  sql: Writer,
  staged: StagedBackup,
  advance: Meter,
): Promise<void> {
  await clearIndex(sql);
  await deleteOwnerRows(sql);
  await writeSettings(sql, staged.settings);
  await writeGroups(sql, 'category', staged.categories);
  await writeGroups(sql, 'location', staged.locations);
  await writeProperties(sql, staged.properties);
  await writeViews(sql, staged.views);

  const seqs: number[] = [];
  const freshPath = (name: string): string => staged.paths.get(name) ?? name;
  await staged.eachPart(async (part) => {
    if ('reminders' in part) {
      await writePortableReminders(sql, part.reminders);
      return advance(0);
    }
    const items = part.items.map((item) => withFilesRenamed(item, freshPath));
    for (const seq of await writeItems(sql, items, context.newId)) seqs.push(seq);
    return advance(items.length);
  });
  await requireExactTotal(sql);
  for (let start = 0; start < seqs.length; start += PAGE_ROWS) {
    const page = seqs.slice(start, start + PAGE_ROWS);
    await followItemChanges(context, sql, page);
    await advance(page.length);
  }
}

/** Replaces all that the owner made with the backup at `path`. Null if the owner declines. */
export async function restoreFrom(
  context: AppContext,
  hold: FileHold,
  path: string,
  controls: RestoreControls,
): Promise<Manifest | null> {
  const { db, files } = context;
  const file = await files.open(path);
  let manifest: Manifest;
  let staged: StagedBackup;
  try {
    const backup = await openBackup(file);
    manifest = backup.manifest;
    if (!(await controls.approve({ manifest, current: await db.read(readCounts) }))) return null;
    staged = await stageBackup(context, hold, backup, controls);
  } finally {
    await file.close();
  }
  // Each item is counted when it is written and again when it is indexed.
  const advance = startStep(controls, 'switching', 2 * manifest.counts.items);
  // This commit is the one step: before it the old data is whole, and after it the new.
  await db.write((sql) => switchTo(context, sql, staged, advance));
  await sweepFiles(context);
  return manifest;
}
