import { openAuthSessionAsync } from 'expo-web-browser';

import { createDrive } from '@/services/drive';

import { redirectSystemPath } from '../signInLink';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session/build/PKCE', () => ({
  generateRandom: () => 'state',
  buildCodeAsync: async () => ({ codeVerifier: 'verifier', codeChallenge: 'challenge' }),
}));

test('without a client id there is no sign-in, and the refusal says why', async () => {
  const drive = createDrive();
  expect(drive.unavailable).toBe('noClientId');
  await expect(drive.connect()).rejects.toThrow(/has no Google client id/);
});

test('the sign-in asks for drive.file alone, with PKCE, and takes a no', async () => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'client';
  const drive = createDrive();
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await drive.connect()).toBe(false);
  const [url, redirect] = openAuthSessionAsync.mock.calls[0];
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    client_id: 'client',
    scope: 'https://www.googleapis.com/auth/drive.file',
    response_type: 'code',
    code_challenge: 'challenge',
    code_challenge_method: 'S256',
    redirect_uri: 'app.personalinventory:/oauthredirect',
  });

  const denied = `${redirect}?state=state&error=access_denied`;
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url: denied });
  await expect(drive.connect()).rejects.toThrow(/not allowed/);
  expect(redirectSystemPath({ path: denied, initial: false })).toBeNull();
  expect(redirectSystemPath({ path: '/premium', initial: false })).toBe('/premium');
});
