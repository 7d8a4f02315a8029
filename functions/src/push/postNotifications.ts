import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { buildGatewayNotification, type PushNotification } from './gatewayNotification';
import { PUSH_GATEWAY_TOKEN, PUSH_GATEWAY_URL } from './parameters';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const REQUEST_TIMEOUT_MS = 15_000;

/** The reasons with which APNs and FCM report a token that will never work again. */
const UNREGISTERED_TOKEN_PATTERN = /Unregistered|ExpiredToken|NotRegistered|entity was not found/i;

const responseSchema = z.object({
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })),
});

async function postBatch<T extends PushNotification>(notifications: T[]): Promise<T[]> {
  const response = await fetch(`${PUSH_GATEWAY_URL.value().replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${PUSH_GATEWAY_TOKEN.value()}`,
      'Content-Type': 'application/json',
    },
    // The response masks tokens, so `notif_id` is what leads from a failure to its device.
    body: JSON.stringify({
      notifications: notifications.map((notification, index) => ({
        ...buildGatewayNotification(notification),
        notif_id: String(index),
      })),
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`The push gateway answered HTTP ${response.status}`);
  }
  const { logs: failures } = responseSchema.parse(await response.json());
  if (failures.length > 0) {
    logger.warn(`The push gateway reported ${failures.length} failed notifications`);
  }
  return failures
    .filter((failure) => UNREGISTERED_TOKEN_PATTERN.test(failure.error))
    .flatMap((failure) => notifications[Number(failure.notif_id)] ?? []);
}

/** Returns the notifications whose token is unregistered. A failed request is logged and not repeated. */
export async function postNotifications<T extends PushNotification>(
  notifications: T[],
): Promise<T[]> {
  const unregisteredNotifications: T[] = [];
  for (let index = 0; index < notifications.length; index += MAX_NOTIFICATIONS_PER_REQUEST) {
    const batch = notifications.slice(index, index + MAX_NOTIFICATIONS_PER_REQUEST);
    try {
      unregisteredNotifications.push(...(await postBatch(batch)));
    } catch (error) {
      logger.warn(`Posting ${batch.length} notifications failed`, error);
    }
  }
  return unregisteredNotifications;
}
