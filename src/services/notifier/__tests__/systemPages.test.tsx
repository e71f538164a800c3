import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { createNotifier } from '..';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.app' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

function pagesOn(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createNotifier().systemPages;
}

test('only Android 12 and later link to the settings for exact alarms and unused apps', async () => {
  expect(Object.keys(pagesOn(30))).toEqual(['notifications']);
  const { exactAlarms, unusedApps } = pagesOn(31);
  await exactAlarms?.();
  await unusedApps?.();
  const thisApp = { data: 'package:org.example.app' };
  const opened = [
    ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', thisApp],
    ['android.settings.APPLICATION_DETAILS_SETTINGS', thisApp],
  ];
  expect(startActivityAsync.mock.calls).toEqual(Platform.OS === 'android' ? opened : []);
});
