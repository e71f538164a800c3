import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';

/** A page cannot open its own settings, so it says where they are. */
export async function openCameraSettings(): Promise<void> {
  throw new Refusal(captureCopy.camera.browserSettings);
}

let readerCode: Promise<ArrayBuffer> | null = null;

async function fetchReader(): Promise<ArrayBuffer> {
  const reply = await fetch(readerUrl);
  if (!reply.ok) throw new Error(reply.statusText);
  return reply.arrayBuffer();
}

/** Gives the barcode reader the app's own copy of its code. It would ask a CDN, and fail silently. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  readerCode ??= fetchReader().catch(() => {
    readerCode = null;
    throw new Refusal(commonCopy.notFetched);
  });
  prepareZXingModule({ overrides: { wasmBinary: await readerCode } });
}
