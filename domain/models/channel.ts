import { z } from 'zod';

import { channelTypeSchema, idSchema } from './common';
import { emailSettingsSchema } from './emailSettings';
import { whatsappSettingsSchema } from './whatsappSettings';

export const channelStateSchema = z.enum(['not_connected', 'pending', 'connected', 'error']);

/** A persistent fault of a whole channel. */
export const channelErrorSchema = z.enum([
  'whatsapp_token_invalid',
  'whatsapp_permission_missing',
  'whatsapp_account_restricted',
  'whatsapp_payment_required',
  'whatsapp_number_unregistered',
  'imap_authentication_failed',
  'imap_unreachable',
  'smtp_authentication_failed',
]);

export const channelSchema = z.object({
  /** Equals `type`: a workspace has one channel of each type. */
  id: channelTypeSchema,
  workspaceId: idSchema,
  type: channelTypeSchema,
  address: z.string(),
  state: channelStateSchema,
  lastError: channelErrorSchema.nullable(),
  whatsappSettings: whatsappSettingsSchema.optional(),
  emailSettings: emailSettingsSchema.optional(),
});

export type ChannelState = z.infer<typeof channelStateSchema>;
export type ChannelError = z.infer<typeof channelErrorSchema>;
export type Channel = z.infer<typeof channelSchema>;
