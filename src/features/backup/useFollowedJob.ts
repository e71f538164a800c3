import { useEffect, useRef, useState } from 'react';

import type { RestorePreview, RestoreControls } from '@/actions/backup/restoring';
import { Stopped, type StepProgress } from '@/core/backup/progress';
import { useAction } from '@/hooks/useAction';
import { useUnloadGuard } from '@/hooks/useUnloadGuard';
import { showToast } from '@/ui/toast';

export interface Question extends RestorePreview {
  answer: (approved: boolean) => void;
}

export interface FollowedJob {
  busy: boolean;
  progress: StepProgress | null;
  question: Question | null;
  run: (job: (controls: RestoreControls) => Promise<void>) => void;
  stop: () => void;
}

/** Runs jobs one at a time, with their progress and their question. It needs no navigator. */
export function useFollowedJob(): FollowedJob {
  const action = useAction();
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<StepProgress | null>(null);
  const [question, setQuestion] = useState<Question | null>(null);

  useEffect(() => () => running.current?.abort(), []);
  useUnloadGuard(progress !== null);

  const run: FollowedJob['run'] = (job) =>
    void action.run(async () => {
      const { signal } = (running.current = new AbortController());
      const approve = (preview: RestorePreview): Promise<boolean> =>
        new Promise<boolean>((answer) => {
          signal.addEventListener('abort', () => answer(false));
          setProgress(null);
          setQuestion({ ...preview, answer });
        }).finally(() => setQuestion(null));
      try {
        await job({ signal, approve, onProgress: setProgress });
      } catch (error) {
        if (!(error instanceof Stopped)) throw error;
        showToast(error.message);
      } finally {
        setProgress(null);
      }
    });

  return { busy: action.busy, progress, question, run, stop: () => running.current?.abort() };
}
