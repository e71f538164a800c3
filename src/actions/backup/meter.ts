import { Stopped, type Step, type JobControls } from '@/core/backup/progress';
import { backupCopy } from '@/i18n/backup';

import { yieldToScreen } from '@/services/pacing';

/** Counts work as done. Each call is also a point at which the job can be stopped. */
export type Meter = (amount: number) => Promise<void>;

export function requireGoingOn({ signal }: JobControls): void {
  if (signal?.aborted) throw new Stopped(backupCopy.stopped);
}

export function startStep(controls: JobControls, step: Step, total: number): Meter {
  let done = 0;
  let shown = 0;
  controls.onProgress?.({ step, share: 0 });
  return async (amount) => {
    done += amount;
    const percent = Math.floor((100 * done) / Math.max(total, done, 1));
    if (percent !== shown) controls.onProgress?.({ step, share: percent / 100 });
    shown = percent;
    await yieldToScreen();
    requireGoingOn(controls);
  };
}
