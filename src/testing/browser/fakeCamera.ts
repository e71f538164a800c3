import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

import { LAUNCH_OPTIONS } from './chromium';

const [WIDTH, HEIGHT, MARGIN, WIDEST_MODULE] = [640, 480, 40, 4];
const FILM = resolve(`build/camera/${process.env.TEST_PARALLEL_INDEX ?? 0}.y4m`);

export const WITH_FAKE_CAMERA = {
  ...LAUNCH_OPTIONS,
  args: [
    ...LAUNCH_OPTIONS.args,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${FILM}`,
  ],
};

const wasm = readFileSync('node_modules/zxing-wasm/dist/writer/zxing_writer.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** Writes the one frame that Chromium's camera shows when it is next opened: a code or two. */
export async function showToCamera(
  codes: string | string[],
  format: NonNullable<WriterOptions['format']>,
  options = '',
): Promise<void> {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, 255);
  for (const [index, code] of [codes].flat().entries()) {
    const { data, width, height } = (await writeBarcode(code, { format, options })).symbol;
    const scale = Math.min(WIDEST_MODULE, Math.floor((WIDTH - 2 * MARGIN) / width));
    const left = Math.floor((WIDTH - width * scale) / 2);
    const top = MARGIN + (index * HEIGHT) / 2;
    for (let y = 0; y < Math.min(height * scale, HEIGHT / 2 - MARGIN); y += 1) {
      for (let x = 0; x < width * scale; x += 1) {
        const shade = data[Math.floor(y / scale) * width + Math.floor(x / scale)];
        brightness[(top + y) * WIDTH + left + x] = shade ?? 255;
      }
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(FILM), { recursive: true });
  writeFileSync(FILM, Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
}
