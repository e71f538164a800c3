import type { ReactElement } from 'react';

import type { ItemEntry } from '@/core/itemEntry';
import type { PhotoFile } from '@/core/model';
import { itemCopy } from '@/i18n/items';
import { Banner } from '@/ui/Banner';
import { confirmDiscard } from '@/ui/confirm';

import type { EntryProps } from '../entry/types';

const copy = itemCopy.photoQueue;

/** The first photo is this item's, and each of the others will be an item of its own. */
export function oneAtATime(photos: readonly PhotoFile[]): Partial<ItemEntry> {
  return { photos: photos.slice(0, 1), waitingPhotos: photos.slice(1) };
}

/** Offers to make an item of each of a new item's photos, and then says how many wait. */
export function PhotoQueue({
  entry,
  onChange,
  onSkip,
}: EntryProps & { onSkip: () => void }): ReactElement | null {
  const { name, photos, waitingPhotos = [] } = entry;
  async function skip(): Promise<void> {
    if (name === '' || (await confirmDiscard())) onSkip();
  }
  if (waitingPhotos.length > 0) {
    return (
      <Banner actions={[{ label: copy.skip, onPress: () => void skip() }]}>
        {copy.waiting(waitingPhotos.length)}
      </Banner>
    );
  }
  if (photos.length < 2) return null;
  return (
    <Banner actions={[{ label: copy.split, onPress: () => onChange(oneAtATime(photos)) }]}>
      {copy.question}
    </Banner>
  );
}
