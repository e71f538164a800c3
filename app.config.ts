import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.personalinventory';
const CAMERA_REASON = 'The camera photographs your belongings and invoices, and scans barcodes.';

const config: ExpoConfig = {
  name: 'Personal Inventory',
  slug: 'personal-inventory',
  version,
  // The second is where Google's sign-in returns to.
  scheme: ['personal-inventory', APP_ID],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#245FD6',
    },
    // Android would otherwise copy the database and photos to the owner's Google account.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: '#245FD6' },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'You choose pictures from your library to add to your items.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#245FD6' }],
    'expo-background-task',
    'expo-localization',
    // The iOS 27 SDK requires scenes. docs/phone.md says when to turn them off.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: process.env.IOS_SCENES?.trim() !== '0' } },
    ],
  ],
  experiments: { typedRoutes: true },
};

// expo-notifications adds the push entitlement, which local notifications do not need.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (withPlist) => {
    delete withPlist.modResults['aps-environment'];
    return withPlist;
  });

// All text is English, so a right-to-left phone must not mirror the layout.
const withoutMirroring: ConfigPlugin = (app) =>
  withAndroidManifest(app, (withManifest) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(withManifest.modResults);
    $['android:supportsRtl'] = 'false';
    return withManifest;
  });

export default withoutMirroring(withoutPush(config));
