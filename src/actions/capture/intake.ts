import type { PhotoFile } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';
import { describeError } from '@/i18n/problems';
import type { FileHold, PickedFile } from '@/services/files/types';

import type { AppContext } from '../context';
import { storePhoto } from '../files/images';
import { withFiles } from '../files/release';
import { examine, LARGEST_IMAGE_BYTES, requireAtMostBytes, type Original } from './originals';

export type Source =
  | { from: 'camera'; uri: string }
  | { from: 'gallery' }
  | { from: 'files'; types: readonly string[] };

export interface Intake<T> {
  added: T[];
  /** Worded for the owner. One bad file does not cost the others. */
  problems: string[];
}

async function gather(
  { files }: AppContext,
  originals: FileHold,
  source: Source,
  room: number,
): Promise<PickedFile[]> {
  if (source.from === 'gallery') return originals.pickImages(room);
  if (source.from === 'files') {
    const picked = await originals.pick(source.types);
    return picked ? [picked] : [];
  }
  const path = await originals.adopt('temporary', 'jpg', source.uri);
  return [{ path, name: captureCopy.shotName, size: (await files.size(path)) ?? 0 }];
}

/** Stores up to `room` files from a source. The originals, with any location data, are removed. */
export async function takeIn<T>(
  context: AppContext,
  source: Source,
  room: number,
  store: (original: Original) => Promise<T>,
): Promise<Intake<T>> {
  const intake: Intake<T> = { added: [], problems: [] };
  const unreadHeics: string[] = [];
  async function add(original: Original): Promise<void> {
    try {
      intake.added.push(await store(original));
    } catch (error) {
      // Phones and Safari read HEIC, so it is named as the cause only once decoding has failed.
      const isUnread = error instanceof Refusal && original.size <= LARGEST_IMAGE_BYTES;
      if (original.format !== 'heic' || !isUnread) throw error;
      unreadHeics.push(original.name);
    }
  }
  await withFiles(context, async (originals) => {
    // One at a time, since a decoded photo takes about 50 MB.
    for (const picked of await gather(context, originals, source, room)) {
      if (intake.added.length === room) return void intake.problems.push(captureCopy.noRoom(room));
      try {
        await add(await examine(context, picked));
      } catch (error) {
        intake.problems.push(captureCopy.about(picked.name, describeError(error)));
      }
    }
  }).catch((error: unknown) => intake.problems.push(describeError(error)));
  if (unreadHeics.length > 0) intake.problems.unshift(captureCopy.unreadHeics(unreadHeics));
  return intake;
}

export function takeInPhotos(
  context: AppContext,
  hold: FileHold,
  source: Source,
  room: number,
): Promise<Intake<PhotoFile>> {
  return takeIn(context, source, room, async (original) => {
    requireAtMostBytes(original, LARGEST_IMAGE_BYTES);
    return storePhoto(context, hold, original.path);
  });
}
