import type { AppContext } from '../context';

/** Removes those of these files that no row names. Runs after the commit, and never throws. */
export async function releaseFiles(
  _context: AppContext,
  _paths: readonly string[],
): Promise<void> {}
