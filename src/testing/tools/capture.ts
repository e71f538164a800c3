import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { takeInPhotos } from '@/actions/capture/intake';
import type { AppContext } from '@/actions/context';
import { sweepFiles, withFiles } from '@/actions/files/release';
import type { PhotoFile } from '@/core/model';

import { fill } from '../fill';

const NOISE_TILE = 251;

function grain(): CanvasImageSource {
  const tile = new OffscreenCanvas(NOISE_TILE, NOISE_TILE);
  const pixels = new ImageData(NOISE_TILE, NOISE_TILE);
  pixels.data.forEach((_, at) => (pixels.data[at] = Math.random() * (at % 4 === 3 ? 90 : 255)));
  tile.getContext('2d')?.putImageData(pixels, 0, 0);
  return tile;
}

/** A JPEG with a red top left corner, and grain so that it is as large as a camera's. */
function drawPhoto(width: number, height: number, hue = 200): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.fillStyle = `hsl(${hue} 55% 55%)`;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = pen.createPattern(grain(), 'repeat')!;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = 'red';
  pen.fillRect(0, 0, width / 4, height / 4);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}

/** The usual way on Expo: one decode, then the thumbnail from the bounded photo. Stores nothing. */
async function resizeWithManipulator(original: Blob): Promise<void> {
  const uri = URL.createObjectURL(original);
  const photo = await ImageManipulator.manipulate(uri).resize({ width: 1400 }).renderAsync();
  await photo.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  const thumbnail = await ImageManipulator.manipulate(photo).resize({ width: 320 }).renderAsync();
  await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
}

export function captureTools(context: AppContext) {
  const blobAt = async (path: string): Promise<Blob> =>
    (await fetch((await context.files.uri(path)) ?? '')).blob();

  /** Adds items that each have a photo of their own, through the camera's path. */
  const fillWithPhotos = (count: number, original?: Blob): Promise<string[]> =>
    withFiles(context, async (hold) => {
      const seeds: { name: string; photos: PhotoFile[] }[] = [];
      for (let n = 1; n <= count; n += 1) {
        const uri = URL.createObjectURL(original ?? (await drawPhoto(320, 240, n * 37)));
        const { added, problems } = await takeInPhotos(context, hold, { from: 'camera', uri }, 1);
        if (problems.length > 0) throw new Error(problems.join());
        seeds.push({ name: `Photographed ${n}`, photos: added });
      }
      return fill(context, seeds);
    });

  return {
    drawPhoto,
    fillWithPhotos,
    resizeWithManipulator,
    blobAt,
    sweep: () => sweepFiles(context),
    storedFiles: () => context.files.list('stored'),
    async photoBase64(width: number, height: number, hue?: number): Promise<string> {
      const bytes = new Uint8Array(await (await drawPhoto(width, height, hue)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}
