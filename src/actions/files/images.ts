import type { PhotoFile } from '@/core/model';
import type { FileHold } from '@/services/files/types';
import type { ImageBound, Size } from '@/services/images/types';

import type { AppContext } from '../context';

const PHOTO: ImageBound = { longEdge: 1400, quality: 0.8 };
const THUMBNAIL: ImageBound = { longEdge: 320, quality: 0.7 };

export function storePhoto(
  { images }: AppContext,
  hold: FileHold,
  uri: string,
): Promise<PhotoFile> {
  return images.decode(uri, async (image) => {
    const { uri: saved, width, height } = await image.save(PHOTO);
    const filePath = await hold.adopt('stored', 'jpg', saved);
    const thumbPath = await hold.adopt('stored', 'jpg', (await image.save(THUMBNAIL)).uri);
    return { filePath, thumbPath, width, height };
  });
}

/** A stored image as a JPEG of at most this long edge. Null if the file is missing. */
export async function readImageBase64(
  { files, images }: AppContext,
  path: string,
  longEdge: number,
): Promise<(Size & { base64: string }) | null> {
  const uri = await files.uri(path);
  if (uri === null) return null;
  return images.decode(uri, (image) => image.base64({ longEdge, quality: PHOTO.quality }));
}
