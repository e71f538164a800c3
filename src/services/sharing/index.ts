import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingFile, Sharing } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const share = ({ uri, name, mime }: OutgoingFile): Promise<void> =>
  shareAsync(uri, { mimeType: mime, dialogTitle: name });

async function viewOnAndroid(file: OutgoingFile): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(file.uri).contentUri,
    type: file.mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => share(file)); // No viewer is installed.
}

export function createSharing(): Sharing {
  // iOS offers its viewers in the share sheet.
  return { share, open: Platform.OS === 'android' ? viewOnAndroid : share };
}
