// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { LIGHT_COLORS, DARK_COLORS } from './lib/tokens';
import permissionTexts from './locales/en/permissions.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.tresen.inbox';

const config: ExpoConfig = {
  name: 'Tresen',
  slug: 'tresen',
  scheme: 'tresen',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en/permissions.json', de: './locales/de/permissions.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      ...permissionTexts.ios,
      // A call keeps its audio while another app is in front.
      UIBackgroundModes: ['audio'],
      // In landscape, an iPhone's keyboard leaves no room for the composer. iPads have their own key.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_COLORS.panel,
    },
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    // Libraries declare these for features that the app does not use. WRITE_EXTERNAL_STORAGE stays:
    // expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    './config/withoutDeviceTransfer',
    '@config-plugins/react-native-webrtc',
    'expo-image-picker',
    'expo-sqlite',
    // 425 Hz, 1 s on and 4 s off. react-native-incall-manager finds the file by this name.
    ['expo-asset', { assets: ['./assets/incallmanager_ringback.mp3'] }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: LIGHT_COLORS.accent,
        defaultChannel: 'message',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.panel,
        dark: { backgroundColor: DARK_COLORS.panel },
      },
    ],
  ],
};

export default config;
