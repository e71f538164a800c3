import type { ProductLookup } from '@/services/productLookup/types';

export function createProductLookupStandIn(): ProductLookup {
  return {};
}
