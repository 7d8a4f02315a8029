import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { emailField } from '../fields';
import { roleSchema } from '../models/agent';
import { epochMsSchema, idSchema } from '../models/common';

export const TEAM_ERROR_CODES = ['last_admin', 'already_in_team'] as const;

/** The only place where an invite's code is readable. */
const issuedInviteSchema = z.object({
  email: z.string(),
  code: z.string(),
  expiresAt: epochMsSchema,
  /** The invitation with its code and link, in the workspace's language. */
  text: z.string(),
  wasEmailed: z.boolean(),
});

/** Inviting an address again replaces its invite. */
export const inviteAgentContract = {
  name: 'inviteAgent',
  requestSchema: z.object({ email: emailField, role: roleSchema }),
  responseSchema: issuedInviteSchema,
} satisfies CallableContract;

/** Issues a new code with a new expiry. The previous code stops working. */
export const resendInviteContract = {
  name: 'resendInvite',
  requestSchema: z.object({ inviteId: idSchema }),
  responseSchema: issuedInviteSchema,
} satisfies CallableContract;

export const revokeInviteContract = {
  name: 'revokeInvite',
  requestSchema: z.object({ inviteId: idSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const changeAgentRoleContract = {
  name: 'changeAgentRole',
  requestSchema: z.object({ agentId: idSchema, role: roleSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const removeAgentContract = {
  name: 'removeAgent',
  requestSchema: z.object({ agentId: idSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export type IssuedInvite = z.infer<typeof issuedInviteSchema>;
