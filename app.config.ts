import type { ExpoConfig } from 'expo/config';

import privacyManifest from './config/privacyManifest.json';
import purposeStrings from './config/purposeStrings.json';
import { version } from './package.json';

const applicationId = process.env.APPLICATION_ID ?? 'app.starthread';
const backendUrl = new URL(process.env.BACKEND_URL ?? 'http://127.0.0.1:8787');
/** Universal links and app links exist only over HTTPS. */
const linkHosts = backendUrl.protocol === 'https:' ? [backendUrl.host] : [];

/** Libraries declare these, but no feature uses them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_SETTINGS',
];

const config: ExpoConfig = {
  name: 'Starthread',
  slug: 'starthread',
  version,
  platforms: ['ios', 'android'],
  scheme: 'starthread',
  // The layouts and the GL surfaces are made for a portrait screen.
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  icon: './assets/brand/icon.png',
  locales: { en: { ios: purposeStrings.en }, tr: { ios: purposeStrings.tr } },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: purposeStrings.en,
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest,
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptiveIcon.png',
      monochromeImage: './assets/brand/monochromeIcon.png',
      backgroundColor: '#0A1636',
    },
    permissions: [
      // Without it, expo-sensors samples at 5 Hz from Android 12.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/m/' }],
    })),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 120, backgroundColor: '#000000' },
    ],
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-media-library', { photosPermission: false, granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/brand/notificationIcon.png', color: '#D9A84E' }],
    'expo-background-task',
    './config/plugins/withAndroidWidgets',
    './config/plugins/withIosWidgets',
    './config/plugins/withPortraitLock',
  ],
  extra: { backendUrl: backendUrl.origin, storeUrl: process.env.STORE_URL },
};

export default config;
