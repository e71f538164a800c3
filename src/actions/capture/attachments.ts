import { LIMITS } from '@/core/limits';
import type { AttachmentFile } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { clipLine } from '@/core/text';
import { captureCopy } from '@/i18n/capture';
import type { FileHold } from '@/services/files/types';

import type { AppContext } from '../context';
import { requireUri, storeDocumentPhoto } from '../files/images';
import { takeIn, type Intake, type Source } from './intake';
import { LARGEST_IMAGE_BYTES, requireAtMostBytes, type Original } from './originals';

const PDF = 'application/pdf';
export const FROM_FILES: Source = { from: 'files', types: [PDF, 'image/*'] };
const MOST_AT_ONCE = 20;
// Any other ending is part of the name, as in "Invoice 2024.03.Shop".
const KNOWN_EXTENSION = /\.(pdf|jpe?g|jpe|jfif|png|gif|webp|avif|hei[cf]|bmp|tiff?|dng)$/i;

function withExtension(name: string, extension: string): string {
  const stem = name.replace(KNOWN_EXTENSION, '');
  return `${clipLine(stem, LIMITS.nameLength - 4) || captureCopy.kinds.document}.${extension}`;
}

/** Stores a PDF as it is and an image as a JPEG. */
async function storeAttachment(
  context: AppContext,
  hold: FileHold,
  original: Original,
): Promise<AttachmentFile> {
  const { path, name, format } = original;
  requireAtMostBytes(original, format === 'pdf' ? LIMITS.attachmentBytes : LARGEST_IMAGE_BYTES);
  const invoice = { kind: 'invoice', extracted: null } as const;
  if (format === 'pdf') {
    const filePath = await hold.adopt('stored', 'pdf', await requireUri(context, path));
    return { ...invoice, name: withExtension(name, 'pdf'), filePath, mime: PDF };
  }
  const filePath = await storeDocumentPhoto(context, hold, path).catch((error: unknown) => {
    throw error instanceof Refusal ? new Refusal(captureCopy.unreadableAttachment) : error;
  });
  return { ...invoice, name: withExtension(name, 'jpg'), filePath, mime: 'image/jpeg' };
}

export function takeInAttachments(
  context: AppContext,
  hold: FileHold,
  source: Source,
): Promise<Intake<AttachmentFile>> {
  return takeIn(context, source, MOST_AT_ONCE, (original) =>
    storeAttachment(context, hold, original),
  );
}

export async function openAttachment(
  { files, sharing }: AppContext,
  { filePath, name, mime }: AttachmentFile,
): Promise<void> {
  await sharing.open({ uri: await files.handOut(filePath, name), name, mime });
}
