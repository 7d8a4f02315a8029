import { parseEmail } from '@/functions/src/channels/email/parsing/parseEmail';

export const SHOP_EMAIL = 'hello@nordlicht.example';

export function parseMime(source: string | Uint8Array, receivedAt = 0) {
  return parseEmail(
    { source: Buffer.from(source), receivedAt, headerOnlyReason: null },
    SHOP_EMAIL,
  );
}
