/** Any part may be missing, the name too. */
export interface Product {
  name: string | null;
  brand: string | null;
  imageUrl: string | null;
}

export type LookupOutcome =
  { outcome: 'found'; product: Product } | { outcome: 'unknown' | 'busy' | 'noAnswer' };

/** Neither call throws. */
export interface ProductLookup {
  /** True for made-up products, which the screen must say. */
  isStandIn: boolean;
  find: (code: string, signal: AbortSignal) => Promise<LookupOutcome>;
  image: (url: string, signal: AbortSignal) => Promise<Uint8Array | null>;
}
