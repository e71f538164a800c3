import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { RestoreControls } from '@/actions/backup/restoring';
import type { Manifest } from '@/core/backup/format';
import { ALL_ITEMS } from '@/core/query/query';
import { backupCopy } from '@/i18n/backup';
import { showFailure, showToast } from '@/ui/toast';

import { useListState } from '../finding/listState';
import { confirmStop } from './confirmStop';
import { useFollowedJob, type FollowedJob } from './useFollowedJob';

type Job = (controls: RestoreControls) => Promise<Manifest | null>;

export interface BackupJob extends FollowedJob {
  backUp: (into: keyof typeof backupCopy.made, job: Job) => void;
  restore: (job: Job) => void;
}

/** The jobs of Backup & Restore, which asks before it is left during one. */
export function useBackupJob(): BackupJob {
  const followed = useFollowedJob();
  const list = useListState();
  const navigation = useNavigation();

  usePreventRemove(followed.progress !== null, async ({ data }) => {
    if (await confirmStop()) navigation.dispatch(data.action);
  });

  const follow = (job: Job, onDone: (manifest: Manifest) => void): void =>
    followed.run(async (controls) => {
      const manifest = await job(controls);
      if (manifest) onDone(manifest);
    });

  return {
    ...followed,
    backUp: (into, job) =>
      follow(job, ({ counts, missingFiles }) => {
        if (missingFiles.length > 0) showFailure(backupCopy.missingFiles(missingFiles.length));
        else showToast(backupCopy.made[into](counts.items));
      }),
    restore: (job) =>
      follow(job, ({ counts }) => {
        // The list's filters named the former data's categories and properties.
        list.show(ALL_ITEMS);
        showToast(backupCopy.restored(counts.items));
      }),
  };
}
