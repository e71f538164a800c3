import { readFileSync } from 'node:fs';

import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';
import { layOut } from '@/services/images/layout';
import type { ImageBound, Images, Size } from '@/services/images/types';

import { scratchFile } from './files';

/** The content of a file that the stand-in takes for an image. The label survives resizing. */
export const fakeImage = ({ width, height }: Size, label = ''): string =>
  `image ${width}x${height} ${label}`;

export function createImagesStandIn(): Images {
  return {
    async decode(uri, job) {
      const [, width, height, label] =
        /^image (\d+)x(\d+) (.*)/.exec(readFileSync(uri, 'utf8')) ?? [];
      if (!width) throw new Refusal(captureCopy.unreadableImage);
      const original = { width: Number(width), height: Number(height) };
      function sizeWithin(bound: ImageBound): Size {
        const { parts: _, ...size } = layOut(original, bound);
        return size;
      }
      return job({
        ...original,
        async save(bound) {
          const size = sizeWithin(bound);
          return { ...size, uri: scratchFile('image.jpg', fakeImage(size, label)) };
        },
        async base64(bound) {
          const size = sizeWithin(bound);
          return { ...size, base64: Buffer.from(fakeImage(size, label)).toString('base64') };
        },
      });
    },
  };
}
