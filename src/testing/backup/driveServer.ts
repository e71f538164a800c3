import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { DRIVE_SCOPE, type Grant } from '@/services/drive/account';
import { createGoogleDrive } from '@/services/drive/googleDrive';

const CHUNK_UNIT = 256 * 1024;
const PAGE_SIZE = 2;
const QUERY = /^appProperties has \{ key='(\w+)' and value='(\w+)' \}( and trashed=false)?$/;

interface HttpReply {
  status: number;
  headers?: Record<string, string>;
  body?: object | Buffer;
}

interface StoredFile {
  id: string;
  createdTime: string;
  appProperties: Record<string, string>;
  parents?: string[];
  trashed?: boolean;
  content: Buffer;
}

/** Takes the place of the answer to the next request whose "METHOD url" matches. */
interface Fault {
  on: RegExp;
  /** `drop` hangs up after the request has taken effect. */
  answer: HttpReply | 'drop';
}

export const driveError = (status: number, reason: string): HttpReply => ({
  status,
  body: { error: { code: status, errors: [{ domain: 'global', reason }] } },
});

const challengeOf = (verifier: string): string =>
  createHash('sha256').update(verifier).digest('base64url');

/** Drive v3 and Google's token endpoint as documented, on loopback, with the real client on it. */
export async function startDriveServer() {
  const sessions = new Map<string, StoredFile>();
  const challenges = new Map<string, string>();
  const state = {
    files: [] as StoredFile[],
    faults: [] as Fault[],
    requests: [] as string[],
    waits: [] as number[],
    accessTokens: new Set<string>(),
    refreshTokens: new Set<string>(),
    keptToken: null as string | null,
    grantedScope: DRIVE_SCOPE,
    /** Drive may keep less of a chunk than it was sent. */
    keepsPerChunk: Infinity,
  };

  function issue(tokens: Set<string>): string {
    const token = randomUUID();
    tokens.add(token);
    return token;
  }

  function token(form: URLSearchParams): HttpReply {
    const isFirst = form.get('grant_type') === 'authorization_code';
    const isValid = isFirst
      ? challenges.get(form.get('code') ?? '') === challengeOf(form.get('code_verifier') ?? '')
      : state.refreshTokens.has(form.get('refresh_token') ?? '');
    if (!isValid) return { status: 400, body: { error: 'invalid_grant' } };
    const body = {
      access_token: issue(state.accessTokens),
      refresh_token: isFirst ? issue(state.refreshTokens) : undefined,
      scope: state.grantedScope,
    };
    return { status: 200, body };
  }

  const newFile = (metadata: Buffer): StoredFile => ({
    ...JSON.parse(String(metadata)),
    id: randomUUID(),
    createdTime: new Date(Date.UTC(2027, 0, 1, state.files.length)).toISOString(),
    content: Buffer.alloc(0),
  });

  function list(params: URLSearchParams): HttpReply {
    const [, key, value, skipsTrash] = QUERY.exec(params.get('q') ?? '') ?? [];
    if (!key) return driveError(400, 'invalid');
    const all = state.files.filter(
      (file) => file.appProperties[key] === value && !(skipsTrash && file.trashed),
    );
    const end = Number(params.get('pageToken') ?? 0) + PAGE_SIZE;
    const asked = ([name]: [string, unknown]): boolean => !!params.get('fields')?.includes(name);
    const files = all
      .slice(end - PAGE_SIZE, end)
      .map((file) => Object.entries({ ...file, size: String(file.content.length) }).filter(asked))
      .map(Object.fromEntries);
    const page = { files, nextPageToken: end < all.length ? String(end) : undefined };
    return { status: 200, body: Object.fromEntries(Object.entries(page).filter(asked)) };
  }

  function receive(file: StoredFile | undefined, range: string, chunk: Buffer): HttpReply {
    if (!file) return driveError(404, 'notFound');
    const [, first, last, total] = /^bytes (?:(\d+)-(\d+)|\*)\/(\d+)$/.exec(range) ?? [];
    if (first !== undefined) {
      const end = Number(last) + 1;
      const fits = Number(first) === file.content.length && end - Number(first) === chunk.length;
      const isWhole = chunk.length % CHUNK_UNIT === 0 || end === Number(total);
      if (!fits || !isWhole) return driveError(400, 'badRequest');
      file.content = Buffer.concat([file.content, chunk.subarray(0, state.keepsPerChunk)]);
    }
    const kept = file.content.length;
    if (kept < Number(total)) {
      return { status: 308, headers: kept > 0 ? { Range: `bytes=0-${kept - 1}` } : {} };
    }
    if (!state.files.includes(file)) state.files.push(file);
    return { status: 200, body: { id: file.id } };
  }

  function answer({ method, headers, url = '' }: IncomingMessage, body: Buffer): HttpReply {
    const { pathname, searchParams } = new URL(url, origin);
    const route = `${method} ${pathname}`;
    if (route === 'POST /token') return token(new URLSearchParams(String(body)));
    if (!state.accessTokens.has(headers.authorization?.replace('Bearer ', '') ?? '')) {
      return driveError(401, 'authError');
    }
    if (route === 'GET /drive/v3/files') return list(searchParams);
    if (route === 'PUT /upload/drive/v3/files') {
      const file = sessions.get(searchParams.get('upload_id') ?? '');
      return receive(file, headers['content-range'] ?? '', body);
    }
    if (route === 'POST /drive/v3/files') {
      const file = newFile(body);
      state.files.push(file);
      return { status: 200, body: { id: file.id } };
    }
    if (route === 'POST /upload/drive/v3/files' && searchParams.get('uploadType') === 'resumable') {
      const file = newFile(body);
      sessions.set(file.id, file);
      return { status: 200, headers: { Location: `${origin}${url}&upload_id=${file.id}` } };
    }
    const file = state.files.find(({ id }) => route === `GET /drive/v3/files/${id}`);
    if (!file || searchParams.get('alt') !== 'media') return driveError(404, 'notFound');
    const [, first, last] = /^bytes=(\d+)-(\d+)$/.exec(headers.range ?? '') ?? [];
    return { status: 206, body: file.content.subarray(Number(first), Number(last) + 1) };
  }

  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const line = `${request.method} ${request.url}`;
    state.requests.push(line);
    const index = state.faults.findIndex(({ on }) => on.test(line));
    const fault = index < 0 ? undefined : state.faults.splice(index, 1)[0]?.answer;
    const reply = typeof fault === 'object' ? fault : answer(request, body);
    if (fault === 'drop') return void request.socket.destroy();
    response.writeHead(reply.status, reply.headers);
    response.end(Buffer.isBuffer(reply.body) ? reply.body : JSON.stringify(reply.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function signIn(): Promise<Grant> {
    const grant = { code: randomUUID(), code_verifier: randomUUID(), redirect_uri: 'test:/back' };
    challenges.set(grant.code, challengeOf(grant.code_verifier));
    return grant;
  }

  return Object.assign(state, {
    /** A client as it is after a launch, with only what the keychain kept. */
    client: () =>
      createGoogleDrive({
        apiUrl: origin,
        tokenUrl: `${origin}/token`,
        clientId: 'test-client',
        signIn,
        wait: async (milliseconds) => void state.waits.push(milliseconds),
        keychain: {
          read: async () => state.keptToken,
          write: async (kept) => void (state.keptToken = kept),
          clear: async () => void (state.keptToken = null),
        },
      }),
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
