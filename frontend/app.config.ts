import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

// Expo reads this file before Metro runs, so it cannot import the theme.
const [PAGE, BRAND] = ['#ffffff', '#fa4616'];

const {
  EXPO_PUBLIC_SERVER_URL: serverUrl,
  APP_NAME = 'Örnekova',
  APP_ID = 'example.ornekova.app',
} = process.env;
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;
const notifeeLibraries = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const PROMPTS = {
  tr: {
    NSCameraUsageDescription: 'Haber, hikâye ve ilanlarınız için fotoğraf çekmek üzere kullanılır.',
    NSPhotoLibraryUsageDescription:
      'Haber, hikâye ve ilanlarınıza fotoğraf eklemek için kullanılır.',
    NSLocationWhenInUseUsageDescription:
      'Eczaneleri uzaklığa göre sıralamak için kullanılır. Konumunuz telefondan çıkmaz.',
  },
  en: {
    NSCameraUsageDescription: 'Used to take photos for your news, stories and listings.',
    NSPhotoLibraryUsageDescription: 'Used to add photos to your news, stories and listings.',
    NSLocationWhenInUseUsageDescription:
      'Used to sort pharmacies by distance. Your location stays on this phone.',
  },
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'local-city-life',
  version: '0.1.0',
  scheme: 'citylife',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { tr: { ios: PROMPTS.tr }, en: { ios: PROMPTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: {
      ...PROMPTS.tr,
      CFBundleDevelopmentRegion: 'tr',
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP only to a developer's own machine.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The sign-in token must not be copied into a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: BRAND },
    permissions: ['CAMERA', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO', 'SCHEDULE_EXACT_ALARM'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/news/', '/listing/'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', lang: 'tr', favicon: './assets/icon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 120, backgroundColor: PAGE }],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeLibraries] } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PROMPTS.tr.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default config;
