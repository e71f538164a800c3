import type { Counts, Manifest } from '@/core/backup/format';
import { withoutDamaged, type Loss } from '@/core/backup/losses';
import type { JobControls } from '@/core/backup/progress';
import { withFilesRenamed } from '@/core/backup/records';
import type { Writer } from '@/db/types';
import { deleteOwnerRows, eachItemBatch, readCounts } from '@/repositories/backup/inventory';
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
import { findLosses, stageBackup, type StagedBackup } from './staging';

export interface RestorePreview {
  manifest: Manifest;
  current: Counts;
  unpackedBytes: number;
  /** Set when the owner is asked a second time, since files turned out to be damaged. */
  losses?: Loss[];
}

export interface RestoreControls extends JobControls {
  /** Asks the owner. Nothing is unpacked before the first yes, or replaced before the last. */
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

  const freshPath = (name: string): string => staged.paths.get(name) ?? name;
  await staged.eachPart(async (part) => {
    if ('reminders' in part) {
      await writePortableReminders(sql, part.reminders);
      return advance(0);
    }
    const items = part.items.map((item) =>
      withFilesRenamed(withoutDamaged(item, staged.damaged), freshPath),
    );
    await writeItems(sql, items, context.newId);
    return advance(items.length);
  });
  await requireExactTotal(sql);
  await eachItemBatch(sql, async (seqs) => {
    await followItemChanges(context, sql, seqs);
    await advance(seqs.length);
  });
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
    const current = await db.read(readCounts);
    const preview = { manifest, current, unpackedBytes: backup.unpackedBytes };
    if (!(await controls.approve(preview))) return null;
    staged = await stageBackup(context, hold, backup, controls);
    const losses = await findLosses(staged);
    if (losses.length > 0 && !(await controls.approve({ ...preview, losses }))) return null;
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
