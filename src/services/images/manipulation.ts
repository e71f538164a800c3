import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

import { shrinkSteps } from './fit';
import type { Area } from './layout';
import type { Size } from './types';

export interface Cut {
  from: Area;
  to: Size;
}

/** Loads an image or makes one from part of another, and frees it after the job. */
export async function withImage<T>(
  source: string | ImageRef,
  cut: Cut | null,
  job: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const image = await render(source, cut);
  try {
    return await job(image);
  } finally {
    image.release();
  }
}

export async function render(source: string | ImageRef, cut: Cut | null): Promise<ImageRef> {
  const manipulation = ImageManipulator.manipulate(source);
  try {
    if (cut && typeof source !== 'string') {
      const { from, to } = cut;
      if (from.width < source.width || from.height < source.height) manipulation.crop(from);
      for (const { width, height } of shrinkSteps(from, to)) manipulation.resize({ width, height });
    }
    return await manipulation.renderAsync();
  } finally {
    manipulation.release();
  }
}
