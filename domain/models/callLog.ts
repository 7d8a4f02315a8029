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
  /** The SIP Call-ID, by which the app finds the log of its call. Absent on a call logged by hand. */
  providerCallId: z.string().optional(),
  /** The final SIP status of an outbound call that was not answered. */
  sipStatus: z.number().optional(),
});

export type CallLog = z.infer<typeof callLogSchema>;

export const MAX_CALL_SUMMARY_LENGTH = 5000;

/** The gateway hangs up after this time. */
export const MAX_CALL_DURATION_SEC = 7200;

export function buildCallLog(
  fields: Pick<CallLog, 'id' | 'workspaceId' | 'conversationId' | 'direction' | 'startedAt'> &
    Partial<CallLog>,
): CallLog {
  return {
    fromNumber: '',
    toNumber: '',
    durationSec: 0,
    outcome: null,
    endedAt: null,
    summary: null,
    agentId: null,
    authorName: null,
    ...fields,
  };
}
