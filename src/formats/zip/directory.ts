import { strFromU8 } from 'fflate';

import { BACKUP_LIMITS } from '@/core/backup/format';
import { Refusal } from '@/core/refusal';
import { backupCopy } from '@/i18n/backup';
import type { FileReader } from '@/services/files/types';

import { yieldToScreen } from '@/services/pacing';
import { damaged, requireAtMost } from '../backupRefusals';

// fflate lists an archive only from memory, and its streaming reader must guess where a stored
// entry ends. So the directory is read here, at the offsets that PKWARE's APPNOTE gives.
export const LOCAL_SIGNATURE = 0x04034b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_FIELD = 1;
const IN_ZIP64_FIELD = 0xffffffff;
const ENTRY_BYTES = 46;
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 128e6;
const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipEntry {
  path: string;
  encrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  /** Of its local header. */
  offset: number;
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function viewAt(file: FileReader, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) throw damaged(backupCopy.damage.directory);
  return viewOf(await file.read(offset, length));
}

export const u16 = (view: DataView, at: number): number => view.getUint16(at, true);
export const u32 = (view: DataView, at: number): number => view.getUint32(at, true);
const u64 = (view: DataView, at: number): number => u32(view, at) + u32(view, at + 4) * 2 ** 32;

async function locate(file: FileReader): Promise<{ count: number; size: number; offset: number }> {
  if (file.size < END_BYTES) throw new Refusal(backupCopy.refusals.notABackup);
  const length = Math.min(file.size, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
  const tail = await viewAt(file, file.size - length, length);
  let end = length - END_BYTES;
  while (end >= 0 && u32(tail, end) !== END_SIGNATURE) end -= 1;
  if (end < 0) {
    const beginsAsZip = u32(await viewAt(file, 0, 4), 0) === LOCAL_SIGNATURE;
    throw new Refusal(backupCopy.refusals[beginsAsZip ? 'truncated' : 'notABackup']);
  }
  const locator = end - LOCATOR_BYTES;
  if (locator < 0 || u32(tail, locator) !== ZIP64_LOCATOR_SIGNATURE) {
    return { count: u16(tail, end + 10), size: u32(tail, end + 12), offset: u32(tail, end + 16) };
  }
  const wide = await viewAt(file, u64(tail, locator + 8), ZIP64_END_BYTES);
  return { count: u64(wide, 32), size: u64(wide, 40), offset: u64(wide, 48) };
}

function entryAt(view: DataView, at: number): { entry: ZipEntry; next: number } {
  if (u32(view, at) !== ENTRY_SIGNATURE) throw new RangeError();
  const nameAt = at + ENTRY_BYTES;
  const fieldsAt = nameAt + u16(view, at + 28);
  const fieldsEnd = fieldsAt + u16(view, at + 30);
  let field = fieldsAt;
  while (field + 4 <= fieldsEnd && u16(view, field) !== ZIP64_FIELD)
    field += 4 + u16(view, field + 2);
  // The ZIP64 field holds just the numbers that did not fit, in the order in which they are read.
  let wideAt = field - 4;
  const number = (from: number): number =>
    u32(view, from) === IN_ZIP64_FIELD && field < fieldsEnd
      ? u64(view, (wideAt += 8))
      : u32(view, from);
  const name = new Uint8Array(view.buffer, view.byteOffset + nameAt, fieldsAt - nameAt);
  const entry = {
    // Some Windows tools write backslashes.
    path: strFromU8(name, true).replaceAll('\\', '/'),
    encrypted: (u16(view, at + 8) & 1) === 1,
    method: u16(view, at + 10),
    crc: u32(view, at + 16),
    size: number(at + 24),
    packedSize: number(at + 20),
    offset: number(at + 42),
  };
  return { entry, next: fieldsEnd + u16(view, at + 32) };
}

/** The archive's entries by path. Reads only its directory. */
export async function readDirectory(file: FileReader): Promise<Map<string, ZipEntry>> {
  const { count, size, offset } = await locate(file);
  requireAtMost(backupCopy.refusals.files, count, BACKUP_LIMITS.entries);
  const unreadable = damaged(backupCopy.damage.directory);
  if (size > LARGEST_DIRECTORY) throw unreadable;
  const view = await viewAt(file, offset, size);
  const entries = new Map<string, ZipEntry>();
  let packedBytes = 0;
  try {
    for (let at = 0; entries.size < count; await yieldToScreen()) {
      const { entry, next } = entryAt(view, at);
      if (LEAVES_FOLDER.test(entry.path)) throw new Refusal(backupCopy.refusals.outside);
      // More than the file holds means that entries overlap.
      packedBytes += entry.packedSize;
      if (entries.has(entry.path) || packedBytes > offset) throw unreadable;
      entries.set(entry.path, entry);
      at = next;
    }
  } catch (error) {
    throw error instanceof RangeError ? unreadable : error;
  }
  return entries;
}
