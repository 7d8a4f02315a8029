import type { ChannelError } from '@/domain/models/channel';
import type { SendError } from '@/domain/models/message';

import { GraphError } from './graphClient';
import type { SendFailure } from '../../../messages/channelSender';

/** Also returned for an id that does not exist, or that the token may not read. */
export const INVALID_PARAMETER_CODE = 100;

type CodeTable<Result> = [result: Result, errorCodes: number[]][];

const TRANSIENT_ERRORS: CodeTable<SendError> = [
  ['provider_unreachable', [2, 131000, 131016, 131057, 133004]],
  ['rate_limited', [4, 80007, 130429, 131056]],
];

const CHANNEL_ERRORS: CodeTable<ChannelError> = [
  ['whatsapp_token_invalid', [0, 190]],
  ['whatsapp_permission_missing', [3, 10, 131005]],
  ['whatsapp_account_restricted', [368, 131031]],
  ['whatsapp_payment_required', [131042]],
  ['whatsapp_number_unregistered', [33, 131045, 133010]],
];

const MESSAGE_ERRORS: CodeTable<SendError> = [
  ['window_closed', [131047]],
  ['recipient_unreachable', [130472, 131021, 131026, 131030, 131062]],
  ['recipient_opted_out', [131050]],
  ['rate_limited', [131048, 131049]],
  ['attachment_rejected', [131052, 131053]],
  ['template_parameters_invalid', [132000, 132005, 132012, 132018]],
  ['template_unavailable', [132001, 132007, 132015, 132016]],
];

function findByCode<Result>(table: CodeTable<Result>, errorCode: number): Result | undefined {
  return table.find(([, errorCodes]) => errorCodes.includes(errorCode))?.[0];
}

function findChannelError(errorCode: number): ChannelError | undefined {
  const isPermissionCode = errorCode >= 200 && errorCode <= 299;
  return isPermissionCode ? 'whatsapp_permission_missing' : findByCode(CHANNEL_ERRORS, errorCode);
}

/** The HTTP status cannot classify a refusal: throttling and bad requests both return 400. */
export function classifyErrorCode(errorCode: number): SendFailure {
  const transientError = findByCode(TRANSIENT_ERRORS, errorCode);
  if (transientError !== undefined) {
    return { outcome: 'transient', error: transientError };
  }
  const channelError = findChannelError(errorCode);
  if (channelError !== undefined) {
    return { outcome: 'failed', error: 'channel_unavailable', channelError };
  }
  return { outcome: 'failed', error: findByCode(MESSAGE_ERRORS, errorCode) ?? 'provider_rejected' };
}

/** True if the failure shows that the stored template differs from WhatsApp's. */
export function isTemplateFailure({ error }: SendFailure): boolean {
  return error === 'template_unavailable' || error === 'template_parameters_invalid';
}

/** True if WhatsApp refused the request and would refuse it again. */
export function isPermanentRefusal(error: unknown): error is GraphError {
  return (
    error instanceof GraphError &&
    error.httpStatus < 500 &&
    classifyErrorCode(error.errorCode).outcome === 'failed'
  );
}

export function isInvalidTokenError(error: unknown): boolean {
  return (
    error instanceof GraphError && findChannelError(error.errorCode) === 'whatsapp_token_invalid'
  );
}
