import { AppError } from '@/domain/errors';
import { whatsappSettingsSchema } from '@/domain/models/whatsappSettings';
import { z } from 'zod';

import { findChannelSecret } from '../channelSecrets';

/** Repeats the channel's settings, so that a webhook or a send needs only this one document. */
const whatsappCredentialsSchema = whatsappSettingsSchema.extend({
  accessToken: z.string(),
  appSecret: z.string(),
  verifyToken: z.string(),
  isWebhookVerified: z.boolean(),
});

export type WhatsappCredentials = z.infer<typeof whatsappCredentialsSchema>;

export function findWhatsappCredentials(workspaceId: string): Promise<WhatsappCredentials | null> {
  return findChannelSecret(workspaceId, 'whatsapp', whatsappCredentialsSchema);
}

export async function requireWhatsappCredentials(
  workspaceId: string,
): Promise<WhatsappCredentials> {
  const credentials = await findWhatsappCredentials(workspaceId);
  if (credentials === null) {
    throw new AppError('channel_not_connected', `${workspaceId} has no WhatsApp credentials`);
  }
  return credentials;
}
