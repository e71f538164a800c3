import { LIMITS } from '@/core/limits';
import type { AttachmentFile } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { clipLine } from '@/core/text';
import { captureCopy } from '@/i18n/capture';
import type { FileHold, PickedFile } from '@/services/files/types';

import type { AppContext } from '../context';
import { requireUri, storeDocumentPhoto } from '../files/images';
import { takeIn, type Intake, type Source } from './intake';

const PDF = 'application/pdf';
export const FROM_FILES: Source = { from: 'files', types: [PDF, 'image/*'] };
const MOST_AT_ONCE = 20;
// PDF readers accept the header anywhere in the first kilobyte.
const PDF_HEADER_BYTES = 1024;

async function isPdf({ files }: AppContext, path: string): Promise<boolean> {
  const file = await files.open(path);
  const head = await file.read(0, PDF_HEADER_BYTES).finally(file.close);
  return String.fromCharCode(...head).includes('%PDF-');
}

function withExtension(name: string, extension: string): string {
  const stem = name.replace(/\.[a-z][a-z\d]{2,3}$/i, '');
  return `${clipLine(stem, LIMITS.nameLength - 4) || captureCopy.kinds.document}.${extension}`;
}

/** Stores a PDF as it is and an image as a JPEG. The content decides which, not the name. */
async function storeAttachment(
  context: AppContext,
  hold: FileHold,
  { path, name, size }: PickedFile,
): Promise<AttachmentFile> {
  if (size > LIMITS.attachmentBytes) {
    throw new Refusal(captureCopy.tooLarge(size, LIMITS.attachmentBytes));
  }
  const invoice = { kind: 'invoice', extracted: null } as const;
  if (await isPdf(context, path)) {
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
