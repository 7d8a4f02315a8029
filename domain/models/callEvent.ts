import { z } from 'zod';

import { directionSchema, idSchema } from './common';

/** What the SIP gateway reports about a call: at least once, and in no guaranteed order. */
export const callEventSchema = z.object({
  type: z.enum(['ringing', 'answered', 'ended', 'missed', 'failed']),
  callId: z.string().min(1).max(1024),
  /** The gateway's own id of an outbound call. It distinguishes calls with the same `callId`. */
  dialogId: z.string().max(64).optional(),
  direction: directionSchema,
  /** A number, or a word such as "anonymous" when the caller withheld it. */
  from: z.string(),
  to: z.string(),
  /** Seconds since the Unix epoch. */
  timestamp: z.uint32(),
  agentId: idSchema.optional(),
  durationSec: z.uint32().optional(),
  sipStatus: z.int().optional(),
});

export type CallEvent = z.infer<typeof callEventSchema>;
