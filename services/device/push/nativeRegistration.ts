import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AndroidImportance,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import pLimit from 'p-limit';

import { deviceTokenSchema, pushMessageSchema, type DeviceToken } from '@/domain/models/push';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import { pushReceiver } from '@/modules/push-receiver';

import type { PushPort } from './pushPort';
import type { ConnectivityPort } from '../connectivity';

/** Holds "registered" or "unregistering". It is outside the cache, which a sign-out clears. */
const STATE_KEY = 'pushRegistrationState';

export function parseNativeToken(nativeToken: { type: string; data: unknown }): DeviceToken {
  return deviceTokenSchema.parse({ token: nativeToken.data, platform: nativeToken.type });
}

async function createAndroidChannels(): Promise<void> {
  for (const type of pushMessageSchema.shape.type.options) {
    await setNotificationChannelAsync(type, {
      name: i18n.t(`push.channels.${type}`),
      importance: AndroidImportance.HIGH,
    });
  }
}

async function finishUnregistration(): Promise<void> {
  if ((await AsyncStorage.getItem(STATE_KEY)) === 'unregistering') {
    await unregisterForNotificationsAsync();
    await AsyncStorage.removeItem(STATE_KEY);
  }
}

async function registerDevice(): Promise<void> {
  // FCM still delivers the previous agent's notifications to a token that was not deleted.
  await finishUnregistration();
  await pushReceiver?.setEnabled(true);
  // Android 13 shows the permission prompt only after a channel exists.
  await createAndroidChannels();
  if ((await AsyncStorage.getItem(STATE_KEY)) === null) {
    await requestPermissionsAsync();
    await AsyncStorage.setItem(STATE_KEY, 'registered');
  }
}

async function unregisterDevice(): Promise<void> {
  if ((await AsyncStorage.getItem(STATE_KEY)) !== null) {
    await AsyncStorage.setItem(STATE_KEY, 'unregistering');
    await pushReceiver?.setEnabled(false);
    await dismissAllNotificationsAsync();
    await finishUnregistration();
  }
}

export function createNativeRegistration(
  connectivity: ConnectivityPort,
): Pick<PushPort, 'register' | 'unregister'> {
  const runInOrder = pLimit(1);

  // Android needs a connection to delete its token.
  connectivity.watchOnline((isOnline) => {
    if (isOnline) {
      runInOrder(finishUnregistration).catch((error) =>
        logError('Repeating the push unregistration failed', error),
      );
    }
  });

  return {
    async register() {
      await runInOrder(registerDevice);
      return parseNativeToken(await getDevicePushTokenAsync());
    },
    unregister: () => runInOrder(unregisterDevice),
  };
}
