import { Inflate } from 'fflate';

import { Refusal } from '@/core/refusal';
import { backupCopy } from '@/i18n/backup';
import type { FileReader } from '@/services/files/types';

import { crc32 } from './crc';
import { LOCAL_SIGNATURE, u16, u32, viewOf, type ZipEntry } from './directory';
import { CHUNK_BYTES, STORED, type Append } from './writer';

const LOCAL_HEADER_BYTES = 30;
// Each read is a trip to another process, so the first also takes in the name and a chunk.
const USUAL_HEADER_BYTES = 256;
const DEFLATED = 8;
// Deflated data can grow a thousandfold before its size is checked.
const DEFLATED_CHUNK_BYTES = 32 * 1024;

/** Streams an entry's content. False if its size or checksum is not the listed one. */
export async function readEntry(
  file: FileReader,
  entry: ZipEntry,
  append: Append,
): Promise<boolean> {
  const { method, offset, packedSize } = entry;
  if (entry.encrypted || (method !== STORED && method !== DEFLATED)) {
    throw new Refusal(backupCopy.refusals.unreadableZip);
  }
  const rest = file.size - offset;
  if (rest < LOCAL_HEADER_BYTES) return false;
  const step = method === DEFLATED ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
  const head = await file.read(
    offset,
    Math.min(rest, USUAL_HEADER_BYTES + Math.min(step, packedSize)),
  );
  const header = viewOf(head);
  const start = LOCAL_HEADER_BYTES + u16(header, 26) + u16(header, 28);
  const end = start + packedSize;
  if (u32(header, 0) !== LOCAL_SIGNATURE || end > rest) return false;

  let size = 0;
  let crc = 0;
  const unpacked: Uint8Array<ArrayBuffer>[] = [];
  const inflate = method === DEFLATED ? new Inflate((chunk) => unpacked.push(chunk)) : null;
  for (let at = start; at < end; at += step) {
    const to = Math.min(at + step, end);
    const packed = to <= head.length ? head.slice(at, to) : await file.read(offset + at, to - at);
    try {
      if (inflate) inflate.push(packed, to === end);
      else unpacked.push(packed);
    } catch {
      return false;
    }
    for (const chunk of unpacked.splice(0)) {
      size += chunk.length;
      if (size > entry.size) return false;
      crc = crc32(chunk, crc);
      await append(chunk);
    }
  }
  return size === entry.size && crc === entry.crc;
}
