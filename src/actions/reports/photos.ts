import { Refusal } from '@/core/refusal';
import { REPORT_PHOTOS, type ReportKind } from '@/core/reports/model';
import { reportCopy as copy } from '@/i18n/reports';

import type { AppContext } from '../context';

// Decoding runs off the JavaScript thread, and a decoded photo takes about 6 MB.
const PHOTOS_AT_ONCE = 6;
const QUALITY = 0.8;
/** A JPEG's bytes shrink a little less than its area. */
const UNDERSHOOT = 0.93;

export interface PhotoProgress {
  done: number;
  all: number;
}

export interface ReportControls {
  onProgress?: (progress: PhotoProgress) => void;
  signal?: AbortSignal;
}

function nullIfRefused(error: unknown): null {
  if (error instanceof Refusal) return null;
  throw error;
}

/** Base64 of at most `bytes`, or else of the smallest size worth printing. Null if unreadable. */
async function photoWithin(
  { files, images }: AppContext,
  path: string,
  kind: ReportKind,
  bytes: number,
): Promise<string | null> {
  const { longEdge, leastEdge } = REPORT_PHOTOS[kind];
  const uri = await files.uri(path);
  if (uri === null) return null;
  const fitted = images.decode(uri, async (image) => {
    for (let edge: number = longEdge; ;) {
      const { base64, width, height } = await image.base64({ longEdge: edge, quality: QUALITY });
      const made = Math.max(width, height);
      if (base64.length <= bytes || made <= leastEdge) return base64;
      edge = Math.max(leastEdge, Math.floor(made * Math.sqrt(bytes / base64.length) * UNDERSHOOT));
    }
  });
  return fitted.catch(nullIfRefused);
}

/**
 * The shown photos as base64 by path, scaled to take `room` bytes at most. Each gets an equal share
 * of what is left. Items can share a file, which then counts each time that it is shown.
 */
export async function inlinePhotos(
  context: AppContext,
  { shown, kind, room }: { shown: readonly string[]; kind: ReportKind; room: number },
  { onProgress, signal }: ReportControls,
): Promise<Map<string, string | null>> {
  const uses = new Map<string, number>();
  for (const path of shown) uses.set(path, (uses.get(path) ?? 0) + 1);
  const waiting = [...uses];
  const photos = new Map<string, string | null>();
  const left = { bytes: room, places: shown.length };
  while (left.bytes >= 0) {
    onProgress?.({ done: photos.size, all: uses.size });
    if (waiting.length === 0 || signal?.aborted) return photos;
    const share = left.bytes / left.places;
    await Promise.all(
      waiting.splice(0, PHOTOS_AT_ONCE).map(async ([path, times]) => {
        const jpeg = await photoWithin(context, path, kind, share);
        photos.set(path, jpeg);
        left.bytes -= (jpeg?.length ?? 0) * times;
        left.places -= times;
      }),
    );
  }
  throw new Refusal(room < 0 ? copy.tooMuchText : copy.noRoomForPhotos, 'selection');
}
