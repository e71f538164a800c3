import { BACKUP_MIME, type Manifest } from '@/core/backup/format';
import type { Watch } from '@/core/backup/progress';

import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { shareFile } from '../files/share';
import { changeSettings } from '../settings';
import { withBackup } from './packing';
import { restoreFrom, type RestoreWatch } from './restoring';

export function createLocalBackup(context: AppContext, watch: Watch = {}): Promise<Manifest> {
  return withBackup(context, watch, async ({ finish }) => {
    const { path, name, manifest } = await finish();
    await shareFile(context, { path, name, mime: BACKUP_MIME });
    await changeSettings(context, { lastBackupAt: manifest.createdAt });
    return manifest;
  });
}

/** Null if the owner picks nothing or declines. */
export function restoreFromFile(
  context: AppContext,
  watch: RestoreWatch,
): Promise<Manifest | null> {
  return withFiles(context, async (hold) => {
    // Any type, since a renamed backup is still one.
    const picked = await hold.pick(['*/*']);
    return picked && restoreFrom(context, hold, picked.path, watch);
  });
}
