import * as fs from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { storeOn } from '@/services/files/store';
import type { Disk, FileStore, Place } from '@/services/files/types';

/** A free path in a folder that test runs empty. In Node, a file's URI is its path. */
export function scratchPath(name: string): string {
  const folder = resolve('build/scratch', crypto.randomUUID());
  fs.mkdirSync(folder, { recursive: true });
  return join(folder, name);
}

export function scratchFile(name: string, content: Uint8Array | string): string {
  const path = scratchPath(name);
  fs.writeFileSync(path, content);
  return path;
}

interface Controls {
  /** What the document picker gives next, such as a `scratchFile`. Null cancels. */
  nextPick: string | null;
  /** What the gallery gives next. These files are moved. */
  nextImages: string[];
  /** Writes past this many more bytes fail as on a full disk. */
  freeBytes: number;
}

interface Helpers {
  /** Stores a file outside any hold, and gives its path. */
  put: (extension: string, content: Uint8Array | string) => Promise<string>;
  bytes: (path: string) => Promise<Buffer>;
}

function nodeDisk(controls: Controls): Disk {
  let root: string | undefined;
  function at({ lifetime, name }: Place): string {
    const folder = join((root ??= scratchPath('')), lifetime);
    fs.mkdirSync(folder, { recursive: true });
    return join(folder, name);
  }
  function spend(bytes: number): void {
    if (bytes > controls.freeBytes) throw new Error('ENOSPC: no space left on device');
    controls.freeBytes -= bytes;
  }
  return {
    async create(place) {
      const file = fs.openSync(at(place), 'wx');
      return {
        async write(chunk) {
          spend(chunk.length);
          fs.writeFileSync(file, chunk);
        },
        close: async () => fs.closeSync(file),
      };
    },
    async adopt(place, uri) {
      spend(fs.statSync(uri).size);
      fs.renameSync(uri, at(place));
    },
    async pick(place) {
      if (controls.nextPick === null) return null;
      fs.copyFileSync(controls.nextPick, at(place));
      return { name: basename(controls.nextPick), size: fs.statSync(at(place)).size };
    },
    pickImages: async () => controls.nextImages.map((uri) => ({ uri, name: basename(uri) })),
    uri: async (place) => (fs.existsSync(at(place)) ? at(place) : null),
    size: async (place) => fs.statSync(at(place), { throwIfNoEntry: false })?.size ?? null,
    async open(place) {
      const file = fs.openSync(at(place), 'r');
      return {
        size: fs.fstatSync(file).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(file, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(file),
      };
    },
    list: async (lifetime) => fs.readdirSync(at({ lifetime, name: '' })),
    remove: async (place) => fs.rmSync(at(place), { force: true, recursive: true }),
    async handOut(place, _outbox, name) {
      const named = scratchPath(name);
      (place.lifetime === 'temporary' ? fs.renameSync : fs.copyFileSync)(at(place), named);
      return named;
    },
  };
}

export function createFileStoreStandIn(): FileStore & Controls & Helpers {
  const controls: Controls = { nextPick: null, nextImages: [], freeBytes: Infinity };
  const store = storeOn(nodeDisk(controls), () => crypto.randomUUID());
  const helpers: Helpers = {
    async put(extension, content) {
      const hold = store.hold();
      const file = await hold.create('stored', extension);
      await file.write(Buffer.from(content));
      await file.close();
      hold.end();
      return file.path;
    },
    bytes: async (path) => fs.readFileSync((await store.uri(path)) ?? path),
  };
  return Object.assign(controls, store, helpers);
}
