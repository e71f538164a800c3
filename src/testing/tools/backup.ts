import type { AppContext } from '@/actions/context';
import { instantAt } from '@/core/days';
import { Refusal } from '@/core/refusal';
import { driveCopy } from '@/i18n/backup';
import { writeDriveState } from '@/repositories/backup/driveState';
import { AccessEnded } from '@/services/drive/types';

import { folderDrive, type Folder } from '../backup/folderDrive';
import { fillWithPhotos } from '../backup/photos';

const DAY_MS = 24 * 60 * 60 * 1000;

const directory = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('drive-stand-in', { create: true });

const browserFolder: Folder = {
  async names() {
    const names: string[] = [];
    for await (const name of (await directory()).keys()) names.push(name);
    return names;
  },
  read: async (name) => (await (await directory()).getFileHandle(name)).getFile(),
  async write(name, content) {
    const file = await (await directory()).getFileHandle(name, { create: true });
    await content.stream().pipeTo(await file.createWritable());
  },
};

/** Also puts the stand-in in Drive's place, before any screen is drawn. */
export function backupTools(context: AppContext) {
  const realDrive = context.drive;
  const standIn = folderDrive(browserFolder, context.clock);
  let beforeUpload = async (): Promise<void> => undefined;
  let release: (() => void) | undefined;
  context.drive = {
    ...standIn,
    upload: (...request) => beforeUpload().then(() => standIn.upload(...request)),
  };
  return {
    /** What becomes of uploads from now on. One that was stalled goes on. */
    makeUploads(outcome: 'work' | 'stall' | 'fail' | 'loseAccess') {
      release?.();
      beforeUpload = async () => {
        if (outcome === 'fail') throw new Refusal(driveCopy.refusals.busy);
        if (outcome === 'loseAccess') throw new AccessEnded(driveCopy.refusals.reconnect);
        if (outcome === 'stall') await new Promise<void>((resolve) => (release = resolve));
      };
    },
    withoutStandIn: () => void (context.drive = realDrive),
    fillWithPhotos: (count: number, seed: number) => fillWithPhotos(context, count, seed),
    backdateDriveBackup(days: number) {
      const then = instantAt(context.clock.now() - days * DAY_MS);
      return context.db.write((sql) => writeDriveState(sql, { uploadedAt: then, settledAt: then }));
    },
  };
}
