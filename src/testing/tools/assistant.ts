import type { AppContext } from '@/actions/context';
import { storeDocumentPhoto, storePhoto } from '@/actions/files/images';
import { withFiles } from '@/actions/files/release';

import { fill, type Seed } from '../fill';

/** A PNG whose first half is black. */
async function halfBlack(width: number, height: number): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  const half = Math.max(width, height) / 2;
  canvas.getContext('2d')?.fillRect(0, 0, half, half);
  return URL.createObjectURL(await canvas.convertToBlob());
}

export function assistantTools(context: AppContext) {
  return {
    /** Saves an item with a 3000 × 1500 photo and for each name a PDF or a till roll. Gives its id. */
    addWithFiles: (seed: Seed, invoiceNames: string[]) =>
      withFiles(context, async (hold) => {
        const uri = await halfBlack(3000, 1500);
        const photos = [await storePhoto(context, hold, await hold.adopt('temporary', 'png', uri))];
        const attachments = await Promise.all(
          invoiceNames.map(async (name) => {
            if (!name.endsWith('.pdf')) {
              const roll = await hold.adopt('temporary', 'png', await halfBlack(1000, 6000));
              const filePath = await storeDocumentPhoto(context, hold, roll);
              return {
                kind: 'invoice',
                name,
                filePath,
                mime: 'image/jpeg',
                extracted: null,
              } as const;
            }
            const file = await hold.create('stored', 'pdf');
            await file.write(new TextEncoder().encode(`%PDF-1.4 ${name}`));
            await file.close();
            const mime = 'application/pdf';
            return { kind: 'invoice', name, filePath: file.path, mime, extracted: null } as const;
          }),
        );
        const [id] = await fill(context, [{ ...seed, photos, attachments }]);
        return id;
      }),
  };
}
