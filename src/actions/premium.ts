import { instantAt } from '@/core/days';
import type { Entitlement } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { commonCopy } from '@/i18n/common';
import { premiumCopy } from '@/i18n/premium';
import { writeEntitlement } from '@/repositories/entitlement';

import type { AppContext } from './context';

function record({ db, clock }: AppContext, entitlement: Entitlement): Promise<void> {
  return db.write((sql) => writeEntitlement(sql, entitlement, instantAt(clock.now())));
}

async function askStore(context: AppContext, request: 'purchase' | 'restore'): Promise<void> {
  if (!(await context.network.isOnline())) throw new Refusal(commonCopy.needsInternet);
  const result = await context.billing[request]();
  if (result.outcome !== 'success') throw new Refusal(premiumCopy.refusals[result.outcome]);
  await record(context, result.entitlement);
}

export const buyPremium = (context: AppContext): Promise<void> => askStore(context, 'purchase');
export const restorePurchase = (context: AppContext): Promise<void> => askStore(context, 'restore');

/** Keeps what is stored where the store cannot say, so that Premium works offline. */
export async function checkEntitlement(context: AppContext): Promise<void> {
  const entitlement = await context.billing.entitlement();
  if (entitlement) await record(context, entitlement);
}
