import { useSyncExternalStore } from 'react';

import { onWeeklyRun, weeklyRunOf, type WeeklyRun } from '@/actions/backup/weeklyRun';
import { isWeeklyDue } from '@/core/backup/weekly';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useLiveRead } from '@/hooks/useLiveRead';
import { readWeeklyState, type DriveState } from '@/repositories/backup/driveState';

/** The weekly backup that is under way. */
export function useWeeklyRun(): WeeklyRun | null {
  const app = useApp();
  return useSyncExternalStore(onWeeklyRun, () => weeklyRunOf(app));
}

/** Null unless the weekly backup is on and there is something to back up. */
export function useWeekly(): (DriveState & { isDue: boolean }) | null {
  const state = useLiveRead(readWeeklyState, [], { background: true }).data;
  const isDue = useClock((now) => !!state && isWeeklyDue(state.settledAt, now));
  return state ? { ...state, isDue } : null;
}
