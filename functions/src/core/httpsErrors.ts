import type { AppError, ErrorCode } from '@/domain/errors';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  not_a_member: 'permission-denied',
  admin_required: 'permission-denied',
  permission_denied: 'permission-denied',
  subscription_required: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  send_rate_exceeded: 'resource-exhausted',
};

export function toHttpsError({ code, message, parameters }: AppError): HttpsError {
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, {
    code,
    parameters,
  });
}
