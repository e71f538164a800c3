import { lookupForms } from '@/core/barcode';
import type { PhotoFile } from '@/core/model';
import type { FileHold } from '@/services/files/types';
import type { LookupAnswer } from '@/services/productLookup/types';

import type { AppContext } from '../context';
import { storePhoto } from '../files/images';

export type Lookup = LookupAnswer | { outcome: 'offline' };

export async function lookUpBarcode(
  { network, productLookup }: AppContext,
  code: string,
  signal: AbortSignal,
): Promise<Lookup> {
  if (!(await network.isOnline())) return { outcome: 'offline' };
  for (const form of lookupForms(code)) {
    const answer = await productLookup.find(form, signal);
    if (answer.outcome !== 'unknown') return answer;
  }
  return { outcome: 'unknown' };
}

/** Null if the image cannot be fetched. */
export async function storeProductImage(
  context: AppContext,
  hold: FileHold,
  url: string,
  signal: AbortSignal,
): Promise<PhotoFile | null> {
  const bytes = await context.productLookup.image(url, signal);
  if (!bytes) return null;
  const file = await hold.create('temporary', 'jpg');
  await file.write(bytes).finally(file.close);
  return storePhoto(context, hold, file.path);
}
