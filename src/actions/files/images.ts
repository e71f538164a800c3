import type { PhotoFile } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';
import type { FileHold } from '@/services/files/types';
import type { ImageBound, Size } from '@/services/images/types';

import type { AppContext } from '../context';

const PHOTO: ImageBound = { longEdge: 1400, quality: 0.8 };
const THUMBNAIL: ImageBound = { longEdge: 320, quality: 0.7 };
// By area, so that a till roll stays as legible as a page, which gets about 250 dpi.
const DOCUMENT_PIXELS = 6_000_000;
const DOCUMENT_QUALITY = 0.85;

export async function requireUri({ files }: AppContext, path: string): Promise<string> {
  const uri = await files.uri(path);
  if (uri === null) throw new Refusal(captureCopy.fileMissing);
  return uri;
}

export async function storeDocumentPhoto(
  context: AppContext,
  hold: FileHold,
  originalPath: string,
): Promise<string> {
  return context.images.decode(
    await requireUri(context, originalPath),
    async ({ width, height, save }) => {
      const longEdge = Math.max(width, height) * Math.sqrt(DOCUMENT_PIXELS / (width * height));
      return hold.adopt('stored', 'jpg', (await save({ longEdge, quality: DOCUMENT_QUALITY })).uri);
    },
  );
}

export async function storePhoto(
  context: AppContext,
  hold: FileHold,
  originalPath: string,
): Promise<PhotoFile> {
  return context.images.decode(await requireUri(context, originalPath), async (image) => {
    const { uri: saved, width, height } = await image.save(PHOTO);
    const filePath = await hold.adopt('stored', 'jpg', saved);
    const thumbPath = await hold.adopt('stored', 'jpg', (await image.save(THUMBNAIL)).uri);
    return { filePath, thumbPath, width, height };
  });
}

/** A stored image as a JPEG within a bound. Null if the file is missing. */
export async function readImageBase64(
  { files, images }: AppContext,
  path: string,
  bound: Omit<ImageBound, 'quality'>,
): Promise<(Size & { base64: string }) | null> {
  const uri = await files.uri(path);
  if (uri === null) return null;
  return images.decode(uri, (image) => image.base64({ ...bound, quality: PHOTO.quality }));
}
