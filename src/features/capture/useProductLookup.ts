import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  attachLatePicture,
  requestProduct,
  storeProductPicture,
  type Lookup,
  type ProductRequest,
} from '@/actions/capture/products';
import type { ItemEntry } from '@/core/itemEntry';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { describeError } from '@/i18n/problems';
import { showFailure } from '@/ui/toast';

import type { EntryFilesProps } from '../entry/types';

const copy = captureCopy.lookup;
const pictureFailure = (error: unknown): string => `${copy.noImage} ${describeError(error)}`;

export interface LookupState {
  stage: Lookup['outcome'] | 'looking' | 'nameless';
  pictureNote: string | null;
  retry: () => void;
  /** Takes a save that gives the item's id, so that a picture still on its way can follow it. */
  followSave: (saving: Promise<string>) => Promise<string>;
}

/** Looks a product's code up, and fills only the fields that are still empty. */
export function useProductLookup(
  code: string | null,
  { onChange, draft }: Omit<EntryFilesProps, 'entry'>,
): LookupState {
  const app = useApp();
  const [attempt, setAttempt] = useState(0);
  const [stage, setStage] = useState<LookupState['stage']>('looking');
  const [pictureNote, setPictureNote] = useState<string | null>(null);
  /** The request that the form is still waiting for. */
  const awaited = useRef<ProductRequest>(null);

  const fillFrom = useEffectEvent(async (request: ProductRequest): Promise<string | null> => {
    function fill(change: (entry: ItemEntry) => Partial<ItemEntry>): void {
      if (awaited.current !== request) return;
      onChange((entry) => (entry.barcode === request.code ? change(entry) : {}));
    }
    const answer = await request.answer;
    if (awaited.current !== request) return null;
    setStage(answer.outcome === 'found' && !answer.product.name ? 'nameless' : answer.outcome);
    if (answer.outcome !== 'found') return null;
    const { product } = answer;
    fill(({ name, brand }) => ({
      name: name || (product.name ?? ''),
      brand: brand || (product.brand ?? ''),
    }));
    if (!product.imageUrl) return null;

    setPictureNote(copy.fetchingImage);
    const bytes = await request.picture;
    if (!bytes) return copy.noImage;
    if (awaited.current !== request) return null;
    const photo = await draft.store((hold) => storeProductPicture(app, hold, bytes));
    if (photo) fill(({ photos }) => (photos.length === 0 ? { photos: [photo] } : {}));
    // The owner has it now, and may remove it for good.
    awaited.current = null;
    return null;
  });

  useEffect(() => {
    if (code === null) return;
    const controller = new AbortController();
    const request = (awaited.current = requestProduct(app, code, controller.signal));
    void fillFrom(request).catch(pictureFailure).then(setPictureNote);
    return () => {
      if (awaited.current === request) controller.abort();
      awaited.current = null;
    };
  }, [app, code, attempt]);

  return {
    stage,
    pictureNote,
    retry() {
      setStage('looking');
      setAttempt(attempt + 1);
    },
    async followSave(saving) {
      const request = awaited.current;
      const id = await saving;
      awaited.current = null;
      if (request) {
        attachLatePicture(app, id, request).catch((error) => showFailure(pictureFailure(error)));
      }
      return id;
    },
  };
}
