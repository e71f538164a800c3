import { randomUUID } from 'expo-crypto';

import type { AppContext } from '@/actions/context';
import { openInventory, type ClosedApp } from '@/actions/recovery/opening';
import type { DamagedDatabaseError } from '@/db/damage';
import { exposeTestTools } from '@/providers/testTools';
import { createServices } from '@/services';
import { followDevice } from '@/services/device';
import { readDeviceLocale } from '@/services/locale';
import { claimStorage } from '@/services/storage';
import { databaseFiles } from '@/services/storage/databaseFiles';
import { observable } from '@/ui/observable';

/** The first damage that SQLite has reported since the screens last opened the database. */
export const damage = observable<DamagedDatabaseError | null>(null);

let closedApp: ClosedApp | undefined;
let opening: Promise<AppContext> | null = null;
let closedUntil: Promise<unknown> = Promise.resolve();

const withoutDatabase = (): ClosedApp =>
  (closedApp ??= {
    ...createServices(),
    clock: { now: () => Date.now() },
    locale: readDeviceLocale(),
    newId: randomUUID,
    databaseFiles,
  });

async function open(): Promise<AppContext> {
  await closedUntil;
  followDevice();
  await claimStorage();
  const context = await openInventory(withoutDatabase(), (error) =>
    damage.set(damage.get() ?? error),
  );
  exposeTestTools(context);
  return context;
}

/** The one context, shared by the screens and background work. After a failure it tries afresh. */
export function openApp(): Promise<AppContext> {
  opening ??= open().catch((error: unknown) => {
    opening = null;
    throw error;
  });
  return opening;
}

/** Closes the database. Nothing can open it again before the job has ended. */
export function whileClosed<T>(job: (app: ClosedApp) => Promise<T>): Promise<T> {
  const closing = opening?.then(({ db }) => db.close());
  opening = null;
  const result = Promise.allSettled([closing, closedUntil]).then(() => job(withoutDatabase()));
  closedUntil = result.catch(() => undefined);
  return result;
}
