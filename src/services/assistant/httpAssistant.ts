import type { ZodMiniType } from 'zod/mini';

import {
  answerSchema,
  ASSIST_LIMITS,
  ASSIST_ROUTES,
  balanceSchema,
  failureSchema,
} from '@/core/assist/wire';

import type { Assistant, NoAnswer } from './types';

/** An address of "/" is the page's own origin, and a blank one means that there is no server. */
export function createHttpAssistant(
  address: string,
  waitMs: number = ASSIST_LIMITS.waitMs,
): Assistant {
  const baseURL = address.trim();

  async function post<T>(
    url: string,
    body: object,
    schema: ZodMiniType<T>,
    signal?: AbortSignal,
  ): Promise<T | NoAnswer> {
    // One deadline for the whole exchange, which a trickle of bytes cannot extend.
    const deadline = new AbortController();
    const hangUp = (): void => deadline.abort();
    const timer = setTimeout(hangUp, waitMs);
    if (signal?.aborted) hangUp();
    signal?.addEventListener('abort', hangUp);
    try {
      const { default: axios } = await import('axios');
      const options = { baseURL, signal: deadline.signal, validateStatus: null };
      const { status, data } = await axios.post<unknown>(url, body, options);
      const parsed = status === 200 ? schema.safeParse(data) : failureSchema.safeParse(data);
      return parsed.data ?? { error: 'malformed_answer', isLost: true };
    } catch {
      return { error: deadline.signal.aborted ? 'model_timeout' : 'unreachable', isLost: true };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    hasServer: baseURL !== '',
    credits: (request) => post(ASSIST_ROUTES.credits, request, balanceSchema),
    assist: (request, signal) => post(ASSIST_ROUTES.assist, request, answerSchema, signal),
  };
}
