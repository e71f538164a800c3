import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageRef, ImageResult } from 'expo-image-manipulator';

import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';

import { fitWithin, shrinkSteps } from './fit';
import type { ImageBound, Images, Size } from './types';

async function render(source: string | ImageRef, steps: readonly Size[]): Promise<ImageRef> {
  const manipulation = ImageManipulator.manipulate(source);
  try {
    for (const size of steps) manipulation.resize(size);
    return await manipulation.renderAsync();
  } finally {
    manipulation.release();
  }
}

async function encode(image: ImageRef, bound: ImageBound, base64: boolean): Promise<ImageResult> {
  const bounded = await render(image, shrinkSteps(image, fitWithin(image, bound.longEdge)));
  try {
    return await bounded.saveAsync({ format: SaveFormat.JPEG, compress: bound.quality, base64 });
  } finally {
    bounded.release();
  }
}

export function createImages(): Images {
  return {
    async decode(uri, job) {
      const image = await render(uri, []).catch(() => {
        throw new Refusal(captureCopy.unreadableImage);
      });
      try {
        return await job({
          width: image.width,
          height: image.height,
          save: (bound) => encode(image, bound, false),
          async base64(bound) {
            const { uri: saved, width, height, base64 = '' } = await encode(image, bound, true);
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
