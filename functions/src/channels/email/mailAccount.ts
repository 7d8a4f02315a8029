import { emailSettingsSchema } from '@/domain/models/emailSettings';
import { z } from 'zod';

import { findChannelSecret } from '../channelSecrets';

/** The secret holds the hosts too, so no concurrent edit can pair a password with another host. */
const mailAccountSchema = emailSettingsSchema.extend({ address: z.string(), password: z.string() });

export type MailAccount = z.infer<typeof mailAccountSchema>;

export function findMailAccount(workspaceId: string): Promise<MailAccount | null> {
  return findChannelSecret(workspaceId, 'email', mailAccountSchema);
}
