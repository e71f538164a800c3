import { BACKUP_MIME } from '@/core/backup/format';
import { Refusal } from '@/core/refusal';
import { driveCopy } from '@/i18n/backup';

import type { FileReader, FileWriter } from '../files/types';
import type { Account } from './account';
import { Hiccup, refusalOf, withBackOff, type Reply, type Wait } from './requests';
import type { DriveBackup, Transfer } from './types';

// A multiple of 256 KiB, as Drive demands. A phone encodes each chunk in one go, so not more.
const CHUNK_BYTES = 1024 * 1024;
const SESSIONS = 3;
const INCOMPLETE = 308;

export interface Connection {
  apiUrl: string;
  call: Account['call'];
  wait: Wait;
}

async function openSession(
  { apiUrl, call, wait }: Connection,
  metadata: object,
  size: number,
): Promise<string> {
  const reply = await withBackOff(wait, () =>
    call({
      method: 'POST',
      url: `${apiUrl}/upload/drive/v3/files`,
      params: { uploadType: 'resumable' },
      headers: { 'X-Upload-Content-Type': BACKUP_MIME, 'X-Upload-Content-Length': size },
      data: metadata,
    }),
  );
  const session = String(reply.headers.location);
  // The backup and the token go to Drive and nowhere else.
  if (reply.status !== 200 || !session.startsWith(`${apiUrl}/`)) throw refusalOf(reply);
  return session;
}

/** How many bytes Drive says that it has. */
function bytesKept({ headers }: Reply): number {
  const [, last] = /^bytes=0-(\d+)$/.exec(String(headers.range)) ?? [];
  return last === undefined ? 0 : Number(last) + 1;
}

export async function uploadFile(
  connection: Connection,
  file: FileReader,
  metadata: object,
  { advance }: Transfer,
): Promise<void> {
  let sent = 0;
  async function moveTo(offset: number): Promise<void> {
    const step = offset - sent;
    sent = offset;
    await advance(step);
  }
  const put = (url: string, range: string, data?: ArrayBuffer): Promise<Reply> =>
    connection.call({
      method: 'PUT',
      url,
      headers: { 'Content-Type': BACKUP_MIME, 'Content-Range': `bytes ${range}/${file.size}` },
      data,
    });

  async function sendNext(session: string, isRetry: boolean): Promise<Reply> {
    const before = sent;
    if (isRetry) {
      // Only Drive knows how much of the failed chunk arrived.
      const status = await put(session, '*');
      if (status.status !== INCOMPLETE) return status;
      await moveTo(bytesKept(status));
    }
    // A copy, since axios sends the whole buffer that lies under a view.
    const chunk = new Uint8Array(await file.read(sent, Math.min(CHUNK_BYTES, file.size - sent)));
    const reply = await put(session, `${sent}-${sent + chunk.length - 1}`, chunk.buffer);
    if (reply.status !== INCOMPLETE) return reply;
    await moveTo(bytesKept(reply));
    if (sent <= before) throw new Hiccup(driveCopy.refusals.busy);
    return reply;
  }

  for (let attempt = 1; ; attempt += 1) {
    const session = await openSession(connection, metadata, file.size);
    let reply: Reply;
    do reply = await withBackOff(connection.wait, (isRetry) => sendNext(session, isRetry));
    while (reply.status === INCOMPLETE);
    if (reply.status === 200 || reply.status === 201) return;
    if (attempt === SESSIONS) throw refusalOf(reply);
    await moveTo(0);
  }
}

/** In ranges, so that memory stays flat and a dropped connection costs one chunk. */
export async function downloadFile(
  { apiUrl, call, wait }: Connection,
  { id, size }: DriveBackup,
  into: FileWriter,
  { advance }: Transfer,
): Promise<void> {
  for (let offset = 0; offset < size;) {
    const reply = await withBackOff(wait, () =>
      call({
        url: `${apiUrl}/drive/v3/files/${encodeURIComponent(id)}`,
        params: { alt: 'media' },
        headers: { Range: `bytes=${offset}-${Math.min(size, offset + CHUNK_BYTES) - 1}` },
        responseType: 'arraybuffer',
      }),
    );
    if (reply.status === 404) throw new Refusal(driveCopy.refusals.gone);
    // A server may answer a range with the whole file.
    if (reply.status !== 206 && (reply.status !== 200 || offset > 0)) throw refusalOf(reply);
    const chunk = new Uint8Array(reply.data as ArrayBuffer);
    if (chunk.length === 0) throw refusalOf(reply);
    await into.write(chunk);
    offset += chunk.length;
    await advance(chunk.length);
  }
}
