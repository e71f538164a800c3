import { openURL } from 'expo-linking';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { lookUpBarcode, storeProductImage, type Lookup } from '@/actions/capture/products';
import type { ItemEntry } from '@/core/itemEntry';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';
import { describeError } from '@/i18n/problems';
import { OPEN_FOOD_FACTS_URL } from '@/services/productLookup/openFoodFacts';
import type { Product } from '@/services/productLookup/types';
import { Banner } from '@/ui/Banner';
import { showError } from '@/ui/toast';

import type { EntryFilesProps } from '../entry/types';

const copy = captureCopy.lookup;
const WORTH_RETRYING: Stage[] = ['offline', 'busy', 'noAnswer'];

type Stage = Lookup['outcome'] | 'looking' | 'nameless';

/** Looks a barcode up while it is mounted, and fills only the fields that are still empty. */
export function ProductBanner({
  code,
  onChange,
  draft,
}: Omit<EntryFilesProps, 'entry'> & { code: string }): ReactElement {
  const app = useApp();
  const [attempt, setAttempt] = useState(0);
  const [stage, setStage] = useState<Stage>('looking');
  const [imageNote, setImageNote] = useState<string | null>(null);

  function fill(signal: AbortSignal, change: (entry: ItemEntry) => Partial<ItemEntry>): void {
    if (!signal.aborted) onChange((entry) => (entry.barcode === code ? change(entry) : {}));
  }

  async function fillImage({ imageUrl }: Product, signal: AbortSignal): Promise<string | null> {
    if (!imageUrl) return null;
    setImageNote(copy.fetchingImage);
    const photo = await draft.store((hold) => storeProductImage(app, hold, imageUrl, signal));
    if (!photo) return copy.noImage;
    fill(signal, ({ photos }) => (photos.length === 0 ? { photos: [photo] } : {}));
    return null;
  }

  const onAnswer = useEffectEvent(async (answer: Lookup, signal: AbortSignal) => {
    if (signal.aborted) return;
    if (answer.outcome !== 'found') return setStage(answer.outcome);
    const { product } = answer;
    fill(signal, ({ name, brand }) => ({
      name: name || (product.name ?? ''),
      brand: brand || (product.brand ?? ''),
    }));
    setStage(product.name ? 'found' : 'nameless');
    setImageNote(
      await fillImage(product, signal).catch(
        (error: unknown) => `${copy.noImage} ${describeError(error)}`,
      ),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    lookUpBarcode(app, code, controller.signal)
      .then((answer) => onAnswer(answer, controller.signal))
      .catch(() => setStage('noAnswer'));
    return () => controller.abort();
  }, [app, code, attempt]);

  function retry(): void {
    setStage('looking');
    setAttempt(attempt + 1);
  }

  const { isStandIn } = app.productLookup;
  const failed = WORTH_RETRYING.includes(stage);
  const credited = !isStandIn && (stage === 'found' || stage === 'nameless');
  const source = {
    label: copy.source,
    onPress: () => void openURL(`${OPEN_FOOD_FACTS_URL}/product/${code}`).catch(showError),
  };
  return (
    <Banner
      tone={failed ? 'warning' : 'accent'}
      actions={failed ? [{ label: commonCopy.retry, onPress: retry }] : credited ? [source] : []}
    >
      {[isStandIn && copy.standIn, copy[stage], credited && copy.credit, imageNote]
        .filter(Boolean)
        .join(' ')}
    </Banner>
  );
}
