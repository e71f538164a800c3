import { Inflate } from 'fflate';

import { Refusal } from '@/core/refusal';
import { backupCopy } from '@/i18n/backup';
import type { FileReader } from '@/services/files/types';

import { damaged, requireEntryFits } from '../backupRefusals';
import { crc32 } from './crc';
import { LOCAL_SIGNATURE, u16, u32, viewAt, type ZipEntry } from './directory';
import { CHUNK_BYTES, STORED, type Append } from './writer';

const LOCAL_HEADER_BYTES = 30;
const DEFLATED = 8;
// Deflated data can grow a thousandfold before its size is checked.
const DEFLATED_CHUNK_BYTES = 32 * 1024;

/** Streams an entry's content, and refuses it if its size or checksum is not the listed one. */
export async function readEntry(file: FileReader, entry: ZipEntry, append: Append): Promise<void> {
  const { path, method, offset, packedSize } = entry;
  if (entry.encrypted || (method !== STORED && method !== DEFLATED)) {
    throw new Refusal(backupCopy.refusals.unreadableZip);
  }
  requireEntryFits(path, entry.size);
  const unreadable = (): Refusal => damaged(backupCopy.damage.unreadable(path));
  const header = await viewAt(file, offset, LOCAL_HEADER_BYTES);
  const start = offset + LOCAL_HEADER_BYTES + u16(header, 26) + u16(header, 28);
  const end = start + packedSize;
  if (u32(header, 0) !== LOCAL_SIGNATURE || end > file.size) throw unreadable();

  let size = 0;
  let crc = 0;
  const unpacked: Uint8Array<ArrayBuffer>[] = [];
  const inflate = method === DEFLATED ? new Inflate((chunk) => unpacked.push(chunk)) : null;
  const step = inflate ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
  for (let at = start; at < end; at += step) {
    const packed = await file.read(at, Math.min(step, end - at));
    try {
      if (inflate) inflate.push(packed, at + step >= end);
      else unpacked.push(packed);
    } catch {
      throw unreadable();
    }
    for (const chunk of unpacked.splice(0)) {
      size += chunk.length;
      if (size > entry.size) throw unreadable();
      crc = crc32(chunk, crc);
      await append(chunk);
    }
  }
  if (size !== entry.size || crc !== entry.crc) throw unreadable();
}
