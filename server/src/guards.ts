import { isIPv6 } from 'node:net';
import { finished } from 'node:stream/promises';

import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';

import { ERROR_STATUS, type Failure } from '@/core/assist/wire';
import type { Clock } from '@/core/model';

const MINUTE_MS = 60_000;
const BUSY_SECONDS = 5;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const incomingOf = (c: Context): HttpBindings['incoming'] | undefined =>
  (c.env as HttpBindings | undefined)?.incoming;

export function refuse(c: Context, failure: Failure): Response {
  return c.json(failure, ERROR_STATUS[failure.error]);
}

/** Phones send no Origin. A page needs a listed one, or to be served from this very port. */
export function onlyOrigins(allowed: readonly string[]): MiddlewareHandler {
  return async (c, next) => {
    const origin = c.req.header('origin');
    if (origin === undefined || allowed.includes(origin)) return next();
    // Any site can point its own name at this machine, so "its own" counts for loopback names only.
    const { host } = new URL(c.req.url);
    if (origin === `http://${host}` && LOOPBACK_HOST.test(host)) return next();
    return refuse(c, { error: 'origin_refused', detail: 'Add the origin to ALLOWED_ORIGINS' });
  };
}

/** An IPv6 subscriber owns a whole /64, so that counts as one address. */
function subscriberOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const gap = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...gap, ...tail]
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

/** Each proxy appends the address that it saw; entries before ours are the caller's own claim. */
function callerOf(c: Context, trustedProxies: number): string {
  const peer = incomingOf(c)?.socket.remoteAddress ?? '';
  const hops = [...(c.req.header('x-forwarded-for')?.split(',') ?? []), peer];
  return subscriberOf(hops.at(-1 - trustedProxies)?.trim() ?? peer);
}

export function rateLimit(
  perMinute: number,
  trustedProxies: number,
  clock: Clock,
): MiddlewareHandler {
  const windows = new Map<string, { endsAt: number; requests: number }>();
  return async (c, next) => {
    const now = clock.now();
    // A map keeps the order of insertion, so the windows that have ended come first.
    for (const [address, { endsAt }] of windows) {
      // One that ends more than a minute ahead was opened by a clock that was wrong.
      if (endsAt > now && endsAt <= now + MINUTE_MS) break;
      windows.delete(address);
    }
    const caller = callerOf(c, trustedProxies);
    const current = windows.get(caller) ?? { endsAt: now + MINUTE_MS, requests: 0 };
    windows.set(caller, current);
    current.requests += 1;
    if (current.requests <= perMinute) return next();
    c.header('Retry-After', String(Math.ceil((current.endsAt - now) / 1000)));
    return refuse(c, { error: 'too_many_requests' });
  };
}

/** Phones read no reply before they have sent everything, and would take a closed socket for no internet. */
async function discardBody(c: Context): Promise<void> {
  const incoming = incomingOf(c);
  if (incoming) await finished(incoming.resume()).catch(() => undefined);
}

/**
 * Bounds the bodies that are in memory together. One may take half of what is free, so large ones
 * leave room for small ones. One that does not state its length counts as the largest.
 */
export function bytesInFlight(budget: number, largest: number): MiddlewareHandler {
  let free = budget;
  return async (c, next) => {
    const stated = Number(c.req.header('content-length') ?? Infinity);
    const bytes = Math.min(stated, largest);
    if (bytes > free / 2) {
      if (stated <= largest) await discardBody(c);
      c.header('Retry-After', String(BUSY_SECONDS));
      return refuse(c, { error: 'too_many_requests' });
    }
    free -= bytes;
    return next().finally(() => (free += bytes));
  };
}
