import { unnamedPaths } from '@/repositories/filePaths';
import { addSetAside, removeSetAside } from '@/repositories/setAside';

import type { AppContext } from '../context';
import { releaseFiles } from '../files/release';

/** For a new database. Files that it does not name may be all that is left of an inventory. */
export function setAsideUnknownFiles({ db, files }: AppContext): Promise<void> {
  return db.write(async (sql) =>
    addSetAside(sql, await unnamedPaths(sql, await files.list('stored'))),
  );
}

export async function deleteSetAside(context: AppContext, paths: readonly string[]): Promise<void> {
  await context.db.write((sql) => removeSetAside(sql, paths));
  await releaseFiles(context, paths);
}
