import type { Sender } from '@/domain/rules/routing';

export const CUSTOMER_NUMBER = '+4915100000001';
export const CUSTOMER_EMAIL = 'mara@example.test';

export function buildSender(fields: Partial<Sender> = {}): Sender {
  return {
    channel: 'whatsapp',
    address: CUSTOMER_NUMBER,
    providerUserId: null,
    providerAddress: null,
    profileName: null,
    isVerified: true,
    ...fields,
  };
}
