import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod/mini';

import { Refusal } from '@/core/refusal';
import { driveCopy } from '@/i18n/backup';

import { bodyOf, reasonOf, send, type Reply } from './requests';
import { AccessEnded, type Drive } from './types';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

/** Keeps the refresh token. */
export interface Keychain {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** What the sign-in page gave, under the names that the token endpoint takes. */
export type Grant = Record<'code' | 'code_verifier' | 'redirect_uri', string>;

export interface AccountOptions {
  tokenUrl: string;
  clientId: string;
  keychain: Keychain;
  signIn: () => Promise<Grant | null>;
}

export interface Account extends Pick<Drive, 'connect' | 'disconnect'> {
  /** Sends a request as the owner. */
  call: (request: AxiosRequestConfig) => Promise<Reply>;
}

const tokens = z.object({
  access_token: z.string(),
  refresh_token: z.optional(z.string()),
  scope: z.optional(z.string()),
});

export function googleAccount({ tokenUrl, clientId, keychain, signIn }: AccountOptions): Account {
  let accessToken: string | null = null;

  const askForTokens = (fields: Record<string, string>): Promise<Reply> =>
    send({
      method: 'POST',
      url: tokenUrl,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      data: new URLSearchParams({ client_id: clientId, ...fields }).toString(),
    });

  // The token is forgotten and not revoked. Revoking would also sign out the owner's other
  // phones, and may take away the app's sight of the backups that it made.
  async function disconnect(): Promise<void> {
    accessToken = null;
    await keychain.clear();
  }

  async function endAccess(): Promise<never> {
    await disconnect();
    throw new AccessEnded(driveCopy.refusals.reconnect);
  }

  async function refresh(): Promise<string> {
    const kept = await keychain.read();
    if (kept === null) return endAccess();
    const reply = await askForTokens({ grant_type: 'refresh_token', refresh_token: kept });
    if (reasonOf(reply) === 'invalid_grant') return endAccess();
    const fresh = bodyOf(reply, tokens);
    if (fresh.refresh_token) await keychain.write(fresh.refresh_token);
    return (accessToken = fresh.access_token);
  }

  return {
    disconnect,
    async connect() {
      const grant = await signIn();
      if (!grant) return false;
      const fresh = bodyOf(
        await askForTokens({ grant_type: 'authorization_code', ...grant }),
        tokens,
      );
      // The consent page lets the owner untick a scope.
      if (!fresh.refresh_token || fresh.scope?.split(' ').includes(DRIVE_SCOPE) === false) {
        throw new Refusal(driveCopy.refusals.notAllowed);
      }
      await keychain.write(fresh.refresh_token);
      accessToken = fresh.access_token;
      return true;
    },
    async call(request) {
      const sendWith = (token: string): Promise<Reply> =>
        send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
      let reply = accessToken === null ? null : await sendWith(accessToken);
      if (reply === null || reply.status === 401) reply = await sendWith(await refresh());
      return reply.status === 401 ? endAccess() : reply;
    },
  };
}
