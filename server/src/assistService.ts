import { createHash } from 'node:crypto';

import {
  suggestionSchema,
  type Answer,
  type AssistRequest,
  type CreditBalance,
  type CreditsRequest,
  type ErrorCode,
  type Failure,
  type Suggestion,
} from '@/core/assist/wire';

import type { Account, Ledger } from './ledger/ledger';
import type { Ticket } from './ledger/repeats';
import { logFault } from './log';
import type { Model } from './models/types';
import type { PurchaseVerifier } from './purchases';

interface AssistServiceParts {
  ledger: Ledger;
  model: Model;
  verifier: PurchaseVerifier;
  monthlyCredits: { free: number; premium: number };
  timeoutMs: number;
}

/** Trades credits for answers, knowing nothing of HTTP. */
export interface AssistService {
  credits: (request: CreditsRequest) => Promise<CreditBalance>;
  /** `hungUp` aborts when the caller stops waiting, who then pays nothing. */
  assist: (request: AssistRequest, hungUp: AbortSignal) => Promise<Answer | Failure>;
}

const blankAsNull = ([key, value]: [string, unknown]): [string, unknown] => [
  key,
  typeof value === 'string' && value.trim() === '' ? null : value,
];

/** Without the purchase, which may change between two tries. */
function ticketOf({ deviceId, requestId, task, currency, text, file }: AssistRequest): Ticket {
  const hash = createHash('sha256')
    .update(JSON.stringify([deviceId, requestId, task, currency, text, file?.mime]))
    .update(file?.data ?? '', 'latin1');
  return { requestId, contentHash: hash.digest('hex') };
}

export function createAssistService({
  ledger,
  model,
  verifier,
  monthlyCredits,
  timeoutMs,
}: AssistServiceParts): AssistService {
  async function accountOf({ deviceId, purchase }: CreditsRequest): Promise<Account> {
    const isPremium = purchase && (await verifier.isPremium(purchase.paymentRef, deviceId));
    return { deviceId, allowance: monthlyCredits[isPremium ? 'premium' : 'free'] };
  }

  async function consult(
    { task, currency, text, file }: AssistRequest,
    hungUp: AbortSignal,
  ): Promise<Suggestion | ErrorCode> {
    const patience = new AbortController();
    const giveUp = (): void => patience.abort();
    const timer = setTimeout(giveUp, timeoutMs);
    hungUp.addEventListener('abort', giveUp);
    try {
      hungUp.throwIfAborted();
      const fields = await model.ask({ task, currency, text, file }, patience.signal);
      const answer = Object.fromEntries(Object.entries(fields ?? {}).map(blankAsNull));
      return suggestionSchema.safeParse({ ...answer, task }).data ?? 'malformed_answer';
    } catch (error) {
      logFault('The model call', error);
      return patience.signal.aborted ? 'model_timeout' : 'model_error';
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    credits: async (request) => ledger.balance(await accountOf(request)),

    async assist(request, hungUp) {
      const account = await accountOf(request);
      const fail = async (error: ErrorCode): Promise<Failure> => ({
        error,
        balance: await ledger.balance(account),
      });

      const hold = await ledger.hold(account, ticketOf(request));
      if (hold === 'under_way') return { ...(await fail('already_charged')), underWay: true };
      if (typeof hold === 'string') return fail(hold);
      const outcome = await consult(request, hungUp);
      if (typeof outcome !== 'string' && (await hold.settle())) {
        return { suggestion: outcome, balance: hold.balance, sample: model.isStandIn };
      }
      await hold.refund();
      return fail(typeof outcome === 'string' ? outcome : 'model_timeout');
    },
  };
}
