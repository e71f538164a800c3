import { aFewAtOnce } from '@/core/concurrency';
import type { Reader } from '@/db/types';
import { unnamedPaths } from '@/repositories/filePaths';
import { isTemporary } from '@/services/files/paths';
import type { FileHold } from '@/services/files/types';
import { FILES_AT_ONCE } from '@/services/pacing';

import type { AppContext } from '../context';

// Whatever a failure leaves behind, the next launch sweeps.
const ignore = (): void => undefined;

/** Removes those of these files that no row names. Runs after the commit, and never throws. */
export async function releaseFiles(
  { db, files }: AppContext,
  paths: readonly string[],
): Promise<void> {
  // Holds before rows: a hold ends only after its job has written the rows.
  const free = files.unheld(paths);
  // And holds again after them: a delete that can be undone may have come while the read waited.
  const stillUnused = async (sql: Reader): Promise<string[]> =>
    files.unheld(await unnamedPaths(sql, free));
  const unused = free.every(isTemporary)
    ? free
    : await db.read(stillUnused, { background: true }).catch(() => []);
  await aFewAtOnce(unused, FILES_AT_ONCE, (path) => files.remove(path).catch(ignore));
}

/** Removes the hold's temporary files, and its stored files that no row names. */
export function endHold(context: AppContext, hold: FileHold): Promise<void> {
  return releaseFiles(context, hold.end());
}

/** Runs a job that makes or reads files, and clears up after it however it ends. */
export async function withFiles<T>(
  context: AppContext,
  job: (hold: FileHold) => Promise<T>,
): Promise<T> {
  const hold = context.files.hold();
  try {
    return await job(hold);
  } finally {
    await endHold(context, hold);
  }
}

/** Removes what a crash or an earlier launch left behind. */
export async function sweepFiles(context: AppContext): Promise<void> {
  for (const lifetime of ['temporary', 'stored'] as const) {
    await releaseFiles(context, await context.files.list(lifetime).catch(() => []));
  }
}
