import { Zip, ZipPassThrough } from 'fflate';

import type { FileWriter } from '@/services/files/types';

export const CHUNK_BYTES = 256 * 1024;

/** Appends a chunk to the entry that is being written. */
export type Append = (chunk: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** Gives the entry's CRC-32. */
  add: (path: string, fill: (append: Append) => Promise<void>) => Promise<number>;
  end: () => Promise<void>;
}

export function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}

/** Entries are stored: photos would not shrink, and a phone deflates text very slowly. */
export function zipInto(file: Pick<FileWriter, 'write'>): ZipWriter {
  const waiting: Uint8Array[] = [];
  let waitingBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    waiting.push(chunk);
    waitingBytes += chunk.length;
  });
  async function flush(least: number): Promise<void> {
    if (waitingBytes < least) return;
    waitingBytes = 0;
    await file.write(joinChunks(waiting.splice(0)));
  }
  return {
    async add(path, fill) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      await fill((chunk) => {
        entry.push(chunk);
        return flush(CHUNK_BYTES);
      });
      entry.push(new Uint8Array(0), true);
      return entry.crc >>> 0;
    },
    end() {
      zip.end();
      return flush(0);
    },
  };
}
