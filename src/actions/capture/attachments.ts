import { LIMITS } from '@/core/limits';
import type { AttachmentFile } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';
import type { FileHold } from '@/services/files/types';

import type { AppContext } from '../context';
import { requireUri, storeDocumentPhoto } from '../files/images';
import { fileNameOf, receiptName } from './attachmentNames';
import { takeIn, type Intake, type Source } from './intake';
import { LARGEST_IMAGE_BYTES, requireAtMostBytes, type Original } from './originals';

const PDF = 'application/pdf';
const JPEG = 'image/jpeg';
export const FROM_FILES: Source = { from: 'files', types: [PDF, 'image/*'] };
const MOST_AT_ONCE = 20;

/** Stores a PDF as it is and an image as a JPEG. */
async function storeAttachment(
  context: AppContext,
  hold: FileHold,
  original: Original,
  photoName: string | null,
): Promise<AttachmentFile> {
  const { path, name, format } = original;
  requireAtMostBytes(original, format === 'pdf' ? LIMITS.attachmentBytes : LARGEST_IMAGE_BYTES);
  const invoice = { kind: 'invoice', extracted: null } as const;
  if (format === 'pdf') {
    const filePath = await hold.adopt('stored', 'pdf', await requireUri(context, path));
    return { ...invoice, name: fileNameOf({ name, mime: PDF }), filePath, mime: PDF };
  }
  const filePath = await storeDocumentPhoto(context, hold, path).catch((error: unknown) => {
    throw error instanceof Refusal ? new Refusal(captureCopy.unreadableAttachment) : error;
  });
  return { ...invoice, name: photoName ?? fileNameOf({ name, mime: JPEG }), filePath, mime: JPEG };
}

export function takeInAttachments(
  context: AppContext,
  hold: FileHold,
  source: Source,
  itemName = '',
): Promise<Intake<AttachmentFile>> {
  // The names that a camera or a gallery gives say nothing.
  const photoName = source.from === 'files' ? null : receiptName(context, itemName);
  return takeIn(context, source, MOST_AT_ONCE, (original) =>
    storeAttachment(context, hold, original, photoName),
  );
}

export async function openAttachment(
  { files, sharing }: AppContext,
  attachment: AttachmentFile,
): Promise<void> {
  const { filePath, mime } = attachment;
  const name = fileNameOf(attachment);
  await sharing.open({ uri: await files.handOut(filePath, name), name, mime });
}
