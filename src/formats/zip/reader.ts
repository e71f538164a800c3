import { Inflate } from 'fflate';

import { Refusal } from '@/core/refusal';
import { backupCopy } from '@/i18n/backup';
import type { FileReader } from '@/services/files/types';

import { crc32 } from './crc';
import { LOCAL_SIGNATURE, u16, u32, viewOf, type ZipEntry } from './directory';
import { CHUNK_BYTES, joinChunks, STORED, type Append } from './writer';

const LOCAL_HEADER_BYTES = 30;
// Each read is a trip to another process, so the first also takes in the name and a chunk.
const USUAL_HEADER_BYTES = 256;
const DEFLATED = 8;
// Deflated data can grow a thousandfold before its size is checked.
const DEFLATED_PIECE_BYTES = 4 * 1024;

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
  const head = await file.read(
    offset,
    Math.min(rest, USUAL_HEADER_BYTES + Math.min(CHUNK_BYTES, packedSize)),
  );
  const header = viewOf(head);
  const start = LOCAL_HEADER_BYTES + u16(header, 26) + u16(header, 28);
  const end = start + packedSize;
  if (u32(header, 0) !== LOCAL_SIGNATURE || end > rest) return false;

  let size = 0;
  let appended = 0;
  let crc = 0;
  const waiting: Uint8Array[] = [];
  function collect(bytes: Uint8Array): void {
    waiting.push(bytes);
    size += bytes.length;
  }
  const inflate = method === DEFLATED ? new Inflate(collect) : null;
  const step = inflate ? DEFLATED_PIECE_BYTES : CHUNK_BYTES;
  let unread = head.subarray(start, end);
  for (let at = start; at < end; at += step) {
    const isLast = at + step >= end;
    if (unread.length < Math.min(step, end - at)) {
      unread = await file.read(offset + at, Math.min(CHUNK_BYTES, end - at));
    }
    try {
      if (inflate) inflate.push(unread.subarray(0, step), isLast);
      else collect(unread.subarray(0, step));
    } catch {
      return false;
    }
    unread = unread.subarray(step);
    if (size > entry.size) return false;
    if (isLast || size - appended >= CHUNK_BYTES) {
      const chunk = joinChunks(waiting.splice(0));
      crc = crc32(chunk, crc);
      appended = size;
      await append(chunk);
    }
  }
  return size === entry.size && crc === entry.crc;
}
