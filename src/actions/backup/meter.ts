import { Stopped, type Step, type Watch } from '@/core/backup/progress';
import { backupCopy } from '@/i18n/backup';

import { breathe } from './breathe';

/** Counts work as done. Each call is also a point at which the job can be stopped. */
export type Meter = (amount: number) => Promise<void>;

export function requireGoingOn({ signal }: Watch): void {
  if (signal?.aborted) throw new Stopped(backupCopy.stopped);
}

export function startStep(watch: Watch, step: Step, total: number): Meter {
  let done = 0;
  let shown = 0;
  watch.onProgress?.({ step, share: 0 });
  return async (amount) => {
    done += amount;
    const percent = Math.floor((100 * done) / Math.max(total, done, 1));
    if (percent !== shown) watch.onProgress?.({ step, share: percent / 100 });
    shown = percent;
    await breathe();
    requireGoingOn(watch);
  };
}
