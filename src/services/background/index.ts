import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'inventory-upkeep';
const MINUTES_BETWEEN_RUNS = 6 * 60;

/** Asks the system to run a job now and then. Call it at module scope; no run is promised. */
export function runInBackground(job: () => Promise<void>): void {
  defineTask(TASK, () =>
    job().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Everything that the job does is done at launch too, so a refusal loses nothing.
  registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(() => undefined);
}
