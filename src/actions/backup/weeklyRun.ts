import type { StepProgress } from '@/core/backup/progress';

import type { AppContext } from '../context';

export interface WeeklyRun {
  progress: StepProgress;
  stop: () => void;
}

// Outside any screen, since the background task may begin a run that a screen then has to show.
const runs = new WeakMap<AppContext, WeeklyRun | null>();
const listeners = new Set<() => void>();

export const weeklyRunOf = (context: AppContext): WeeklyRun | null => runs.get(context) ?? null;

export function announceWeeklyRun(context: AppContext, run: WeeklyRun | null): void {
  runs.set(context, run);
  listeners.forEach((listener) => listener());
}

export function onWeeklyRun(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
