import type { Entitlement } from '@/core/model';

export interface Offer {
  price: string;
  /** True where no store is behind the offer and nothing is charged. */
  isTest: boolean;
}

export type PurchaseResult =
  | { outcome: 'success'; entitlement: Entitlement }
  | { outcome: 'cancel' | 'failure' | 'nothingToRestore' };

export interface Billing {
  getOffer: () => Promise<Offer>;
  purchase: () => Promise<PurchaseResult>;
  restore: () => Promise<PurchaseResult>;
  /** What the store says now, or null where it cannot say. */
  entitlement: () => Promise<Entitlement | null>;
}
