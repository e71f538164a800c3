import type { ReadOptions } from './types';

export type Enqueue = <T>(job: () => Promise<T>, options?: ReadOptions) => Promise<T>;

/** Runs jobs one at a time, in order, with background jobs after all others. */
export function createQueue(): Enqueue {
  const urgent: (() => Promise<void>)[] = [];
  const patient: (() => Promise<void>)[] = [];
  let running = false;

  async function drain(): Promise<void> {
    running = true;
    for (let next; (next = urgent.shift() ?? patient.shift());) await next();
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
