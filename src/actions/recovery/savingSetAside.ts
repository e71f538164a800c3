import { BACKUP_MIME } from '@/core/backup/format';
import type { JobControls } from '@/core/backup/progress';
import { zipInto } from '@/formats/zip/writer';

import { eachReadAhead, packFile } from '../backup/fileEntries';
import { startStep } from '../backup/meter';
import { writeNewFile } from '../backup/staging';
import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { shareFile } from '../files/share';

/** Offers the files as one ZIP. They stay, since nothing tells whether the owner saved it. */
export function saveSetAside(
  context: AppContext,
  paths: readonly string[],
  name: string,
  controls: JobControls = {},
): Promise<void> {
  const { files } = context;
  return withFiles(context, async (hold) => {
    const advance = startStep(controls, 'packing', paths.length);
    const present: string[] = [];
    for (const path of paths) {
      if (await files.size(path)) present.push(path);
      await advance(0);
    }
    const packed = await writeNewFile(hold, 'temporary', 'zip', async (file) => {
      const zip = zipInto(file);
      await eachReadAhead(files, present, async (path, begun) => {
        await packFile(zip, path, begun, () => advance(0));
        await advance(1);
      });
      await zip.end();
    });
    await shareFile(context, { path: packed.path, name, mime: BACKUP_MIME });
  });
}
