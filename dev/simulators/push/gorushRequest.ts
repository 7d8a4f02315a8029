import { z } from 'zod';

import type { DeliveredPush } from './deliveredPush';
import { FUNCTION_PARAMETERS } from '../../backend/environment';

const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;
const MAX_NOTIFICATION_COUNT = 100;
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

const commonSchema = z.object({
  notif_id: z.string().optional(),
  tokens: z.array(z.string().min(1)).min(1),
  title: z.string().default(''),
  message: z.string().default(''),
  data: z.record(z.string(), z.unknown()).default({}),
});

const notificationSchema = z.discriminatedUnion('platform', [
  commonSchema.extend({
    platform: z.literal(IOS_PLATFORM),
    topic: z.string().optional(),
    collapse_id: z.string().optional(),
  }),
  commonSchema.extend({
    platform: z.literal(ANDROID_PLATFORM),
    // For FCM, a topic is a broadcast to its subscribers.
    topic: z.never().optional(),
    android: z
      .object({ notification: z.object({ tag: z.string() }).partial() })
      .partial()
      .optional(),
  }),
]);

export const gorushRequestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATION_COUNT),
});

export type GorushNotification = z.infer<typeof notificationSchema>;

export function getPlatformName({ platform }: GorushNotification): 'ios' | 'android' {
  return platform === IOS_PLATFORM ? 'ios' : 'android';
}

/** The reason with which APNs or FCM refuses `notification`, or null. */
export function findDeliveryError(
  notification: GorushNotification,
  isTokenUnregistered: boolean,
): string | null {
  const { title, message, data } = notification;
  if (Buffer.byteLength(JSON.stringify({ title, message, data })) > MAX_PAYLOAD_BYTES) {
    return 'PayloadTooLarge';
  }
  if (notification.platform === ANDROID_PLATFORM) {
    return isTokenUnregistered ? 'Requested entity was not found.' : null;
  }
  if (notification.topic !== FUNCTION_PARAMETERS.IOS_BUNDLE_ID) {
    return 'DeviceTokenNotForTopic';
  }
  if (Buffer.byteLength(notification.collapse_id ?? '') > MAX_COLLAPSE_ID_BYTES) {
    return 'BadCollapseId';
  }
  return isTokenUnregistered ? 'Unregistered' : null;
}

/** Follows how expo-notifications derives `content.data` on each platform. */
export function toDeliveredPush(notification: GorushNotification, token: string): DeliveredPush {
  const { title, message: text, data } = notification;
  if (notification.platform === IOS_PLATFORM) {
    const collapseId = notification.collapse_id ?? null;
    return {
      token,
      title,
      text,
      collapseId,
      data: typeof data.body === 'object' ? data.body : null,
    };
  }
  const collapseId = notification.android?.notification?.tag ?? null;
  const contentData: unknown = typeof data.body === 'string' ? JSON.parse(data.body) : data;
  return { token, title, text, collapseId, data: contentData };
}
