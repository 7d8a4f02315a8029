import { App } from '@/app/App';
import { createFirestore } from '@/services/api/createFirestore';
import { createCoreServices } from '@/services/createCoreServices';
import { createNativeFilePort } from '@/services/device/files/createNativeFilePort';
import type { Services } from '@/services/Services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserFilePort } from './fakes/createBrowserFilePort';
import { createFakeCallPort } from './fakes/createFakeCallPort';
import { FakePushPort } from './fakes/FakePushPort';
import {
  DENY_PERMISSIONS_PARAMETER,
  derivePort,
  PROJECT_ID,
  REGION,
  type PortName,
} from './settings';

const isBrowser = Platform.OS === 'web';

/** The emulators and simulators run on the computer that serves this bundle. */
const bundleUrl = new URL(
  isBrowser ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
);

function getServerPort(name: PortName): number {
  return derivePort(Number(bundleUrl.port), name);
}

function getServerUrl(name: PortName): string {
  return `http://${bundleUrl.hostname}:${getServerPort(name)}`;
}

const firebaseApp = initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID });

const auth = initializeAuth(firebaseApp, {
  persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
});
connectAuthEmulator(auth, getServerUrl('auth'), { disableWarnings: true });

const firestore = createFirestore(firebaseApp);
connectFirestoreEmulator(firestore, bundleUrl.hostname, getServerPort('firestore'));

const hasPermissions =
  !isBrowser || !new URLSearchParams(window.location.search).has(DENY_PERMISSIONS_PARAMETER);

const push = new FakePushPort();
push.hasPermission = hasPermissions;

const services: Services = {
  ...createCoreServices({
    auth,
    firestore,
    functionsUrl: `${getServerUrl('functions')}/${PROJECT_ID}/${REGION}`,
    databaseName: 'tresen-dev.db',
  }),
  calls: createFakeCallPort(getServerUrl('phone')),
  files: isBrowser ? createBrowserFilePort(hasPermissions) : createNativeFilePort(),
  push,
};

registerRootComponent(() => createElement(App, { services }));
