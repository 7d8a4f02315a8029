import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/app/App';
import { MissingSettingsScreen } from '@/app/MissingSettingsScreen';
import { parseSettings, type Settings } from '@/lib/settings';
import { createFirestore } from '@/services/api/createFirestore';
import { createCoreServices } from '@/services/createCoreServices';
import { createNativeCallPort } from '@/services/device/calls/createNativeCallPort';
import { createNativeFilePort } from '@/services/device/files/createNativeFilePort';
import { createNativePushPort } from '@/services/device/push/createNativePushPort';
import type { Services } from '@/services/Services';

// Expo inlines a variable only where the code names it in full.
const settings = parseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
});

function createServices({ apiKey, projectId, functionsUrl }: Settings): Services {
  const firebaseApp = initializeApp({ apiKey, projectId });
  const coreServices = createCoreServices({
    auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: createFirestore(firebaseApp),
    functionsUrl,
    databaseName: 'tresen.db',
  });
  return {
    ...coreServices,
    calls: createNativeCallPort(),
    files: createNativeFilePort(),
    push: createNativePushPort(coreServices.connectivity),
  };
}

if ('missingNames' in settings) {
  registerRootComponent(() => createElement(MissingSettingsScreen, settings));
} else {
  const services = createServices(settings);
  void preventAutoHideAsync();
  registerRootComponent(() => createElement(App, { services }));
}
