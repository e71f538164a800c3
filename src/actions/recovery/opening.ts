import { copyTables } from '@/db/copying';
import { reportingDamage, type DamagedDatabaseError } from '@/db/damage';
import { openDatabase } from '@/db/database';
import { readVersion } from '@/db/migrations';
import type { Driver } from '@/db/types';
import { hasSettings } from '@/repositories/settings';
import type { DatabaseFiles } from '@/services/storage/types';

import type { AppContext } from '../context';
import { prepareSettings } from '../settings';
import { setAsideUnknownFiles } from './setAside';

/** What there is to work with while the database is not open. */
export interface ClosedApp extends Omit<AppContext, 'db'> {
  databaseFiles: DatabaseFiles;
}

export const INVENTORY = 'inventory.db';
/** Filled beside a damaged inventory, and taken over by the new file that follows it. */
export const REPLACEMENT = 'replacement.db';

export async function withDriver<T>(
  { databaseFiles }: ClosedApp,
  name: string,
  job: (driver: Driver) => Promise<T>,
): Promise<T> {
  const driver = await databaseFiles.open(name);
  // A failed migration has closed it already.
  return job(driver).finally(() => driver.close().catch(() => undefined));
}

export async function removeDatabase({ databaseFiles }: ClosedApp, name: string): Promise<void> {
  for (const ending of ['', '-wal', '-shm', '-journal']) await databaseFiles.remove(name + ending);
}

async function takeOverReplacement(app: ClosedApp, inventory: Driver): Promise<void> {
  const isFilled = await withDriver(app, REPLACEMENT, async (driver) => {
    if ((await readVersion(driver)) === 0) return false;
    await setAsideUnknownFiles({ ...app, db: await openDatabase(driver) });
    return true;
  });
  if (isFilled) await copyTables(inventory, REPLACEMENT);
  await removeDatabase(app, REPLACEMENT);
}

export async function openInventory(
  app: ClosedApp,
  onDamage: (error: DamagedDatabaseError) => void,
): Promise<AppContext> {
  const driver = await app.databaseFiles.open(INVENTORY);
  const context = { ...app, db: await openDatabase(reportingDamage(driver, onDamage)) };
  try {
    // The settings come last, so a launch that is cut short leaves the file as new as it was.
    if (!(await context.db.read(hasSettings))) {
      await takeOverReplacement(app, driver);
      await setAsideUnknownFiles(context);
    }
    await prepareSettings(context);
  } catch (error) {
    await context.db.close();
    throw error;
  }
  return context;
}
