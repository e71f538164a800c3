import type { Manifest } from '@/core/backup/format';
import { Refusal } from '@/core/refusal';
import { isStorageFull } from '@/core/storageFull';
import { copyTables } from '@/db/copying';
import { openDatabase } from '@/db/database';
import { migrate, MIGRATIONS, readVersion } from '@/db/migrations';
import type { Driver } from '@/db/types';
import { recoveryCopy } from '@/i18n/recovery';
import { isIndexTable, markIndexStale } from '@/repositories/search/outdating';
import { hasSettings } from '@/repositories/settings';

import { PICKABLE_AS_BACKUP } from '../backup/local';
import { restoreFrom, type RestoreControls } from '../backup/restoring';
import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { changeSettings, prepareSettings } from '../settings';
import { INVENTORY, removeDatabase, REPLACEMENT, withDriver, type ClosedApp } from './opening';
import { setAsideUnknownFiles } from './setAside';

/** What no backup would bring back. */
const DEVICE_TABLES = ['settings', 'entitlement', 'credit_balance', 'drive_state'];
/** What is not worth failing a repair for. */
const DISPENSABLE_TABLES = [
  'alert_watch',
  'armed_alerts',
  'credit_balance',
  'drafts',
  'recent_searches',
  'set_aside_files',
];

export const isDamagedCopy = (path: string): boolean => /\.(db|wal)$/.test(path);

/** Moves it among the stored files, where the database that follows it sets it aside. */
async function retireInventory(app: ClosedApp): Promise<void> {
  const file = await app.databaseFiles.uri(INVENTORY);
  const log = await app.databaseFiles.uri(`${INVENTORY}-wal`);
  if (file === null) throw new Refusal(recoveryCopy.notKept);
  const hold = app.files.hold();
  try {
    await hold.adopt('stored', 'db', file);
    if (log !== null) await hold.adopt('stored', 'wal', log);
  } finally {
    hold.end();
  }
  await removeDatabase(app, INVENTORY);
}

const isFilled = (app: ClosedApp, name: string): Promise<boolean> =>
  withDriver(app, name, async (driver) => (await readVersion(driver)) > 0 && hasSettings(driver));

/** Whether a new inventory has yet to take over the replacement, which alone has the rows. */
async function isTakeoverDue(app: ClosedApp): Promise<boolean> {
  if (!(await isFilled(app, REPLACEMENT).catch(() => false))) return false;
  return isFilled(app, INVENTORY).then((filled) => !filled, isStorageFull);
}

/** Leaves the inventory as it is unless `fill` succeeds with something other than null. */
async function replaceInventory<T>(
  app: ClosedApp,
  fill: (replacement: Driver) => Promise<T>,
): Promise<T> {
  if (await isTakeoverDue(app)) throw new Refusal(recoveryCopy.takeoverDue);
  const dropReplacement = (): Promise<void> => removeDatabase(app, REPLACEMENT);
  await dropReplacement();
  await app.files.reserve.spend();
  const result = await withDriver(app, REPLACEMENT, fill).catch(async (error: unknown) => {
    await dropReplacement();
    throw error;
  });
  await (result === null ? dropReplacement() : retireInventory(app));
  return result;
}

async function copyIfReadable(
  { files }: ClosedApp,
  replacement: Driver,
  tables: readonly string[],
): Promise<void> {
  for (const table of tables) {
    try {
      await copyTables(replacement, INVENTORY, (name) => name === table);
    } catch (error) {
      // SQLite words a failed read like a full storage.
      if (isStorageFull(error) && !(await files.reserve.hasRoomBeside())) throw error;
    }
  }
}

async function beginEmpty(app: ClosedApp, replacement: Driver): Promise<AppContext> {
  const context = { ...app, db: await openDatabase(replacement) };
  // This makes SQLite read what is left of a file that is cut short.
  await replacement.exec('PRAGMA writable_schema = ON');
  await copyIfReadable(app, replacement, DEVICE_TABLES);
  await replacement.exec('PRAGMA writable_schema = OFF');
  await setAsideUnknownFiles(context);
  await prepareSettings(context);
  await changeSettings(context, { onboarded: true });
  return context;
}

/** Copies the rows to a new file, whose indexes are built anew. Fails if any of the owner's is lost. */
export async function repairInventory(app: ClosedApp): Promise<void> {
  const version = await withDriver(app, INVENTORY, readVersion);
  await replaceInventory(app, async (replacement) => {
    await migrate(replacement, MIGRATIONS.slice(0, version));
    await copyTables(
      replacement,
      INVENTORY,
      (table) => !isIndexTable(table) && !DISPENSABLE_TABLES.includes(table),
    );
    await copyIfReadable(app, replacement, DISPENSABLE_TABLES);
    await (await openDatabase(replacement)).write(markIndexStale);
  });
}

export async function startEmpty(app: ClosedApp): Promise<void> {
  await replaceInventory(app, (replacement) => beginEmpty(app, replacement));
}

/** Null if the owner picks nothing or declines. */
export async function restoreToNewFile(
  app: ClosedApp,
  controls: RestoreControls,
): Promise<Manifest | null> {
  const picking = app.files.hold();
  try {
    // First, since a browser opens its picker only just after a tap.
    const picked = await picking.pick(PICKABLE_AS_BACKUP);
    if (!picked) return null;
    return await replaceInventory(app, async (replacement) => {
      const context = await beginEmpty(app, replacement);
      return withFiles(context, (hold) => restoreFrom(context, hold, picked.path, controls));
    });
  } finally {
    await Promise.allSettled(picking.end().map((path) => app.files.remove(path)));
  }
}
