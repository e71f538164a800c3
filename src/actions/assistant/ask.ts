import type { Answer, CreditBalance, CreditsRequest } from '@/core/assist/wire';
import { dayAt, dayFormatter } from '@/core/days';
import type { ItemEntry } from '@/core/itemEntry';
import { isPremiumAt } from '@/core/premium';
import { Refusal } from '@/core/refusal';
import { assistantCopy } from '@/i18n/assistant';
import { commonCopy } from '@/i18n/common';
import { writeCredits } from '@/repositories/credits';
import { readEntitlement } from '@/repositories/entitlement';
import { readSettings } from '@/repositories/settings';
import type { NoAnswer } from '@/services/assistant/types';

import type { AppContext } from '../context';
import { gatherEvidence, type Errand } from './evidence';

/** Every call gets its device id here, so none is made without the owner's consent. */
async function clearToSend({
  db,
  clock,
  assistant,
  network,
}: AppContext): Promise<{ sender: CreditsRequest; currency: string }> {
  const { aiEnabled, deviceId, currency } = await db.read(readSettings);
  if (!aiEnabled) throw new Refusal(assistantCopy.turnedOff);
  if (!assistant.hasServer) throw new Refusal(assistantCopy.noServer);
  if (!(await network.isOnline())) throw new Refusal(commonCopy.needsInternet);
  const entitlement = await db.read(readEntitlement);
  const paymentRef = isPremiumAt(entitlement, clock.now()) && entitlement.paymentRef;
  return { sender: { deviceId, purchase: paymentRef ? { paymentRef } : undefined }, currency };
}

export function renewalDay({ locale }: AppContext, { periodEnd }: CreditBalance): string {
  return dayFormatter(locale.tag)(dayAt(periodEnd));
}

function refusalFor(context: AppContext, { error, balance }: NoAnswer): Refusal {
  if (error === 'no_credits' && balance) {
    return new Refusal(assistantCopy.noCredits(renewalDay(context, balance)));
  }
  const messages: Partial<Record<NoAnswer['error'], string>> = {
    unreachable: commonCopy.needsInternet,
    too_many_requests: assistantCopy.busy,
    daily_cap: assistantCopy.dailyCap,
  };
  return new Refusal(messages[error] ?? assistantCopy.unreadable);
}

export async function refreshCredits(context: AppContext): Promise<void> {
  const reply = await context.assistant.credits((await clearToSend(context)).sender);
  if ('error' in reply) throw refusalFor(context, reply);
  await context.db.write((sql) => writeCredits(sql, reply));
}

/** Spends a credit on a suggestion. It changes nothing on the device but the mirrored balance. */
export async function askAssistant(
  context: AppContext,
  errand: Errand,
  entry: ItemEntry,
): Promise<Answer> {
  const evidence = await gatherEvidence(context, errand, entry);
  const { sender, currency } = await clearToSend(context);
  const reply = await context.assistant.assist({
    ...sender,
    requestId: context.newId(),
    task: errand.task,
    currency,
    ...evidence,
  });
  const { balance } = reply;
  if (balance) await context.db.write((sql) => writeCredits(sql, balance));
  if ('error' in reply) throw refusalFor(context, reply);
  if (reply.suggestion.task !== errand.task) throw new Refusal(assistantCopy.unreadable);
  return reply;
}
