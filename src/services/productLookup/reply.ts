import * as z from 'zod/mini';

import { LIMITS } from '@/core/limits';
import { clipLine } from '@/core/text';

import type { LookupOutcome } from './types';

// Volunteers enter the data, and one odd field must not cost the others.
const text = z.catch(z.string(), '');
const REPLY = z.union([
  z.object({ status: z.literal(0) }),
  z.object({
    status: z.literal(1),
    product: z.catch(z.object({ product_name: text, brands: text, image_url: text }), {
      product_name: '',
      brands: '',
      image_url: '',
    }),
  }),
]);

const line = (value: string): string | null => clipLine(value, LIMITS.nameLength) || null;

/** Reads the body of an Open Food Facts product reply. */
export function readReply(body: unknown): LookupOutcome {
  const { data } = REPLY.safeParse(body);
  if (!data) return { outcome: 'noAnswer' };
  if (data.status === 0) return { outcome: 'unknown' };
  const { product_name: name, brands, image_url: imageUrl } = data.product;
  // The first brand is the product's own; owners and retailers follow it.
  const brand = brands.split(',').map(line).find(Boolean) ?? null;
  return { outcome: 'found', product: { name: line(name), brand, imageUrl: imageUrl || null } };
}
