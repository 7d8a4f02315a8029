import type { FirebaseApp } from 'firebase/app';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';

/** SQLite holds the synced documents, so the SDK need not keep them in memory as well. */
export function createFirestore(firebaseApp: FirebaseApp): Firestore {
  return initializeFirestore(firebaseApp, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
}
