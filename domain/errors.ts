import { z } from 'zod';

import { ACCOUNT_ERROR_CODES } from './callables/accounts';
import { ATTACHMENT_ERROR_CODES } from './callables/attachments';
import { CALL_ERROR_CODES } from './callables/calls';
import { CHANNEL_ERROR_CODES } from './callables/channels';
import { CONTACT_ERROR_CODES } from './callables/contacts';
import { CONVERSATION_ERROR_CODES } from './callables/conversations';
import { MESSAGE_ERROR_CODES } from './callables/messages';
import { TEAM_ERROR_CODES } from './callables/team';
import { TEMPLATE_ERROR_CODES } from './callables/templates';
import { WHATSAPP_CHANNEL_ERROR_CODES } from './callables/whatsappChannel';

export const errorCodeSchema = z.enum([
  'unauthenticated',
  'not_a_member',
  'admin_required',
  'permission_denied',
  'subscription_required',
  'invalid_request',
  'not_found',
  'no_connection',
  'unexpected',
  'required',
  'too_long',
  'invalid_email',
  'invalid_phone',
  ...ACCOUNT_ERROR_CODES,
  ...ATTACHMENT_ERROR_CODES,
  ...CALL_ERROR_CODES,
  ...CHANNEL_ERROR_CODES,
  ...CONTACT_ERROR_CODES,
  ...CONVERSATION_ERROR_CODES,
  ...MESSAGE_ERROR_CODES,
  ...TEAM_ERROR_CODES,
  ...TEMPLATE_ERROR_CODES,
  ...WHATSAPP_CHANNEL_ERROR_CODES,
]);

/** The form in which an `AppError` travels from a function to the app. */
export const errorDetailsSchema = z.object({
  code: errorCodeSchema,
  parameters: z.record(z.string(), z.string()),
});

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/**
 * An expected refusal. `message` is for logs; the app shows the text `errors.<code>`, with
 * `parameters` filled in.
 */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: Record<string, string>;

  constructor(code: ErrorCode, message: string, parameters: Record<string, string> = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
