import {
  ASSIST_LIMITS,
  type Answer,
  type AssistRequest,
  type CreditBalance,
  type CreditsRequest,
} from '@/core/assist/wire';
import type { ItemEntry } from '@/core/itemEntry';
import { isPremiumAt } from '@/core/premium';
import { Refusal } from '@/core/refusal';
import { timeFormats } from '@/core/reminders/formats';
import { localTimeAt } from '@/core/reminders/localTime';
import { assistantCopy } from '@/i18n/assistant';
import { commonCopy } from '@/i18n/common';
import { writeCredits } from '@/repositories/credits';
import { readEntitlement } from '@/repositories/entitlement';
import { readSettings } from '@/repositories/settings';
import type { NoAnswer } from '@/services/assistant/types';

import type { AppContext } from '../context';
import { gatherEvidence, type Errand } from './evidence';

/** Every call gets its device id here, so none is made without the owner's consent. */
async function clearToSend({ db, clock, assistant, network }: AppContext): Promise<CreditsRequest> {
  const { aiEnabled, deviceId } = await db.read(readSettings);
  if (!aiEnabled) throw new Refusal(assistantCopy.turnedOff);
  if (!assistant.hasServer) throw new Refusal(assistantCopy.noServer);
  if (!(await network.isOnline())) throw new Refusal(commonCopy.needsInternet);
  const entitlement = await db.read(readEntitlement);
  const paymentRef = isPremiumAt(entitlement, clock.now()) && entitlement.paymentRef;
  return { deviceId, purchase: paymentRef ? { paymentRef } : undefined };
}

/** One question to the server. Under its `requestId` it costs one credit, however often it is sent. */
export interface Inquiry {
  errand: Errand;
  content: Omit<AssistRequest, keyof CreditsRequest | 'requestId'>;
  requestId: string;
  /** From then on the server refuses it, if it has charged it. */
  lapsesAt: number;
}

/** No verdict came back, so the server may have answered and charged. */
export class AnswerLost extends Refusal {
  constructor(
    message: string,
    readonly inquiry: Inquiry,
  ) {
    super(message);
  }
}

/** The server will not answer this inquiry again. */
export class InquiryClosed extends Refusal {}

/** Credits return at midnight UTC, which for most owners is in the middle of a day. */
export function renewalTime({ locale }: AppContext, { periodEnd }: CreditBalance): string {
  return timeFormats(locale).dayAndClock(localTimeAt(Date.parse(periodEnd)));
}

function messageFor(context: AppContext, { error, balance, underWay }: NoAnswer): string {
  if (error === 'no_credits' && balance)
    return assistantCopy.noCredits(renewalTime(context, balance));
  const messages: Partial<Record<NoAnswer['error'], string>> = {
    unreachable: commonCopy.needsInternet,
    too_many_requests: assistantCopy.busy,
    daily_cap: assistantCopy.dailyCap,
    already_charged: underWay ? assistantCopy.lost.underWay : assistantCopy.lost.closed,
  };
  return messages[error] ?? assistantCopy.unreadable;
}

export async function refreshCredits(context: AppContext): Promise<void> {
  const reply = await context.assistant.credits(await clearToSend(context));
  if ('error' in reply) throw new Refusal(messageFor(context, reply));
  await context.db.write((sql) => writeCredits(sql, reply));
}

/** Changes nothing on the device but the mirrored balance. The server refunds a call that is aborted. */
export async function sendInquiry(
  context: AppContext,
  inquiry: Inquiry,
  signal?: AbortSignal,
): Promise<Answer> {
  const { content, requestId } = inquiry;
  const sender = await clearToSend(context);
  const reply = await context.assistant.assist({ ...sender, requestId, ...content }, signal);
  const { balance } = reply;
  // The mirror is only a convenience: a full disk must not cost the answer.
  if (balance) await context.db.write((sql) => writeCredits(sql, balance)).catch(() => undefined);
  if (!('error' in reply)) {
    if (reply.suggestion.task !== content.task) throw new Refusal(assistantCopy.unreadable);
    return reply;
  }
  const message = messageFor(context, reply);
  if (reply.error === 'already_charged' && !reply.underWay) throw new InquiryClosed(message);
  if (!reply.isLost) throw new Refusal(message);
  refreshCredits(context).catch(() => undefined);
  throw new AnswerLost(message, inquiry);
}

/** Spends a credit on a suggestion, unless it repeats the inquiry whose answer was `lost`. */
export async function askAssistant(
  context: AppContext,
  errand: Errand,
  entry: ItemEntry,
  { lost, signal }: { lost?: Inquiry; signal?: AbortSignal } = {},
): Promise<Answer> {
  const evidence = await gatherEvidence(context, errand, entry);
  const { currency } = await context.db.read(readSettings);
  const content = { task: errand.task, currency, ...evidence };
  const now = context.clock.now();
  const isRepeat =
    lost && now < lost.lapsesAt && JSON.stringify(lost.content) === JSON.stringify(content);
  const { requestId, lapsesAt } = isRepeat
    ? lost
    : { requestId: context.newId(), lapsesAt: now + ASSIST_LIMITS.repeatWithinMs };
  return sendInquiry(context, { errand, content, requestId, lapsesAt }, signal);
}
