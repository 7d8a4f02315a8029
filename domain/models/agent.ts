import { z } from 'zod';

import { idSchema, localeSchema } from './common';

/** `firestore.rules` states the same limit. */
export const MAX_DISPLAY_NAME_LENGTH = 80;

export const roleSchema = z.enum(['admin', 'agent']);

export const agentSchema = z.object({
  /** Equals `authUid`, so that the security rules find the caller's record by id. */
  id: idSchema,
  workspaceId: idSchema,
  authUid: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
  pushEnabled: z.boolean(),
  locale: localeSchema,
});

export type Role = z.infer<typeof roleSchema>;
export type Agent = z.infer<typeof agentSchema>;

/** The fields that an agent writes to their own record. */
export type AgentProfile = Pick<Agent, 'displayName' | 'pushEnabled' | 'locale'>;
