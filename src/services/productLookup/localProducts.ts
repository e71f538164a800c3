import { readReply } from './reply';
import type { ProductLookup } from './types';

/** Made up, under the prefix 200 that no real product carries. */
export const DEMO_PRODUCTS = {
  '2000000000015': { status: 1, product: { product_name: 'Hazelnut spread', brands: 'Acme' } },
  '2000000000022': { status: 1, product: { product_name: 'Green tea', brands: 'Leaf & Co' } },
};

/** Answers from maps: barcode to reply, and image URL to bytes. */
export function createLocalProducts(
  replies: Record<string, unknown>,
  images: Record<string, Uint8Array> = {},
): ProductLookup {
  return {
    isStandIn: true,
    find: async (code) => readReply(replies[code] ?? { status: 0 }),
    image: async (url) => images[url] ?? null,
  };
}
