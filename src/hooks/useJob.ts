import { useEffect, useRef, useState } from 'react';

import { Stopped, type JobControls, type StepProgress } from '@/core/backup/progress';
import { showToast } from '@/ui/toast';

import { useAction } from './useAction';
import { useUnloadGuard } from './useUnloadGuard';

export interface JobRunner {
  busy: boolean;
  progress: StepProgress | null;
  run: (job: (controls: Required<JobControls>) => Promise<void>) => void;
  stop: () => void;
  /** For a job that now waits for the owner. */
  hideProgress: () => void;
}

/** Runs long jobs one at a time, with their progress. Leaving the screen stops them. */
export function useJob(): JobRunner {
  const action = useAction();
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<StepProgress | null>(null);
  const hideProgress = (): void => setProgress(null);

  useEffect(() => () => running.current?.abort(), []);
  useUnloadGuard(progress !== null);

  const run: JobRunner['run'] = (job) =>
    void action.run(async () => {
      const { signal } = (running.current = new AbortController());
      try {
        await job({ signal, onProgress: setProgress });
      } catch (error) {
        if (!(error instanceof Stopped)) throw error;
        showToast(error.message);
      } finally {
        hideProgress();
      }
    });

  return { busy: action.busy, progress, run, stop: () => running.current?.abort(), hideProgress };
}
