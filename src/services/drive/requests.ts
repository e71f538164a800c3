import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import * as z from 'zod/mini';

import { Refusal } from '@/core/refusal';
import { driveCopy } from '@/i18n/backup';
import { commonCopy } from '@/i18n/common';

// Long enough for one chunk on a poor mobile connection.
const TIMEOUT_MS = 120_000;
const RETRIES = 5;
const RATE_LIMITS = ['userRateLimitExceeded', 'rateLimitExceeded'];

export type Wait = (milliseconds: number) => Promise<void>;
export type Reply = AxiosResponse<unknown>;

/** A failure that may pass if the request is made again later. */
export class Hiccup extends Refusal {}

// Drive's form, and the token endpoint's.
const errorBody = z.object({
  error: z.union([z.object({ errors: z.array(z.object({ reason: z.string() })) }), z.string()]),
});

export function reasonOf({ data, config, status }: Reply): string {
  let body = data;
  try {
    if (config.responseType === 'arraybuffer') {
      body = JSON.parse(strFromU8(new Uint8Array(data as ArrayBuffer)));
    }
  } catch {
    // A proxy's page has no reason to give.
  }
  const error = errorBody.safeParse(body).data?.error;
  return (typeof error === 'string' ? error : error?.errors[0]?.reason) ?? `HTTP ${status}`;
}

export const refusalOf = (reply: Reply): Refusal =>
  new Refusal(driveCopy.refusals.refused(reasonOf(reply)));

export function bodyOf<T>(reply: Reply, schema: z.ZodMiniType<T>): T {
  const body = reply.status === 200 ? schema.safeParse(reply.data).data : undefined;
  if (body === undefined) throw refusalOf(reply);
  return body;
}

/** One request. Throws for the failures that mean the same whatever was asked. */
export async function send(request: AxiosRequestConfig): Promise<Reply> {
  const reply = await axios
    .request<unknown>({ timeout: TIMEOUT_MS, validateStatus: null, ...request })
    .catch((error: unknown) => {
      const isDrop = isAxiosError(error) && !request.signal?.aborted;
      throw isDrop ? new Hiccup(commonCopy.needsInternet) : error;
    });
  const reason = reply.status === 403 ? reasonOf(reply) : '';
  if (reason === 'storageQuotaExceeded') throw new Refusal(driveCopy.refusals.full);
  if (reply.status === 429 || reply.status >= 500 || RATE_LIMITS.includes(reason)) {
    throw new Hiccup(driveCopy.refusals.busy);
  }
  return reply;
}

/** Tries again after a hiccup: after 1, 2, 4, 8 and 16 seconds, each with up to one more. */
export async function withBackOff<T>(
  wait: Wait,
  attempt: (isRetry: boolean) => Promise<T>,
): Promise<T> {
  for (let retry = 0; ; retry += 1) {
    try {
      return await attempt(retry > 0);
    } catch (error) {
      if (!(error instanceof Hiccup) || retry === RETRIES) throw error;
      await wait((2 ** retry + Math.random()) * 1000);
    }
  }
}
