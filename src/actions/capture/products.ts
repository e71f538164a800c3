import { lookupForms } from '@/core/barcode';
import type { PhotoFile } from '@/core/model';
import { readItem, writeItems } from '@/repositories/items';
import type { FileHold } from '@/services/files/types';
import type { LookupOutcome } from '@/services/productLookup/types';

import type { AppContext } from '../context';
import { followItemChanges } from '../derived';
import { storePhoto } from '../files/images';
import { withFiles } from '../files/release';

export type Lookup = LookupOutcome | { outcome: 'offline' };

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

export interface ProductRequest {
  code: string;
  answer: Promise<Lookup>;
  /** Null if the product has none, or it cannot be fetched. */
  picture: Promise<Uint8Array | null>;
}

/** Asks for a product and then for its picture. Neither promise rejects. */
export function requestProduct(
  context: AppContext,
  code: string,
  signal: AbortSignal,
): ProductRequest {
  const answer = lookUpBarcode(context, code, signal).catch((): Lookup => ({
    outcome: 'noAnswer',
  }));
  const picture = answer
    .then((lookup) => {
      const url = lookup.outcome === 'found' && lookup.product.imageUrl;
      return url ? context.productLookup.image(url, signal) : null;
    })
    .catch(() => null);
  return { code, answer, picture };
}

export async function storeProductPicture(
  context: AppContext,
  hold: FileHold,
  bytes: Uint8Array,
): Promise<PhotoFile> {
  const file = await hold.create('temporary', 'jpg');
  await file.write(bytes).finally(file.close);
  return storePhoto(context, hold, file.path);
}

/** Gives a saved item its picture when that arrives, if it still has the code and no photo. */
export async function attachLatePicture(
  context: AppContext,
  itemId: string,
  { code, picture }: ProductRequest,
): Promise<void> {
  const bytes = await picture;
  if (!bytes) return;
  await withFiles(context, async (hold) => {
    const photo = await storeProductPicture(context, hold, bytes);
    await context.db.write(async (sql) => {
      const item = await readItem(sql, itemId);
      if (item?.barcode !== code || item.photos.length > 0) return;
      const seqs = await writeItems(sql, [{ ...item, photos: [photo] }], context.newId);
      await followItemChanges(context, sql, seqs);
    });
  });
}
