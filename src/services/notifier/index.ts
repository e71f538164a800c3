import Constants from 'expo-constants';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifier } from './phone';
import type { Notifier } from './types';

const ANDROID_12 = 31;

const androidPage = (action: string) => async (): Promise<void> => {
  await startActivityAsync(action, { data: `package:${Constants.expoConfig?.android?.package}` });
};

export function createNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android';
  return createPhoneNotifier(Notifications, isAndroid ? 'android' : 'ios', Date, {
    notifications: openSettings,
    ...(isAndroid &&
      Number(Platform.Version) >= ANDROID_12 && {
        exactAlarms: androidPage('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
        // From Android 12 on, "Pause app activity if unused" is on the app's own page.
        unusedApps: androidPage('android.settings.APPLICATION_DETAILS_SETTINGS'),
      }),
  });
}
