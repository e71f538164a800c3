import { strFromU8 } from 'fflate';

import { ASSIST_LIMITS, type AssistRequest, type SentFile, type Task } from '@/core/assist/wire';
import { parseBarcode } from '@/core/barcode';
import type { ItemEntry } from '@/core/itemEntry';
import { LIMITS } from '@/core/limits';
import type { AttachmentFile } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { clipLine } from '@/core/text';
import { assistantCopy } from '@/i18n/assistant';

import type { AppContext } from '../context';
import { readImageBase64 } from '../files/images';

/** What the owner tapped. */
export interface Errand {
  task: Task;
  invoice?: AttachmentFile;
}

export const isSameErrand = (a: Errand, b?: Errand): boolean =>
  a.task === b?.task && a.invoice?.filePath === b.invoice?.filePath;

async function imageAt(
  context: AppContext,
  path: string,
  { cutsStrips = false } = {},
): Promise<SentFile> {
  const image = await readImageBase64(context, path, {
    longEdge: ASSIST_LIMITS.imageEdge,
    cutsStrips,
  });
  if (!image) throw new Refusal(assistantCopy.fileMissing);
  return { mime: 'image/jpeg', data: image.base64 };
}

async function pdfAt({ files }: AppContext, path: string): Promise<SentFile> {
  const size = await files.size(path);
  if (!size) throw new Refusal(assistantCopy.fileMissing);
  if (size > ASSIST_LIMITS.fileBytes) {
    throw new Refusal(assistantCopy.pdfTooLarge(ASSIST_LIMITS.fileBytes / 1024 ** 2));
  }
  const file = await files.open(path);
  const bytes = await file.read(0, size).finally(file.close);
  return { mime: 'application/pdf', data: btoa(strFromU8(bytes, true)) };
}

function describe(facts: Record<string, string>): string | undefined {
  const lines = Object.entries(facts).flatMap(([label, typed]) => {
    const value = clipLine(typed, LIMITS.nameLength);
    return value ? [`${label}: ${value}`] : [];
  });
  return lines.join('\n') || undefined;
}

/** All of an item that leaves the device for a task. Notes and the location never do. */
export async function gatherEvidence(
  context: AppContext,
  { task, invoice }: Errand,
  { name, brand, barcode: typedCode, purchaseDate, photos: [photo] }: ItemEntry,
): Promise<Pick<AssistRequest, 'text' | 'file'>> {
  // The field may also hold a serial number or a QR code's text, which are private.
  const product = parseBarcode(typedCode);
  const barcode = product.ok ? product.code : '';
  switch (task) {
    case 'recognize': {
      const text = describe({ barcode });
      if (!photo && !text) break;
      return { text, file: photo && (await imageAt(context, photo.filePath)) };
    }
    case 'invoice': {
      if (!invoice) break;
      const file =
        invoice.mime === 'application/pdf'
          ? await pdfAt(context, invoice.filePath)
          : await imageAt(context, invoice.filePath, { cutsStrips: true });
      // The name picks the item's line out of a longer invoice.
      return { text: describe({ name }), file };
    }
    case 'value':
      if (!describe({ name })) break;
      return { text: describe({ name, brand, barcode, bought: purchaseDate }) };
  }
  throw new Refusal(assistantCopy.needs[task]);
}
