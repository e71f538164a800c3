import { dayAt, dayFormatter } from '@/core/days';
import { LIMITS } from '@/core/limits';
import type { AttachmentFile } from '@/core/model';
import { clipLine, parseLine } from '@/core/text';
import { captureCopy } from '@/i18n/capture';

import type { AppContext } from '../context';
import { requireValid } from '../validation';

// Any other ending is part of the name, as in "Invoice 2024.03.Shop".
const KNOWN_EXTENSION = /\.(pdf|jpe?g|jpe|jfif|png|gif|webp|avif|hei[cf]|bmp|tiff?|dng)$/i;
const SEPARATOR = ', ';
const { photographed } = captureCopy.attachments;

/** Other apps go by the extension, which a name that the owner gave may lack. */
export function fileNameOf({ name, mime }: Pick<AttachmentFile, 'name' | 'mime'>): string {
  const stem = clipLine(name.replace(KNOWN_EXTENSION, ''), LIMITS.nameLength - 4);
  return `${stem || captureCopy.kinds.document}.${mime.startsWith('image/') ? 'jpg' : 'pdf'}`;
}

/** Such as "Receipt, Laptop, 7 Jan 2027". The item may have no name yet. */
export function receiptName({ clock, locale }: AppContext, itemName: string): string {
  const today = dayFormatter(locale.tag)(dayAt(clock.now()));
  const parts = [photographed.invoice, clipLine(itemName, LIMITS.labelLength), today];
  return parts.filter(Boolean).join(SEPARATOR);
}

/** A name that the app gave follows the kind. */
export function withKind(attachment: AttachmentFile, kind: AttachmentFile['kind']): AttachmentFile {
  const [first, ...rest] = attachment.name.split(SEPARATOR);
  if (first !== photographed[attachment.kind]) return { ...attachment, kind };
  const name = clipLine([photographed[kind], ...rest].join(SEPARATOR), LIMITS.nameLength);
  return { ...attachment, kind, name };
}

export function withName(attachment: AttachmentFile, typed: string): AttachmentFile {
  return { ...attachment, name: requireValid(parseLine(typed, LIMITS.nameLength), 'name') };
}
