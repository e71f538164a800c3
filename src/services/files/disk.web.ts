import { getDocumentAsync } from 'expo-document-picker';

import { pickImages } from './gallery';
import type { Disk, Lifetime, Place } from './types';

// Far more than a screen shows. Each URL pins a little memory until it is revoked.
const URLS_KEPT = 300;

const folders: Partial<Record<Lifetime, Promise<FileSystemDirectoryHandle>>> = {};
/** Picked and adopted temporary files are read where they are, since a copy of a backup could fill the quota. */
const picked = new Map<string, Blob>();
const urls = new Map<string, string>();
/** Temporary files that a download may still be reading. The next launch sweeps them. */
const downloading = new Set<string>();
// Chromium writes to a twin with this ending, which stays if its process is ended meanwhile.
const SWAP_ENDING = '.crswap';
const swapFiles = new Set<string>();

const folder = (lifetime: Lifetime): Promise<FileSystemDirectoryHandle> =>
  (folders[lifetime] ??= navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle(lifetime, { create: true })));

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function blobAt({ lifetime, name }: Place): Promise<Blob> {
  return picked.get(name) ?? (await (await folder(lifetime)).getFileHandle(name)).getFile();
}

async function writableAt({ lifetime, name }: Place): Promise<FileSystemWritableFileStream> {
  return (await (await folder(lifetime)).getFileHandle(name, { create: true })).createWritable();
}

function forgetUrl(name: string): void {
  const url = urls.get(name);
  if (url) URL.revokeObjectURL(url);
  urls.delete(name);
}

export const disk: Disk = {
  async create(place) {
    const writer = (await writableAt(place)).getWriter();
    return {
      write: (chunk) => writer.write(chunk),
      // After a failed write, `closed` gives that failure and `close` only a TypeError.
      close: () => writer.close().catch(() => writer.closed),
    };
  },

  async adopt(place, uri) {
    const blob = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    if (place.lifetime === 'temporary') return void picked.set(place.name, blob);
    const writable = await writableAt(place);
    await writable.write(blob);
    await writable.close();
  },

  async pick(place, types) {
    const { assets } = await getDocumentAsync({ type: [...types], base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    picked.set(place.name, asset.file);
    return { name: asset.name, size: asset.file.size };
  },

  pickImages,

  async uri(place) {
    const blob = urls.has(place.name) ? null : await blobAt(place).catch(nullIfMissing);
    const url = urls.get(place.name) ?? (blob && URL.createObjectURL(blob));
    if (!url) return null;
    urls.delete(place.name);
    urls.set(place.name, url);
    const [oldest] = urls.keys();
    if (oldest && urls.size > URLS_KEPT) forgetUrl(oldest);
    return url;
  },

  size: (place) => blobAt(place).then(({ size }) => size, nullIfMissing),

  async open(place) {
    const blob = await blobAt(place);
    return {
      size: blob.size,
      async read(offset, length) {
        // A slice costs a trip to another process.
        const isWhole = offset === 0 && length >= blob.size;
        const part = isWhole ? blob : blob.slice(offset, offset + length);
        return new Uint8Array(await part.arrayBuffer());
      },
      close: async () => undefined,
    };
  },

  async list(lifetime) {
    const names = new Set<string>();
    for await (const name of (await folder(lifetime)).keys()) {
      const isSwap = name.endsWith(SWAP_ENDING);
      if (isSwap) swapFiles.add(name);
      // Under its file's name, so that a hold protects a write in progress.
      names.add(isSwap ? name.slice(0, -SWAP_ENDING.length) : name);
    }
    return [...names];
  },

  async remove({ lifetime, name }) {
    forgetUrl(name);
    if (picked.delete(name) || downloading.has(name)) return;
    const swap = name + SWAP_ENDING;
    for (const entry of swapFiles.delete(swap) ? [swap, name] : [name]) {
      await (await folder(lifetime)).removeEntry(entry).catch(nullIfMissing);
    }
  },

  async handOut(place) {
    if (place.lifetime === 'temporary') downloading.add(place.name);
    return URL.createObjectURL(await blobAt(place));
  },
};
