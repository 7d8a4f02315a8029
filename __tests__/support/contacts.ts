import { buildContact, buildContactIdentity, type Contact } from '@/domain/models/contact';

import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from './customers';

export const USER_ID = 'DE.13491208655302741918';

export const WHATSAPP_IDENTITY = buildContactIdentity({
  channel: 'whatsapp',
  address: CUSTOMER_NUMBER,
});
export const EMAIL_IDENTITY = buildContactIdentity({ channel: 'email', address: CUSTOMER_EMAIL });
export const PHONE_IDENTITY = buildContactIdentity({ channel: 'phone', address: CUSTOMER_NUMBER });
export const USER_ID_IDENTITY = buildContactIdentity({
  channel: 'whatsapp',
  address: USER_ID,
  providerUserIds: [USER_ID],
});

export function buildMinimalContact(fields: Partial<Contact> = {}) {
  return buildContact({
    id: 'mara',
    workspaceId: 'nordlicht',
    name: 'Mara Test',
    createdAt: 1,
    ...fields,
  });
}
