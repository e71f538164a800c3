import { createLocalProducts } from '@/services/productLookup/localProducts';
import type { ProductLookup } from '@/services/productLookup/types';

interface Maps {
  replies: Record<string, unknown>;
  images: Record<string, Uint8Array>;
}

export function createProductLookupStandIn(): ProductLookup & Maps {
  const maps: Maps = { replies: {}, images: {} };
  return { ...createLocalProducts(maps.replies, maps.images), ...maps };
}
