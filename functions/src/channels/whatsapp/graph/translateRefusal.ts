import { AppError, type ErrorCode } from '@/domain/errors';
import * as logger from 'firebase-functions/logger';

import { isInvalidTokenError, isPermanentRefusal } from './errorCodes';

function toAppError(error: unknown, refusalCode: ErrorCode): AppError {
  if (!isPermanentRefusal(error)) {
    logger.warn('A Graph API request had no definite result', error);
    return new AppError('whatsapp_unreachable', 'The Graph API gave no definite result');
  }
  const code = isInvalidTokenError(error) ? 'whatsapp_token_refused' : refusalCode;
  return new AppError(code, error.message, {
    explanation: error.userMessage ?? '',
  });
}

/** Awaits a Graph request that an admin caused, and reports its refusal as `refusalCode`. */
export async function translateRefusal<T>(refusalCode: ErrorCode, request: Promise<T>): Promise<T> {
  try {
    return await request;
  } catch (error) {
    throw toAppError(error, refusalCode);
  }
}
