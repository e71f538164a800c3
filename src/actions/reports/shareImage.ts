import { shareCopy } from '@/i18n/share';

import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { shareFile } from '../files/share';

export function shareImage(context: AppContext, base64Jpeg: string): Promise<void> {
  return withFiles(context, async (hold) => {
    const file = await hold.create('temporary', 'jpg');
    await file
      .write(Uint8Array.from(atob(base64Jpeg), (byte) => byte.charCodeAt(0)))
      .finally(file.close);
    await shareFile(context, { path: file.path, name: shareCopy.fileName, mime: 'image/jpeg' });
  });
}
