// expo-image-manipulator can neither fill a background nor join images on a phone. So the pixels
// come out of it as PNGs, and go back in as a BMP.
import UPNG from '@pdf-lib/upng';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { layOut, type Area, type ImageLayout } from './layout';
import { render, withImage, type Cut } from './manipulation';
import type { Size } from './types';

const WHITE = 255;
const NEARLY_OPAQUE = 250;
const GLANCE = { longEdge: 48, quality: 1 };
/** What JavaScript handles between two frames. */
const BAND_PIXELS = 40_000;
const BMP_HEADER_BYTES = 54;

/** Red, green, blue and alpha, row by row. */
function pixelsOf(image: ImageRef, cut: Cut | null): Promise<Uint8Array> {
  return withImage(image, cut, async (part) => {
    const file = new File((await part.saveAsync({ format: SaveFormat.PNG })).uri);
    const png = await file.arrayBuffer().finally(() => file.delete());
    return new Uint8Array(UPNG.toRGBA8(UPNG.decode(png))[0] ?? []);
  });
}

export async function isSeeThrough(image: ImageRef): Promise<boolean> {
  const pixels = await pixelsOf(image, layOut(image, GLANCE).parts[0] ?? null);
  return pixels.some((value, at) => at % 4 === 3 && value < NEARLY_OPAQUE);
}

interface Bitmap {
  bytes: Uint8Array;
  paste: (pixels: Uint8Array, area: Area) => void;
}

/** A BMP's rows run from the bottom up, in blue, green and red, each padded to four bytes. */
function whiteBitmap({ width, height }: Size): Bitmap {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bytes = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height).fill(WHITE, BMP_HEADER_BYTES);
  const onePlaneOf24Bits = 1 + (24 << 16);
  const fields = [bytes.length, 0, BMP_HEADER_BYTES, 40, width, height, onePlaneOf24Bits];
  const header = new DataView(bytes.buffer);
  bytes.set([0x42, 0x4d]);
  fields.forEach((value, at) => header.setUint32(2 + at * 4, value, true));

  function paste(pixels: Uint8Array, area: Area): void {
    for (let y = 0, from = 0; y < area.height; y += 1) {
      let to = BMP_HEADER_BYTES + (height - 1 - area.originY - y) * rowBytes + area.originX * 3;
      for (let x = 0; x < area.width; x += 1, from += 4) {
        const cover = (pixels[from + 3] ?? 0) / WHITE;
        for (let channel = 2; channel >= 0; channel -= 1, to += 1) {
          bytes[to] = WHITE - (WHITE - (pixels[from + channel] ?? 0)) * cover;
        }
      }
    }
  }
  return { bytes, paste };
}

/** Draws the parts of an image on white. */
export async function pasteOnWhite(image: ImageRef, layout: ImageLayout): Promise<ImageRef> {
  const bitmap = whiteBitmap(layout);
  for (const cut of layout.parts) {
    const { to } = cut;
    const rows = Math.ceil(BAND_PIXELS / to.width);
    await withImage(image, cut, async (part) => {
      for (let top = 0; top < to.height; top += rows) {
        const size = { width: to.width, height: Math.min(rows, to.height - top) };
        const band = { ...size, originX: 0, originY: top };
        const pixels = await pixelsOf(part, { from: band, to: band });
        bitmap.paste(pixels, { ...size, originX: to.originX, originY: to.originY + top });
      }
    });
  }
  const file = new File(Paths.cache, `${randomUUID()}.bmp`);
  try {
    await file.write(bitmap.bytes);
    return await render(file.uri, null);
  } finally {
    if (file.exists) file.delete();
  }
}
