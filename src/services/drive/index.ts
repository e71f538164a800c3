import { AuthRequest, Prompt } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { Refusal } from '@/core/refusal';
import { driveCopy } from '@/i18n/backup';

import { DRIVE_SCOPE, type Grant, type Keychain } from './account';
import { createGoogleDrive } from './googleDrive';
import { REDIRECT_URI } from './redirect';
import type { Drive } from './types';
import { unavailableDrive } from './unavailable';

const TOKEN_KEY = 'drive.refreshToken';
// The background task runs while the phone is locked, and the token must not move to another.
const KEEPING = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keychain: Keychain = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, KEEPING),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEEPING),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEEPING),
};

async function signIn(clientId: string): Promise<Grant | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    scopes: [DRIVE_SCOPE],
    usePKCE: true,
    // Google sends a refresh token only when it has asked for consent.
    prompt: [Prompt.SelectAccount, Prompt.Consent],
    extraParams: { access_type: 'offline' },
  });
  const result = await request.promptAsync({
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  });
  if (result.type === 'error') {
    const code = result.error?.code ?? result.type;
    const { notAllowed, refused } = driveCopy.refusals;
    throw new Refusal(code === 'access_denied' ? notAllowed : refused(code));
  }
  if (result.type !== 'success') return null;
  return {
    code: result.params.code ?? '',
    code_verifier: request.codeVerifier ?? '',
    redirect_uri: REDIRECT_URI,
  };
}

export function createDrive(): Drive {
  const clientId = (
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID
  )?.trim();
  if (!clientId) return unavailableDrive('noClientId');
  return createGoogleDrive({
    apiUrl: 'https://www.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    clientId,
    keychain,
    signIn: () => signIn(clientId),
    wait: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
  });
}
