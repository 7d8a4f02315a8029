import { openDatabaseAsync } from 'expo-sqlite';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createFirebaseAuthApi } from './api/firebaseAuthApi';
import { createFirebaseFunctionsApi } from './api/firebaseFunctionsApi';
import { createFirestoreDocumentApi } from './api/firestoreDocumentApi';
import { reconnectFirestoreOnResume } from './api/firestoreReconnection';
import { createCache } from './cache/cache';
import { createExpoAudioPort } from './device/files/createExpoAudioPort';
import { createNetInfoConnectivity } from './device/netInfoConnectivity';
import type { Services } from './Services';
import { createSubscriptionState } from './sync/subscriptionState';

interface CoreSettings {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
  databaseName: string;
}

type CoreServices = Pick<
  Services,
  'auth' | 'documents' | 'functions' | 'cache' | 'subscriptionState' | 'connectivity' | 'audio'
>;

/** The services that need no phone hardware. */
export function createCoreServices({
  auth,
  firestore,
  functionsUrl,
  databaseName,
}: CoreSettings): CoreServices {
  const documents = createFirestoreDocumentApi(firestore);
  const cache = createCache(openDatabaseAsync(databaseName));
  const connectivity = createNetInfoConnectivity();
  reconnectFirestoreOnResume(firestore, connectivity);
  return {
    auth: createFirebaseAuthApi(auth),
    documents,
    functions: createFirebaseFunctionsApi(getFunctions(auth.app), functionsUrl),
    cache,
    subscriptionState: createSubscriptionState(documents, cache),
    connectivity,
    audio: createExpoAudioPort(),
  };
}
