import { directionSchema } from '@/domain/models/common';
import { z } from 'zod';

export const simulatedCallSchema = z.object({
  callId: z.string(),
  direction: directionSchema,
  shopNumber: z.string(),
  /** Null for a caller who withholds the number. */
  customerNumber: z.string().nullable(),
  state: z.enum(['ringing', 'connected', 'ended']),
  agentId: z.string().optional(),
  answeredAt: z.number().optional(),
  /** Set when the call ended without an answer. */
  sipStatus: z.number().optional(),
});

/** `revision` rises with every change of any call. */
export const callListSchema = z.object({
  revision: z.number(),
  calls: z.array(simulatedCallSchema),
});

/** What the customer's side does. `timeOut` lets the ring timeout pass at once. */
export const customerActionSchema = z.enum([
  'answer',
  'hangUp',
  'reject',
  'busy',
  'timeOut',
  'fail',
]);

export type SimulatedCall = z.infer<typeof simulatedCallSchema>;
export type CallList = z.infer<typeof callListSchema>;
export type CustomerAction = z.infer<typeof customerActionSchema>;
export type CallParties = Pick<SimulatedCall, 'shopNumber' | 'customerNumber'>;
