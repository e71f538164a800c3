import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';
import type { PickedFile } from '@/services/files/types';

import type { AppContext } from '../context';

/** Above any phone's JPEG or HEIC. What is larger could take all memory to decode. */
export const LARGEST_IMAGE_BYTES = 100 * 1024 * 1024;
// PDF readers accept the header anywhere in the first kilobyte.
const HEADER_BYTES = 1024;
// The first box of a HEIC file lists its brands, each of four letters.
const HEIC_HEADER = /^[^]{4}ftyp([^]{4}){0,8}he(i[cxms]|v[cxms])/;

export interface Original extends PickedFile {
  /** By its content, since a name or a browser's type may be wrong or missing. */
  format: 'pdf' | 'heic' | 'other';
}

export async function examine({ files }: AppContext, picked: PickedFile): Promise<Original> {
  const file = await files.open(picked.path);
  const header = String.fromCharCode(...(await file.read(0, HEADER_BYTES).finally(file.close)));
  if (header.includes('%PDF-')) return { ...picked, format: 'pdf' };
  return { ...picked, format: HEIC_HEADER.test(header) ? 'heic' : 'other' };
}

export function requireAtMostBytes({ size }: Original, limit: number): void {
  if (size > limit) throw new Refusal(captureCopy.tooLarge(size, limit));
}
