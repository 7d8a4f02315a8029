import { z } from 'zod';

import { roleSchema } from './agent';
import { epochMsSchema, idSchema } from './common';

export const INVITE_VALIDITY_DAYS = 7;

export const inviteSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  email: z.string(),
  role: roleSchema,
  /** Null once `expireInvites` has run after `expiresAt`. The code itself is never stored. */
  codeHash: z.string().nullable(),
  /** The admin who received the current code. */
  issuerAgentId: idSchema,
  expiresAt: epochMsSchema,
  acceptedAt: epochMsSchema.nullable(),
});

export type Invite = z.infer<typeof inviteSchema>;

export function isInviteExpired(invite: Invite, now: number): boolean {
  return now > invite.expiresAt;
}
