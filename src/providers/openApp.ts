import { randomUUID } from 'expo-crypto';

import type { AppContext } from '@/actions/context';
import { prepareSettings } from '@/actions/settings';
import { openDatabase } from '@/db/database';
import { openExpoDriver } from '@/db/expoDriver';
import { exposeTestTools } from '@/providers/testTools';
import { createServices } from '@/services';
import { followDevice } from '@/services/device';
import { readDeviceLocale } from '@/services/locale';
import { claimStorage } from '@/services/storage';

let opening: Promise<AppContext> | null = null;

async function open(): Promise<AppContext> {
  followDevice();
  await claimStorage();
  const context = {
    ...createServices(),
    clock: { now: () => Date.now() },
    locale: readDeviceLocale(),
    newId: randomUUID,
    db: await openDatabase(await openExpoDriver('inventory.db')),
  };
  try {
    await prepareSettings(context);
  } catch (error) {
    await context.db.close();
    throw error;
  }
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
