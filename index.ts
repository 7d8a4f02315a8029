import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { createElement } from 'react';

import { App } from '@/app/App';
import { parseSettings } from '@/lib/settings';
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

const firebaseApp = initializeApp({ apiKey: settings.apiKey, projectId: settings.projectId });

const coreServices = createCoreServices({
  auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
  firestore: getFirestore(firebaseApp),
  functionsUrl: settings.functionsUrl,
  databaseName: 'tresen.db',
});

const services: Services = {
  ...coreServices,
  calls: createNativeCallPort(),
  files: createNativeFilePort(),
  push: createNativePushPort(coreServices.connectivity),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
