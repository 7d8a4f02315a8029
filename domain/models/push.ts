import { z } from 'zod';

import { idSchema } from './common';
import { getAgentPath } from '../paths';

export const DEVICE_TOKENS_COLLECTION = 'deviceTokens';

/** APNs refuses a longer `apns-collapse-id`. */
const MAX_COLLAPSE_ID_LENGTH = 64;

export const deviceTokenSchema = z.object({
  token: z.string().min(1),
  platform: z.enum(['ios', 'android']),
});

/** The data that a notification carries to the app. */
export const pushMessageSchema = z.object({
  /** Also the id of the Android notification channel. */
  type: z.enum(['message', 'call']),
  /** The recipient. The app ignores a notification for any other agent than the signed-in one. */
  agentId: idSchema,
  contactId: idSchema,
  conversationId: idSchema,
});

export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;

export function getDeviceTokensPath(agentId: string): string {
  return `${getAgentPath(agentId)}/${DEVICE_TOKENS_COLLECTION}`;
}

/** A notification replaces the earlier one with the same collapse id. */
export function getCollapseId(conversationId: string): string {
  return conversationId.slice(-MAX_COLLAPSE_ID_LENGTH);
}
