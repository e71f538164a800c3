import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

/** What `expo prebuild` would write, without writing it. */
function generate(settings) {
  const config = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    },
  );
  return JSON.parse(config)._internal.modResults;
}

const { android, ios } = generate({ IOS_SCENES: '' });
const { manifest } = android.manifest;

const REASONS = {
  ACCESS_NETWORK_STATE: 'to say "Needs internet"',
  CAMERA: 'photos and barcodes',
  INTERNET: 'barcode lookup, the assistant and Drive',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'to arm reminders again after a restart',
  SCHEDULE_EXACT_ALARM: 'reminders at the minute',
  VIBRATE: 'reminders',
};

test('Android asks only for the permissions that have a reason, those of libraries included', () => {
  const own = manifest['uses-permission'].map(({ $ }) => $);
  const removed = own
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const fromLibraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
  const asked = [...own.map((entry) => entry['android:name']), ...fromLibraries].filter(
    (name) => !removed.includes(name),
  );
  expect([...new Set(asked)].map((name) => name.replace('android.permission.', '')).sort()).toEqual(
    Object.keys(REASONS),
  );
});

test('Android does not copy the inventory to the cloud', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS explains the camera and photos, and has no microphone, Face ID or push', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('your items'),
  });
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS adopts scenes, unless IOS_SCENES is 0', () => {
  const { UIApplicationSceneManifest, ...rest } = ios.infoPlist;
  expect(UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(generate({ IOS_SCENES: '0' }).ios.infoPlist).toEqual(rest);
});

test('Android does not mirror the layout on a right-to-left phone', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});
