import { File, Paths } from 'expo-file-system';

import { openExpoDriver } from '@/db/expoDriver';

import type { DatabaseFiles } from './types';

const fileNamed = (name: string): File => new File(Paths.document, 'SQLite', name);

export const databaseFiles: DatabaseFiles = {
  open: openExpoDriver,
  async uri(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
