import type { Entitlement } from './model';

export const FREE_TIER: Entitlement = { premium: false, paymentRef: null, validUntil: null };

export function isPremiumAt({ premium, validUntil }: Entitlement, now: number): boolean {
  return premium && (validUntil === null || Date.parse(validUntil) > now);
}

/** Begins the payment reference of a purchase that no store was behind. */
export const TEST_PAYMENT_PREFIX = 'test-';
