import { buildContactIdentity } from '@/domain/models/contact';
import { listCallableNumbers, parseCallerId } from '@/domain/rules/callParties';

import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

it.each(['+4915100000001', '4915100000001', '015100000001', '004915100000001'])(
  'normalizes the caller id %s',
  (callerId) => {
    expect(parseCallerId(callerId, 'DE')).toBe(CUSTOMER_NUMBER);
  },
);

it.each(['anonymous', 'Restricted', '', '0', '0000000000'])(
  'treats the caller id "%s" as withheld',
  (callerId) => {
    expect(parseCallerId(callerId, 'DE')).toBeNull();
  },
);

it('lists each number once, phone numbers first', () => {
  const identities = [
    buildContactIdentity({ channel: 'email', address: CUSTOMER_EMAIL }),
    buildContactIdentity({ channel: 'whatsapp', address: 'DE.13491208655302741918' }),
    buildContactIdentity({ channel: 'whatsapp', address: CUSTOMER_NUMBER }),
    buildContactIdentity({ channel: 'phone', address: '+49301234567' }),
  ];

  expect(listCallableNumbers({ identities })).toEqual(['+49301234567', CUSTOMER_NUMBER]);
});
