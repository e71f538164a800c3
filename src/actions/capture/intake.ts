import type { PhotoFile } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';
import { describeError } from '@/i18n/problems';
import type { FileHold, PickedFile } from '@/services/files/types';

import type { AppContext } from '../context';
import { storePhoto } from '../files/images';
import { withFiles } from '../files/release';

// Above any phone's JPEG or HEIC. What is larger could take all memory to decode.
const LARGEST_ORIGINAL_BYTES = 100 * 1024 * 1024;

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
  store: (original: PickedFile) => Promise<T>,
): Promise<Intake<T>> {
  const intake: Intake<T> = { added: [], problems: [] };
  await withFiles(context, async (originals) => {
    // One at a time, since a decoded photo takes about 50 MB.
    for (const original of await gather(context, originals, source, room)) {
      if (intake.added.length === room) return void intake.problems.push(captureCopy.noRoom(room));
      try {
        intake.added.push(await store(original));
      } catch (error) {
        intake.problems.push(captureCopy.about(original.name, describeError(error)));
      }
    }
  }).catch((error: unknown) => intake.problems.push(describeError(error)));
  return intake;
}

export function takeInPhotos(
  context: AppContext,
  hold: FileHold,
  source: Source,
  room: number,
): Promise<Intake<PhotoFile>> {
  return takeIn(context, source, room, async ({ path, size }) => {
    if (size > LARGEST_ORIGINAL_BYTES)
      throw new Refusal(captureCopy.tooLarge(size, LARGEST_ORIGINAL_BYTES));
    return storePhoto(context, hold, path);
  });
}
