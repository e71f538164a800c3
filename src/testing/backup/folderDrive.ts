import type { Clock } from '@/core/model';
import type { Drive, DriveBackup } from '@/services/drive/types';

export interface Folder {
  names: () => Promise<string[]>;
  read: (name: string) => Promise<Blob>;
  write: (name: string, content: Blob) => Promise<void>;
}

/** The stand-in for Drive: each backup is a ZIP file in a folder, beside a JSON file about it. */
export function folderDrive(folder: Folder, clock: Clock): Drive {
  async function list(): Promise<DriveBackup[]> {
    const names = (await folder.names()).filter((name) => name.endsWith('.json')).sort();
    const texts = names.reverse().map(async (name) => (await folder.read(name)).text());
    return (await Promise.all(texts)).map((text) => JSON.parse(text) as DriveBackup);
  }
  return {
    notice: 'Stand-in: these backups go to a folder on this device, not to Google Drive.',
    connect: async () => true,
    disconnect: async () => undefined,
    list,
    async upload(file, { items, fingerprint }, { advance }) {
      const id = String((await list()).length).padStart(6, '0');
      const createdAt = new Date(clock.now()).toISOString();
      const backup: DriveBackup = { id, createdAt, size: file.size, items, fingerprint };
      await advance(file.size);
      await folder.write(`${id}.zip`, new Blob([await file.read(0, file.size)]));
      await folder.write(`${id}.json`, new Blob([JSON.stringify(backup)]));
    },
    async download({ id, size }, into, { advance }) {
      await into.write(new Uint8Array(await (await folder.read(`${id}.zip`)).arrayBuffer()));
      await advance(size);
    },
  };
}
