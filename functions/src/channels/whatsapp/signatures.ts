import { createHmac, timingSafeEqual } from 'node:crypto';

import { hashKey } from '../../core/hashKey';

export function signWithAppSecret(data: Buffer | string, appSecret: string): string {
  return createHmac('sha256', appSecret).update(data).digest('hex');
}

/** Compares in constant time. Hashing gives both sides the equal length that this requires. */
export function isSameSecret(received: unknown, expected: string): boolean {
  return (
    typeof received === 'string' &&
    timingSafeEqual(Buffer.from(hashKey(received)), Buffer.from(hashKey(expected)))
  );
}
