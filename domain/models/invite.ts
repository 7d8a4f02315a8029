import { z } from 'zod';

import { roleSchema } from './agent';
import { epochMsSchema, idSchema } from './common';

export const inviteSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  email: z.string(),
  role: roleSchema,
  expiresAt: epochMsSchema,
  acceptedAt: epochMsSchema.nullable(),
});

export type Invite = z.infer<typeof inviteSchema>;
