import type { ProductLookup } from './types';

export function createProductLookup(): ProductLookup {
  return {};
}
