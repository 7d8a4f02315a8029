import { z } from 'zod';

import { epochMsSchema, idSchema } from './common';

export const MAX_NOTE_LENGTH = 10_000;

export const noteSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  agentId: idSchema,
  authorName: z.string(),
  body: z.string(),
  createdAt: epochMsSchema,
});

export type Note = z.infer<typeof noteSchema>;
