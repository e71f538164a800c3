import { aFewAtOnce } from '@/core/concurrency';
import { partsOfLength } from '@/core/parts';
import { CHUNK_BYTES, type ZipWriter } from '@/formats/zip/writer';
import type { FileReader, FileStore } from '@/services/files/types';
import { FILES_AT_ONCE } from '@/services/pacing';

import type { Meter } from './meter';

interface BegunFile extends FileReader {
  firstChunk: Uint8Array<ArrayBuffer>;
}

const chunkAt = ({ read, size }: FileReader, at: number): Promise<Uint8Array<ArrayBuffer>> =>
  read(at, Math.min(CHUNK_BYTES, size - at));

/** Hands over the files one by one and in order, but opens and begins to read a few at once. */
export async function eachReadAhead(
  files: FileStore,
  paths: readonly string[],
  take: (path: string, file: BegunFile) => Promise<unknown>,
): Promise<void> {
  for (const part of partsOfLength(paths, FILES_AT_ONCE)) {
    const opened: FileReader[] = [];
    const begun: [string, BegunFile][] = [];
    try {
      await aFewAtOnce([...part.entries()], FILES_AT_ONCE, async ([index, path]) => {
        const file = await files.open(path);
        opened.push(file);
        begun[index] = [path, { ...file, firstChunk: await chunkAt(file, 0) }];
      });
      for (const [path, file] of begun) await take(path, file);
    } finally {
      for (const file of opened) await file.close();
    }
  }
}

export async function packFile(
  zip: ZipWriter,
  entryPath: string,
  file: BegunFile,
  advance: Meter,
): Promise<void> {
  await zip.add(entryPath, async (append) => {
    for (let at = 0; at < file.size; at += CHUNK_BYTES) {
      const chunk = at === 0 ? file.firstChunk : await chunkAt(file, at);
      await append(chunk);
      await advance(chunk.length);
    }
  });
}
