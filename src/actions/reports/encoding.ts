import { toBase64 } from '@exodus/bytes/base64.js';

import { Refusal } from '@/core/refusal';
import { PRINTED_PIXELS, type Picture } from '@/core/reports/model';
import type { DecodedImage } from '@/services/images/types';

import type { AppContext } from '../context';
import { requireUri } from '../files/images';

const QUALITY = 0.8;
/** A JPEG's bytes shrink a little less than its area. */
const UNDERSHOOT = 0.93;
const JPEG_MARKERS = { start: [0xff, 0xd8].join(), end: [0xff, 0xd9].join() };

const isWholeJpeg = (bytes: Uint8Array): boolean =>
  bytes.subarray(0, 2).join() === JPEG_MARKERS.start &&
  bytes.subarray(-2).join() === JPEG_MARKERS.end;

/** Null if it is too large, or must be decoded to tell whether it is an image. */
async function asStored({ files }: AppContext, path: string, room: number): Promise<string | null> {
  const file = await files.open(path);
  try {
    if (Math.ceil(file.size / 3) * 4 > room) return null;
    const bytes = await file.read(0, file.size);
    return isWholeJpeg(bytes) ? toBase64(bytes) : null;
  } finally {
    await file.close();
  }
}

async function shrunkCover(image: DecodedImage, room: number): Promise<string> {
  const { cover, leastCover } = PRINTED_PIXELS;
  for (let edge: number = cover; ;) {
    const { base64, width, height } = await image.base64({ longEdge: edge, quality: QUALITY });
    const made = Math.max(width, height);
    if (base64.length <= room || made <= leastCover) return base64;
    edge = Math.max(leastCover, Math.floor(made * Math.sqrt(room / base64.length) * UNDERSHOOT));
  }
}

async function asEvidence(image: DecodedImage, use: 'photo' | 'document'): Promise<string> {
  const elongation = Math.max(image.width / image.height, image.height / image.width);
  const longEdge =
    use === 'photo' ? PRINTED_PIXELS.photo : Math.ceil(PRINTED_PIXELS.documentAcross * elongation);
  return (await image.base64({ longEdge, quality: QUALITY })).base64;
}

/**
 * A base64 JPEG, or null if the file is unreadable. Only a cover gives way to `room`, in bytes:
 * a claim's pictures would prove nothing if they were smaller.
 */
export async function encodePicture(
  context: AppContext,
  { path, use }: Picture,
  room: number,
): Promise<string | null> {
  try {
    const stored = use === 'cover' && (await asStored(context, path, room));
    if (stored) return stored;
    return await context.images.decode(await requireUri(context, path), (image) =>
      use === 'cover' ? shrunkCover(image, room) : asEvidence(image, use),
    );
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
