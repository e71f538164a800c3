import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';

/** A page cannot open its own settings, so it says where they are. */
export async function openCameraSettings(): Promise<void> {
  throw new Refusal(captureCopy.camera.browserSettings);
}

const overrides = { locateFile: (): string => readerUrl };

/** Points the barcode reader at the app's own copy of its code. It would otherwise ask a CDN. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
