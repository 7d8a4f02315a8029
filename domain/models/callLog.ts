import { z } from 'zod';

import { directionSchema, epochMsSchema, idSchema } from './common';

export const callLogSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  conversationId: idSchema,
  direction: directionSchema,
  /** Empty when the caller withheld the number. */
  fromNumber: z.string(),
  toNumber: z.string(),
  startedAt: epochMsSchema,
  /** Counted from the answer. */
  durationSec: z.number(),
  /** Null while the call rings. */
  outcome: z.enum(['answered', 'missed', 'failed']).nullable(),
  /** Null while the call rings or is connected. */
  endedAt: epochMsSchema.nullable(),
  summary: z.string().nullable(),
  agentId: idSchema.nullable(),
  authorName: z.string().nullable(),
});

export type CallLog = z.infer<typeof callLogSchema>;

export const MAX_CALL_SUMMARY_LENGTH = 5000;
