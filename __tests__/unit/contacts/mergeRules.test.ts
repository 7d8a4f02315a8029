import { combineContacts, hasConflictingDetails } from '@/domain/rules/contactMerge';
import { combineConversations } from '@/domain/rules/conversationMerge';

import {
  buildMinimalContact,
  USER_ID,
  USER_ID_IDENTITY,
  WHATSAPP_IDENTITY,
} from '../../support/contacts';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';
import { buildTestConversation } from '../../support/records';

describe('combineContacts', () => {
  it.each([
    [{ name: 'Mara Test' }, { name: 'M. Test' }, { name: 'Mara Test' }],
    [{ name: CUSTOMER_NUMBER }, { name: 'Mara Test' }, { name: 'Mara Test' }],
    [{ name: '' }, { name: CUSTOMER_EMAIL }, { name: CUSTOMER_EMAIL }],
    [{ name: USER_ID }, { name: CUSTOMER_EMAIL }, { name: CUSTOMER_EMAIL }],
    [{}, { company: 'Studio', profileName: 'Mara' }, { company: 'Studio', profileName: 'Mara' }],
    [{ tags: ['VIP'] }, { tags: ['vip', 'B2B'] }, { tags: ['VIP', 'B2B'] }],
  ])('combines %j and %j to %j', (survivor, removed, expected) => {
    const result = combineContacts(buildMinimalContact(survivor), buildMinimalContact(removed));

    expect(result).toMatchObject(expected);
  });

  it('joins a WhatsApp user without a number to the number that carries their user id', () => {
    const identity = { ...WHATSAPP_IDENTITY, verified: true, providerUserIds: [USER_ID] };
    const withNumber = buildMinimalContact({ identities: [identity] });
    const withoutNumber = buildMinimalContact({ identities: [USER_ID_IDENTITY] });

    expect(combineContacts(withNumber, withoutNumber).identities).toEqual([identity]);
    expect(combineContacts(withoutNumber, withNumber).identities).toEqual([identity]);
  });
});

it.each([
  [{ name: 'M. Test' }, true],
  [{ company: 'Other' }, true],
  [{ name: CUSTOMER_NUMBER }, false],
  [{}, false],
])('reports whether %j conflicts with a named contact: %s', (fields, expected) => {
  const contact = buildMinimalContact({ company: 'Studio' });

  expect(hasConflictingDetails(contact, buildMinimalContact(fields))).toBe(expected);
});

describe('combineConversations', () => {
  it.each([
    ['open over pending', { status: 'pending' }, { status: 'open' }, { status: 'open' }],
    ['pending over closed', { status: 'closed' }, { status: 'pending' }, { status: 'pending' }],
    ['closed if both are', { status: 'closed' }, { status: 'closed' }, { status: 'closed' }],
    ['the only assignee', {}, { assigneeId: 'sofia' }, { assigneeId: 'sofia' }],
    [
      'no assignee of a closed conversation',
      { status: 'closed', assigneeId: 'sofia' },
      {},
      { assigneeId: null },
    ],
    [
      'the longer wait',
      { firstUnansweredAt: 5 },
      { firstUnansweredAt: 9 },
      { firstUnansweredAt: 5 },
    ],
    [
      'the unread entry over a newer read one',
      { lastMessageAt: 5, unreadCount: 1, lastUnreadEntryId: 'unread' },
      { lastMessageAt: 9, lastUnreadEntryId: 'read' },
      { lastMessageAt: 9, unreadCount: 1, lastUnreadEntryId: 'unread' },
    ],
    [
      'the latest window of each number',
      { lastInboundWhatsappAt: { first: 5, second: 7 } },
      { lastInboundWhatsappAt: { first: 9 } },
      { lastInboundWhatsappAt: { first: 9, second: 7 } },
    ],
    [
      'the newest sender and e-mail thread',
      { lastInboundSender: { createdAt: 5 }, emailThread: { createdAt: 8 } },
      { lastInboundSender: { createdAt: 7 }, emailThread: { createdAt: 6 } },
      { lastInboundSender: { createdAt: 7 }, emailThread: { createdAt: 8 } },
    ],
    ['failed messages', { failedMessageIds: ['reply'] }, {}, { failedMessageIds: ['reply'] }],
  ])('keeps %s, whichever survives', (_, firstFields, secondFields, expected) => {
    const first = buildTestConversation({ id: 'first', ...firstFields });
    const second = buildTestConversation({ id: 'second', ...secondFields });

    expect(combineConversations(first, second)).toMatchObject(expected);
    expect(combineConversations(second, first)).toMatchObject(expected);
  });
});
