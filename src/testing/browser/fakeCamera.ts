import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { LAUNCH_OPTIONS } from './chromium';

const [WIDTH, HEIGHT, BAR_WIDTH, BAR_HEIGHT] = [640, 480, 4, 200];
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

/** Writes the one frame that Chromium's camera shows when it is next opened. */
export async function showToCamera(
  code: string,
  format: 'EAN13' | 'EAN8' | 'UPCA' | 'UPCE',
): Promise<void> {
  const { symbol } = await writeBarcode(code, { format });
  const bars = Array.from(symbol.data.subarray(0, symbol.width)).flatMap((shade) =>
    Array<number>(BAR_WIDTH).fill(shade),
  );
  const brightness = Buffer.alloc(WIDTH * HEIGHT, 255);
  for (let row = (HEIGHT - BAR_HEIGHT) / 2; row < (HEIGHT + BAR_HEIGHT) / 2; row += 1) {
    brightness.set(bars, row * WIDTH + (WIDTH - bars.length) / 2);
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(FILM), { recursive: true });
  writeFileSync(FILM, Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
}
