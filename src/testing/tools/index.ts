import type { AppContext } from '@/actions/context';
import type { PropertyInput } from '@/actions/properties';
import { buyPremium, checkEntitlement } from '@/actions/premium';
import { changeSettings } from '@/actions/settings';
import { openExpoDriver } from '@/db/expoDriver';
import type { LocalBilling } from '@/services/billing/localBilling';

import { observeClause } from '../driverContract';
import { fill, type Seed } from '../fill';
import { fillGenerated } from '../generate';
import { seedsFromCsv } from '../productsCsv';
import { assistantTools } from './assistant';
import { backupTools } from './backup';
import { captureTools } from './capture';
import { remindersTools } from './reminders';
import { reportsTools } from './reports';
import { searchTools } from './search';

function toolsFor(context: AppContext) {
  const billing = context.billing as LocalBilling;
  return {
    context,
    fill: (seeds: Seed[], properties?: PropertyInput[]) => fill(context, seeds, properties),
    fillGenerated: async (count: number, seed?: number) =>
      (await fillGenerated(context, count, seed)).length,
    fillFromCsv: async (csv: string) => (await fill(context, seedsFromCsv(csv))).length,
    changeSettings: (changes: Parameters<typeof changeSettings>[1]) =>
      changeSettings(context, changes),
    buyPremium: () => buyPremium(context),
    answerPurchasesWith: billing.answerWith,
    lapsePremium() {
      billing.lapse();
      return checkEntitlement(context);
    },
    observeDriverClause: async (name: string) =>
      observeClause(name, await openExpoDriver('contract.db')),
    assistant: assistantTools(context),
    backup: backupTools(context),
    capture: captureTools(context),
    reminders: remindersTools(context),
    reports: reportsTools(context),
    search: searchTools(context),
  };
}

export type TestTools = ReturnType<typeof toolsFor>;

export function exposeTestTools(context: AppContext): void {
  Object.assign(globalThis, { testTools: toolsFor(context) });
}
