import { createHmac, timingSafeEqual } from 'node:crypto';

export function signCallEvent(body: string | Buffer, secret: string): string {
  return createHmac('sha256', secret).update(body).digest('base64url');
}

/** Accepts the signature with or without base64 padding. */
export function isCallEventSignatureValid(
  body: Buffer,
  signature: string,
  secret: string,
): boolean {
  const expected = Buffer.from(signCallEvent(body, secret));
  const received = Buffer.from(signature.replace(/=$/, ''));
  return received.length === expected.length && timingSafeEqual(received, expected);
}

/** The password that Kamailio's auth_ephemeral module expects for `username`. */
export function deriveSipPassword(username: string, secret: string): string {
  return createHmac('sha256', secret).update(username).digest('base64');
}
