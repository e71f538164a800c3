import { aFewAtOnce } from '@/core/concurrency';
import { Refusal } from '@/core/refusal';
import { MOST_COVERS, type Picture, type ReportKind } from '@/core/reports/model';
import { reportCopy as copy } from '@/i18n/reports';
import { yieldToScreen } from '@/services/pacing';

import type { AppContext } from '../context';
import { encodePicture } from './encoding';

// Decoding runs off the JavaScript thread. A decoded thumbnail takes 0.3 MB, and a document 24 MB.
const AT_ONCE = { inventory: 32, claim: 4 };

export interface PictureProgress {
  done: number;
  all: number;
}

export interface ReportControls {
  onProgress?: (progress: PictureProgress) => void;
  signal?: AbortSignal;
}

type Jpegs = Map<string, string | null>;

/** `pictures` are in their items' order, and encoded at least up to the first that does not fit. */
function sayWhatFits(pictures: readonly Picture[], jpegs: Jpegs, room: number): string {
  let bytes = 0;
  const fitting = pictures.findIndex(({ path }) => (bytes += jpegs.get(path)?.length ?? 0) > room);
  const wholeItems = (pictures[fitting]?.itemNumber ?? 1) - 1;
  return copy.onlySomeFit(fitting, pictures.length, wholeItems);
}

/**
 * The pictures as base64 by path, in `room` bytes at most. Each is offered an equal share of what
 * is left. Items can share a file, which then counts each time that it is shown.
 */
export async function inlinePictures(
  context: AppContext,
  { pictures, kind, room }: { pictures: readonly Picture[]; kind: ReportKind; room: number },
  { onProgress, signal }: ReportControls,
): Promise<Jpegs> {
  if (room < 0) throw new Refusal(copy.tooMuchText, 'selection');
  if (kind === 'inventory' && pictures.length > MOST_COVERS) {
    throw new Refusal(copy.tooManyPhotos(pictures.length, MOST_COVERS), 'selection');
  }
  const byItem = [...pictures].sort((a, b) => a.itemNumber - b.itemNumber);
  const encodings = new Map<string, Promise<string | null>>();
  const jpegs: Jpegs = new Map();
  const all = pictures.length;
  const left = { bytes: room, places: all };
  onProgress?.({ done: 0, all });
  await aFewAtOnce(byItem, AT_ONCE[kind], async (picture) => {
    if (left.bytes < 0 || signal?.aborted) return;
    const { path } = picture;
    const encoding =
      encodings.get(path) ?? encodePicture(context, picture, left.bytes / left.places);
    encodings.set(path, encoding);
    const jpeg = await encoding;
    jpegs.set(path, jpeg);
    left.bytes -= jpeg?.length ?? 0;
    left.places -= 1;
    if (left.places % AT_ONCE[kind] === 0) onProgress?.({ done: all - left.places, all });
    await yieldToScreen();
  });
  if (left.bytes >= 0) return jpegs;
  const cause = kind === 'claim' ? sayWhatFits(byItem, jpegs, room) : copy.noRoomForPhotos;
  throw new Refusal(cause, 'selection');
}
