import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.reactivedogtracker';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be a whole number from 1 to 999999999, not "${BUILD_NUMBER}"`);
}

/** App Store Connect wants a reason for each such API that a library links, called or not. */
const neverAsked = (what: string) => `This app does not use ${what}, and never asks to.`;

const config: ExpoConfig = {
  name: 'Reactive Dog Tracker',
  slug: 'reactive-dog-tracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/paw-white.png',
      monochromeImage: './assets/paw-white.png',
      backgroundColor: '#0063c8',
    },
    // The route task hands over its fixes as persisted jobs, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // The system's pickers need no camera or storage permission.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'en', favicon: './assets/tile.png' },
  plugins: [
    // Plugins' changes apply from last to first, so these two have the final word.
    './plugins/with-no-backup',
    './plugins/with-location-mode-only',
    './plugins/with-release-key',
    'expo-task-manager',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location records the route of a walk and where reactions happen. It stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: neverAsked('motion or fitness data'),
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your dog’s profile. It stays on this phone.',
        cameraPermission: neverAsked('the camera'),
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/tile.png',
        imageWidth: 96,
        backgroundColor: '#f2f2f7',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    apiPort: process.env.API_PORT ?? '3000',
    googleMapsKey: GOOGLE_MAPS_API_KEY,
  },
};

export default config;
