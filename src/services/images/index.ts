import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import type { ImageRef, ImageResult } from 'expo-image-manipulator';

import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';

import { layOut } from './layout';
import { render } from './manipulation';
import type { ImageBound, Images } from './types';

/** How PNG, GIF and WebP files begin. */
const MAY_BE_SEE_THROUGH = /^(.PNG|GIF8|RIFF)/;

/** JPEG has no transparency, and Android would turn it black. */
async function needsBackground(uri: string, image: ImageRef): Promise<boolean> {
  const file = new File(uri).open();
  try {
    if (!MAY_BE_SEE_THROUGH.test(String.fromCharCode(...(await file.readBytes(4))))) return false;
  } finally {
    file.close();
  }
  return (await import('./pasting')).isSeeThrough(image);
}

async function encode(
  { image, onWhite }: { image: ImageRef; onWhite: boolean },
  bound: ImageBound,
  base64: boolean,
): Promise<ImageResult> {
  const layout = layOut(image, bound);
  const bounded =
    onWhite || layout.parts.length > 1
      ? await (await import('./pasting')).pasteOnWhite(image, layout)
      : await render(image, layout.parts[0] ?? null);
  try {
    return await bounded.saveAsync({ format: SaveFormat.JPEG, compress: bound.quality, base64 });
  } finally {
    bounded.release();
  }
}

export function createImages(): Images {
  return {
    async decode(uri, job) {
      const image = await render(uri, null).catch(() => {
        throw new Refusal(captureCopy.unreadableImage);
      });
      try {
        const original = { image, onWhite: await needsBackground(uri, image) };
        return await job({
          width: image.width,
          height: image.height,
          save: (bound) => encode(original, bound, false),
          async base64(bound) {
            const { uri: saved, width, height, base64 = '' } = await encode(original, bound, true);
            new File(saved).delete();
            return { base64, width, height };
          },
        });
      } finally {
        image.release();
      }
    },
  };
}
