import { Zip, type ZipInputFile } from 'fflate';

import type { FileWriter } from '@/services/files/types';

import { crc32 } from './crc';

export const CHUNK_BYTES = 256 * 1024;
export const STORED = 0;

/** Appends a chunk to the entry that is being written. */
export type Append = (chunk: Uint8Array<ArrayBuffer>) => Promise<void>;

export interface ZipWriter {
  /** Gives the entry's CRC-32. */
  add: (path: string, fill: (append: Append) => Promise<void>) => Promise<number>;
  end: () => Promise<void>;
}

export function joinChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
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
      const entry: ZipInputFile = { filename: path, size: 0, crc: 0, compression: STORED };
      zip.add(entry);
      await fill((chunk) => {
        entry.size += chunk.length;
        entry.crc = crc32(chunk, entry.crc);
        entry.ondata?.(null, chunk, false);
        return flush(CHUNK_BYTES);
      });
      entry.ondata?.(null, new Uint8Array(0), true);
      return entry.crc;
    },
    end() {
      zip.end();
      return flush(0);
    },
  };
}
