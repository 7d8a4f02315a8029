import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { MAX_CALL_DURATION_SEC, MAX_CALL_SUMMARY_LENGTH } from '../models/callLog';
import { directionSchema, idSchema } from '../models/common';

export const CALL_ERROR_CODES = [
  'microphone_denied',
  'call_not_stored',
  'invalid_call_time',
  'call_time_in_future',
  'invalid_call_duration',
] as const;

/** A blank summary is stored as null. */
export const callSummaryField = z.string().trim().max(MAX_CALL_SUMMARY_LENGTH, 'too_long');

export const sipCredentialSchema = z.object({
  websocketUrl: z.string(),
  /** `sip:<workspace number>@<realm>`. All agents of a workspace register under it. */
  uri: z.string(),
  username: z.string(),
  password: z.string(),
  /** A duration, because the device's clock may be wrong. */
  lifetimeSec: z.number(),
});

export type SipCredential = z.infer<typeof sipCredentialSchema>;

/** Refused with `channel_not_connected` unless the phone channel is connected. */
export const issueSipCredentialContract = {
  name: 'issueSipCredential',
  requestSchema: emptySchema,
  responseSchema: sipCredentialSchema,
} satisfies CallableContract;

/** `number` is typed text. The channel is `pending` until the operator assigns that number to the workspace. */
export const connectPhoneContract = {
  name: 'connectPhone',
  requestSchema: z.object({ number: z.string().max(100) }),
  responseSchema: emptySchema,
} satisfies CallableContract;

/** Records a call that was taken on another phone. A repeated `callId` is stored once. */
export const logCallContract = {
  name: 'logCall',
  requestSchema: z.object({
    callId: idSchema,
    contactId: idSchema,
    direction: directionSchema,
    startedAt: z.int().positive(),
    durationSec: z.int().min(0).max(MAX_CALL_DURATION_SEC),
    summary: callSummaryField,
  }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export type LogCallRequest = z.infer<typeof logCallContract.requestSchema>;
