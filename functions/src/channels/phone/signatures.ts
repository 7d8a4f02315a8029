import { createHmac } from 'node:crypto';

import { isSameSecret } from '../../core/webhooks';

export function signCallEvent(body: string | Buffer, secret: string): string {
  return createHmac('sha256', secret).update(body).digest('base64url');
}

/** Accepts the signature with or without base64 padding. */
export function isCallEventSignatureValid(
  body: Buffer,
  signature: string,
  secret: string,
): boolean {
  return isSameSecret(signature.replace(/=$/, ''), signCallEvent(body, secret));
}

/** The password that Kamailio's auth_ephemeral module expects for `username`. */
export function deriveSipPassword(username: string, secret: string): string {
  return createHmac('sha256', secret).update(username).digest('base64');
}
