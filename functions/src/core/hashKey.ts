import { createHash } from 'node:crypto';

/** Turns any text, such as a provider id or an address, into a valid document id. */
export function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex').slice(0, 40);
}
