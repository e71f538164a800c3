import { BACKUP_MIME, type Manifest } from '@/core/backup/format';
import type { JobControls } from '@/core/backup/progress';

import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { shareFile } from '../files/share';
import { changeSettings } from '../settings';
import { withBackup } from './packing';
import { restoreFrom, type RestoreControls } from './restoring';

export function createLocalBackup(
  context: AppContext,
  controls: JobControls = {},
): Promise<Manifest> {
  return withBackup(context, controls, async ({ finish }) => {
    const { path, name, manifest } = await finish();
    await shareFile(context, { path, name, mime: BACKUP_MIME });
    await changeSettings(context, { lastBackupAt: manifest.createdAt });
    return manifest;
  });
}

/** Any type, since a renamed backup is still one. */
export const PICKABLE_AS_BACKUP = ['*/*'];

/** Null if the owner picks nothing or declines. */
export function restoreFromFile(
  context: AppContext,
  controls: RestoreControls,
): Promise<Manifest | null> {
  return withFiles(context, async (hold) => {
    const picked = await hold.pick(PICKABLE_AS_BACKUP);
    return picked && restoreFrom(context, hold, picked.path, controls);
  });
}
