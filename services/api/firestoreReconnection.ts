import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';

import { logError } from '@/lib/logError';

import type { ConnectivityPort } from '../device/connectivity';

/**
 * On React Native the SDK hears of neither a returning network nor the foreground, and would wait
 * out a backoff of up to 90 seconds. Restarting its streams resets that.
 */
export function reconnectFirestoreOnResume(
  firestore: Firestore,
  connectivity: ConnectivityPort,
): void {
  let wasOnline = true;
  let wasInBackground = false;

  function restartStreams(): void {
    // The SDK runs both in order, and no other operation can come between them.
    Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch((error: unknown) =>
      logError('Restarting the Firestore streams failed', error),
    );
  }

  connectivity.watchOnline((isOnline) => {
    if (isOnline && !wasOnline) {
      restartStreams();
    }
    wasOnline = isOnline;
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) {
      restartStreams();
    }
    wasInBackground = state === 'inactive' ? wasInBackground : state === 'background';
  });
}
