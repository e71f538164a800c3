import * as z from 'zod/mini';

import { BACKUP_MIME } from '@/core/backup/format';
import { driveCopy } from '@/i18n/backup';

import { googleAccount, type AccountOptions } from './account';
import { bodyOf, withBackOff, type Wait } from './requests';
import { downloadFile, uploadFile, type Connection } from './transfers';
import type { Drive } from './types';

const FOLDER_MIME = 'application/vnd.google-apps.folder';

/** Our files are found by a mark, since the owner may rename and move them. */
type Role = 'folder' | 'backup';

const driveFile = z.object({
  id: z.string(),
  createdTime: z.iso.datetime(),
  size: z.optional(z.string()),
  appProperties: z.record(z.string(), z.string()),
});
const filePage = z.object({ files: z.array(driveFile), nextPageToken: z.optional(z.string()) });

interface GoogleOptions extends AccountOptions {
  apiUrl: string;
  wait: Wait;
}

export function createGoogleDrive({ apiUrl, wait: pause, ...options }: GoogleOptions): Drive {
  const account = googleAccount(options);
  const url = `${apiUrl}/drive/v3/files`;

  /** The signal cuts short both its requests and the pauses between them. */
  const connectionUntil = (signal?: AbortSignal): Connection => ({
    apiUrl,
    call: (request) => account.call({ ...request, signal }),
    wait: (milliseconds) =>
      new Promise((resolve) => {
        signal?.addEventListener('abort', () => resolve());
        void pause(milliseconds).then(resolve);
      }),
  });

  async function find(
    { call, wait }: Connection,
    role: Role,
  ): Promise<z.infer<typeof driveFile>[]> {
    const found = [];
    let pageToken: string | undefined;
    do {
      const params = {
        q: `appProperties has { key='role' and value='${role}' } and trashed=false`,
        fields: 'nextPageToken,files(id,createdTime,size,appProperties)',
        pageSize: 1000,
        pageToken,
      };
      const page = bodyOf(await withBackOff(wait, () => call({ url, params })), filePage);
      found.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return found.sort((a, b) => Date.parse(b.createdTime) - Date.parse(a.createdTime));
  }

  async function folderId(connection: Connection): Promise<string> {
    // Two phones may each have made one. All then settle on the oldest.
    const oldest = (await find(connection, 'folder')).at(-1);
    if (oldest) return oldest.id;
    const data = {
      name: driveCopy.folderName,
      mimeType: FOLDER_MIME,
      appProperties: { role: 'folder' },
    };
    const reply = await withBackOff(connection.wait, () =>
      connection.call({ method: 'POST', url, data }),
    );
    return bodyOf(reply, z.object({ id: z.string() })).id;
  }

  return {
    connect: account.connect,
    disconnect: account.disconnect,
    list: async () =>
      (await find(connectionUntil(), 'backup')).map(({ id, createdTime, size, appProperties }) => ({
        id,
        createdAt: createdTime,
        size: Number(size ?? 0),
        items: Number(appProperties.items ?? 0),
        fingerprint: appProperties.fingerprint ?? '',
      })),
    async upload(file, { name, fingerprint, items }, transfer) {
      const connection = connectionUntil(transfer.signal);
      const metadata = {
        name,
        mimeType: BACKUP_MIME,
        parents: [await folderId(connection)],
        appProperties: { role: 'backup', fingerprint, items: String(items) },
      };
      await uploadFile(connection, file, metadata, transfer);
    },
    download: (backup, into, transfer) =>
      downloadFile(connectionUntil(transfer.signal), backup, into, transfer),
  };
}
