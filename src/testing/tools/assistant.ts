import type { AppContext } from '@/actions/context';
import { storePhoto } from '@/actions/files/images';
import { withFiles } from '@/actions/files/release';

import { fill, type Seed } from '../fill';

export function assistantTools(context: AppContext) {
  return {
    /** Saves an item with a 3000 × 1500 photo and a PDF invoice for each name. Gives its id. */
    addWithFiles: (seed: Seed, invoiceNames: string[]) =>
      withFiles(context, async (hold) => {
        const canvas = new OffscreenCanvas(3000, 1500);
        canvas.getContext('2d')?.fillRect(0, 0, 1500, 1500);
        const uri = URL.createObjectURL(await canvas.convertToBlob());
        const photos = [await storePhoto(context, hold, await hold.adopt('temporary', 'png', uri))];
        const attachments = await Promise.all(
          invoiceNames.map(async (name) => {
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
