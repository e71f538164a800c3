import { randomUUID } from 'node:crypto';

import { buyPremium } from '@/actions/premium';
import { prepareSettings } from '@/actions/settings';
import type { DeviceLocale } from '@/core/model';
import { openDatabase } from '@/db/database';
import type { Driver } from '@/db/types';
import { createLocalBilling } from '@/services/billing/localBilling';

import { LOCALES } from './locales';
import { openNodeDriver } from './nodeDriver';
import { createAssistantStandIn } from './standIns/assistant';
import { createDriveStandIn } from './standIns/drive';
import { createFileStoreStandIn } from './standIns/files';
import { createImagesStandIn } from './standIns/images';
import { createNetworkStandIn } from './standIns/network';
import { createNotifierStandIn } from './standIns/notifier';
import { createPrinterStandIn } from './standIns/printer';
import { createProductLookupStandIn } from './standIns/productLookup';
import { createSharingStandIn } from './standIns/sharing';

interface TestOptions {
  /** Any text that `Date` reads; without a zone it is local time. */
  now?: string;
  premium?: boolean;
  locale?: DeviceLocale;
  driver?: Driver;
}

/** The app without its screens: real SQLite, a clock that tests move, and stand-ins. */
export async function createTestContext({
  now = '2027-01-06T12:00:00',
  premium = false,
  locale = LOCALES.us,
  driver = openNodeDriver(),
}: TestOptions = {}) {
  let time = new Date(now).getTime();
  const context = {
    db: await openDatabase(driver),
    clock: {
      now: () => time,
      set: (to: string | number) => void (time = new Date(to).getTime()),
      advance: (milliseconds: number) => void (time += milliseconds),
    },
    locale,
    newId: (): string => randomUUID(),
    assistant: createAssistantStandIn(),
    billing: createLocalBilling(randomUUID),
    drive: createDriveStandIn(),
    files: createFileStoreStandIn(),
    images: createImagesStandIn(),
    network: createNetworkStandIn(),
    notifier: createNotifierStandIn(),
    printer: createPrinterStandIn(),
    productLookup: createProductLookupStandIn(),
    sharing: createSharingStandIn(),
  };
  await prepareSettings(context);
  if (premium) await buyPremium(context);
  return context;
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
