import { buildContactIdentity } from '@/domain/models/contact';
import { getDefaultRecipient } from '@/domain/rules/recipients';
import { createReplySubject, listReplyReferences } from '@/domain/rules/replySubject';

import { CUSTOMER_NUMBER } from '../../support/customers';
import {
  buildTestContact,
  buildTestConversation,
  EMAIL_RECIPIENT,
  WHATSAPP_RECIPIENT,
} from '../../support/records';

describe('getDefaultRecipient', () => {
  it('is the address that wrote last', () => {
    const workAddress = { ...EMAIL_RECIPIENT, address: 'work@example.test' };
    const contact = buildTestContact({
      identities: [WHATSAPP_RECIPIENT, EMAIL_RECIPIENT, workAddress].map(buildContactIdentity),
    });
    const conversation = buildTestConversation({
      lastInboundSender: { ...workAddress, createdAt: 1 },
    });

    expect(getDefaultRecipient(contact, conversation)).toEqual(workAddress);
  });

  it('is the last text channel after a call', () => {
    expect(
      getDefaultRecipient(
        buildTestContact(),
        buildTestConversation({ channels: ['email', 'phone'] }),
      ),
    ).toEqual(EMAIL_RECIPIENT);
  });

  it('is null for a contact that can only be called', () => {
    const contact = buildTestContact({
      identities: [buildContactIdentity({ channel: 'phone', address: CUSTOMER_NUMBER })],
    });

    expect(getDefaultRecipient(contact, buildTestConversation())).toBeNull();
  });
});

describe('subjects', () => {
  const thread = { subject: 'Order 7', messageIds: ['<m1@example.test>'], createdAt: 1 };

  it.each([
    ['Order 7', 'Re: Order 7'],
    ['Re: Order 7', 'Re: Order 7'],
    ['AW: RE: aw:Order 7', 'Re: Order 7'],
    ['Return: Order 7', 'Re: Return: Order 7'],
    ['Order\r\n 7', 'Re: Order 7'],
  ])('answers %j with %j', (subject, expectedSubject) => {
    expect(createReplySubject(subject)).toBe(expectedSubject);
  });

  it('continues the thread under the reply subject', () => {
    expect(listReplyReferences(thread, 'Re: Order 7')).toEqual(['<m1@example.test>']);
  });

  it('starts a new thread under another subject', () => {
    expect(listReplyReferences(thread, 'Your voucher')).toEqual([]);
  });
});
