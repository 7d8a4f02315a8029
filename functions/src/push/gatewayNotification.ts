import { getCollapseId, type DeviceToken, type PushMessage } from '@/domain/models/push';
import { getUnixTime } from 'date-fns/getUnixTime';

import { IOS_BUNDLE_ID } from './parameters';

const GORUSH_PLATFORMS = { ios: 1, android: 2 };

/** A device that is unreachable for longer gets nothing. A call rings for 45 seconds. */
const TIME_TO_LIVE_SECONDS: Record<PushMessage['type'], number> = { message: 86_400, call: 45 };

export interface PushNotification {
  device: DeviceToken;
  title: string;
  text: string;
  message: PushMessage;
}

/**
 * One element of Gorush's `notifications`. expo-notifications fills `content.data` from the key
 * `body`, which must be an object on iOS and a JSON string on Android.
 */
export function buildGatewayNotification({
  device,
  title,
  text,
  message,
}: PushNotification): object {
  const collapseId = getCollapseId(message.conversationId);
  const timeToLiveSeconds = TIME_TO_LIVE_SECONDS[message.type];
  const commonFields = {
    tokens: [device.token],
    platform: GORUSH_PLATFORMS[device.platform],
    title,
    message: text,
    priority: 'high',
    sound: 'default',
  };
  if (device.platform === 'ios') {
    return {
      ...commonFields,
      topic: IOS_BUNDLE_ID.value(),
      push_type: 'alert',
      collapse_id: collapseId,
      expiration: getUnixTime(Date.now()) + timeToLiveSeconds,
      data: { body: message },
    };
  }
  return {
    ...commonFields,
    android: {
      priority: 'high',
      ttl: `${timeToLiveSeconds}s`,
      notification: { tag: collapseId, channel_id: message.type },
    },
    // In the foreground, expo-notifications shows the notification itself and takes its tag from here.
    data: { body: JSON.stringify(message), tag: collapseId },
  };
}
