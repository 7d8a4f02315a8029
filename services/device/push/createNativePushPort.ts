import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  setNotificationHandler,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';

import { getCollapseId, pushMessageSchema, type PushMessage } from '@/domain/models/push';

import { createNativeRegistration, parseNativeToken } from './nativeRegistration';
import type { PushPort } from './pushPort';
import type { ConnectivityPort } from '../connectivity';

function parsePushMessage(notification: Notification): PushMessage | undefined {
  return pushMessageSchema.safeParse(notification.request.content.data).data;
}

/** Uses the device's APNs or FCM token. Expo's push service is not involved. */
export function createNativePushPort(connectivity: ConnectivityPort): PushPort {
  return {
    ...createNativeRegistration(connectivity),

    async isPermissionDenied() {
      return (await getPermissionsAsync()).status === PermissionStatus.DENIED;
    },

    onTokenChange(listener) {
      const subscription = addPushTokenListener((token) => listener(parseNativeToken(token)));
      return () => subscription.remove();
    },

    onMessage(shouldShow) {
      setNotificationHandler({
        handleNotification(notification) {
          const message = parsePushMessage(notification);
          const isShown = message !== undefined && shouldShow(message);
          return Promise.resolve({
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          });
        },
      });
      return () => setNotificationHandler(null);
    },

    onTap(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        const message = parsePushMessage(notification);
        if (message !== undefined) {
          listener(message);
        }
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },

    dismissNotification: (conversationId) =>
      dismissNotificationAsync(getCollapseId(conversationId)),
  };
}
