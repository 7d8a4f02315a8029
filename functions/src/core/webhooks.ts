import { timingSafeEqual } from 'node:crypto';

import { hashKey } from './hashKey';

export const MAX_WEBHOOK_BYTES = 4 * 1024 * 1024;

/** Compares in constant time. Hashing gives both sides the equal length that this requires. */
export function isSameSecret(received: unknown, expected: string): boolean {
  return (
    typeof received === 'string' &&
    timingSafeEqual(Buffer.from(hashKey(received)), Buffer.from(hashKey(expected)))
  );
}
