import { isInForeground } from '@/core/foreground';

import type { ReadOptions } from './types';

type Enqueue = <T>(job: () => Promise<T>, options?: ReadOptions) => Promise<T>;

// A statement cannot be interrupted. Where background jobs are slow enough to be felt, they start
// only after a pause longer than that between two keys.
const FELT_MS = 30;
const PAUSE_MS = 350;
const FADING = 0.8;

/** Runs jobs one at a time, in order, with background jobs after all others. */
export function createQueue(): Enqueue {
  const urgent: (() => Promise<void>)[] = [];
  const patient: (() => Promise<void>)[] = [];
  let running = false;
  let urgentEndedAt = -Infinity;
  let slowestPatientMs = 0;
  let wake: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    running = true;
    clearTimeout(wake);
    while (urgent.length + patient.length > 0) {
      const start = performance.now();
      const pauseLeft = urgentEndedAt + PAUSE_MS - start;
      if (urgent.length > 0) {
        await urgent.shift()?.();
        urgentEndedAt = performance.now();
      } else if (slowestPatientMs > FELT_MS && pauseLeft > 0 && isInForeground()) {
        wake = setTimeout(() => void drain(), pauseLeft);
        break;
      } else {
        await patient.shift()?.();
        slowestPatientMs = Math.max(performance.now() - start, slowestPatientMs * FADING);
      }
    }
    running = false;
  }

  return (job, { signal, background } = {}) =>
    new Promise((resolve, reject) => {
      const start = async () => {
        if (signal?.aborted) throw new Error('The read was cancelled.');
        return job();
      };
      (background ? patient : urgent).push(() => start().then(resolve, reject));
      if (!running) void drain();
    });
}
