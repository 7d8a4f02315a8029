import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tresen',
  slug: 'tresen',
  scheme: 'tresen',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tresen.inbox', supportsTablet: true },
  android: { package: 'app.tresen.inbox', allowBackup: false },
  plugins: ['expo-sqlite', 'expo-localization'],
};

export default config;
