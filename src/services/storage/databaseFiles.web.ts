import { deleteDatabaseAsync } from 'expo-sqlite';

import { openExpoDriver } from '@/db/expoDriver';

import { OpenElsewhereError } from './errors';
import type { DatabaseFiles } from './types';

// SQLite gives out no file that it cannot read, so this takes the bytes as the browser has them:
// under a random name in this folder, after a header that starts with the database's path.
const FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;

export const databaseFiles: DatabaseFiles = {
  open: (name) =>
    openExpoDriver(name).catch((error: unknown) => {
      // A tab that is closing lets go of its lock before it lets go of the files.
      throw /NoModificationAllowed/.test(String(error)) ? new OpenElsewhereError() : error;
    }),

  async uri(name) {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER);
    const label = `/${name}\0`;
    for await (const entry of folder.keys()) {
      const file = await (await folder.getFileHandle(entry)).getFile();
      if ((await file.slice(0, label.length).text()) === label) {
        return URL.createObjectURL(file.slice(HEADER_BYTES));
      }
    }
    return null;
  },

  remove: (name) => deleteDatabaseAsync(name),
};
