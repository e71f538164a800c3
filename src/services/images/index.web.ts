import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';

import { layOut, type Area } from './layout';
import type { ImageBound, Images, Size } from './types';

const boxOf = ({ originX, originY, width, height }: Area): [number, number, number, number] => [
  originX,
  originY,
  width,
  height,
];

// expo-image-manipulator's web version encodes a full-size PNG at every step and never frees it.
async function encode(image: ImageBitmap, bound: ImageBound): Promise<Size & { blob: Blob }> {
  const { width, height, parts } = layOut(image, bound);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!pen) throw new Refusal(captureCopy.unreadableImage);
  // JPEG has no transparency, and would turn it black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'medium';
  for (const { from, to } of parts) pen.drawImage(image, ...boxOf(from), ...boxOf(to));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: bound.quality });
  return { blob, width, height };
}

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createImages(): Images {
  return {
    async decode(uri, job) {
      const image = await fetch(uri)
        .then(async (response) => createImageBitmap(await response.blob()))
        .catch(() => {
          throw new Refusal(captureCopy.unreadableImage);
        });
      try {
        return await job({
          width: image.width,
          height: image.height,
          async save(bound) {
            const { blob, ...size } = await encode(image, bound);
            return { ...size, uri: URL.createObjectURL(blob) };
          },
          async base64(bound) {
            const { blob, ...size } = await encode(image, bound);
            return { ...size, base64: await toBase64(blob) };
          },
        });
      } finally {
        image.close();
      }
    },
  };
}
