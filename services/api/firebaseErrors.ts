import { z } from 'zod';

import { AppError, errorDetailsSchema, type ErrorCode } from '@/domain/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/user-disabled': 'invalid_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-token-expired': 'unauthenticated',
  'auth/network-request-failed': 'no_connection',
  'functions/deadline-exceeded': 'no_connection',
  'functions/unavailable': 'no_connection',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
  unavailable: 'no_connection',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: errorDetailsSchema.optional().catch(undefined),
});

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { data: firebaseError } = firebaseErrorSchema.safeParse(error);
  if (firebaseError === undefined) {
    return new AppError('unexpected', String(error));
  }
  const { code, message, details } = firebaseError;
  if (details !== undefined) {
    return new AppError(details.code, message, details.parameters);
  }
  // The SDK reports a failed request as "internal"; a function that threw answers "INTERNAL".
  if (code === 'functions/internal' && message.startsWith('internal')) {
    return new AppError('no_connection', message);
  }
  return new AppError(ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'unexpected', message);
}

export function throwAppError(error: unknown): never {
  throw toAppError(error);
}
