import { useState } from 'react';

import type { RestorePreview, RestoreControls } from '@/actions/backup/restoring';
import type { StepProgress } from '@/core/backup/progress';
import { useJob } from '@/hooks/useJob';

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
  const { hideProgress, ...runner } = useJob();
  const [question, setQuestion] = useState<Question | null>(null);

  const run: FollowedJob['run'] = (job) =>
    runner.run((controls) => {
      const approve = (preview: RestorePreview): Promise<boolean> =>
        new Promise<boolean>((answer) => {
          controls.signal.addEventListener('abort', () => answer(false));
          hideProgress();
          setQuestion({ ...preview, answer });
        }).finally(() => setQuestion(null));
      return job({ ...controls, approve });
    });

  return { ...runner, question, run };
}
