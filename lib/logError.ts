import { getErrorCode } from '@/domain/errors';

/** Records a failure that the user cannot act on, such as one that is retried in the background. */
export function logError(message: string, error: unknown): void {
  // Losing the connection is part of normal use.
  if (getErrorCode(error) !== 'no_connection') {
    console.warn(message, error);
  }
}
