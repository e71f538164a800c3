import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import type { RestorePreview, RestoreControls } from '@/actions/backup/restoring';
import type { Manifest } from '@/core/backup/format';
import { Stopped, type StepProgress } from '@/core/backup/progress';
import { ALL_ITEMS } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useUnloadGuard } from '@/hooks/useUnloadGuard';
import { backupCopy } from '@/i18n/backup';
import { confirm } from '@/ui/confirm';
import { showFailure, showToast } from '@/ui/toast';

import { useListState } from '../finding/listState';

type Job = (controls: RestoreControls) => Promise<Manifest | null>;

export interface Question extends RestorePreview {
  answer: (approved: boolean) => void;
}

export interface BackupJob {
  busy: boolean;
  progress: StepProgress | null;
  question: Question | null;
  run: (job: () => Promise<void>) => void;
  backUp: (job: Job) => void;
  restore: (job: Job) => void;
  stop: () => void;
}

/** Runs the screen's jobs one at a time, with their progress and their question. */
export function useBackupJob(): BackupJob {
  const action = useAction();
  const list = useListState();
  const navigation = useNavigation();
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<StepProgress | null>(null);
  const [question, setQuestion] = useState<Question | null>(null);

  useEffect(() => () => running.current?.abort(), []);
  useUnloadGuard(progress !== null);
  usePreventRemove(progress !== null, async ({ data }) => {
    if (await confirm({ ...backupCopy.leave, destructive: true })) navigation.dispatch(data.action);
  });

  function follow(job: Job, onDone: (manifest: Manifest) => void): void {
    void action.run(async () => {
      const { signal } = (running.current = new AbortController());
      const approve = (preview: RestorePreview): Promise<boolean> =>
        new Promise<boolean>((answer) => {
          signal.addEventListener('abort', () => answer(false));
          setProgress(null);
          setQuestion({ ...preview, answer });
        }).finally(() => setQuestion(null));
      try {
        const manifest = await job({ signal, approve, onProgress: setProgress });
        if (manifest) onDone(manifest);
      } catch (error) {
        if (!(error instanceof Stopped)) throw error;
        showToast(error.message);
      } finally {
        setProgress(null);
      }
    });
  }

  return {
    busy: action.busy,
    progress,
    question,
    run: (job) => void action.run(job),
    stop: () => running.current?.abort(),
    backUp: (job) =>
      follow(job, ({ counts, missingFiles }) => {
        if (missingFiles.length > 0) showFailure(backupCopy.missingFiles(missingFiles.length));
        else showToast(backupCopy.made(counts.items));
      }),
    restore: (job) =>
      follow(job, ({ counts }) => {
        // The list's filters named the former data's categories and properties.
        list.show(ALL_ITEMS);
        showToast(backupCopy.restored(counts.items));
      }),
  };
}
