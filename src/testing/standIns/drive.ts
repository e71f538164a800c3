import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Drive } from '@/services/drive/types';

import { folderDrive, type Folder } from '../backup/folderDrive';
import { scratchPath } from './files';

export function createDriveStandIn(): Drive {
  let root: string | undefined;
  const at = (name: string): string => join((root ??= scratchPath('')), name);
  const folder: Folder = {
    names: async () => readdirSync(at('')),
    read: async (name) => new Blob([readFileSync(at(name))]),
    write: async (name, content) =>
      writeFileSync(at(name), Buffer.from(await content.arrayBuffer())),
  };
  return folderDrive(folder, Date);
}
