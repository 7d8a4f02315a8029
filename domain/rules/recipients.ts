import type { Contact } from '../models/contact';
import type { Conversation, Recipient } from '../models/conversation';

/** The contact's identities that accept text. */
export function listRecipients(contact: Pick<Contact, 'identities'>): Recipient[] {
  return contact.identities.flatMap(({ channel, address }) =>
    channel === 'phone' ? [] : [{ channel, address }],
  );
}

export function isSameRecipient(first: Recipient, second: Recipient): boolean {
  return first.channel === second.channel && first.address === second.address;
}

export function hasRecipient(contact: Pick<Contact, 'identities'>, recipient: Recipient): boolean {
  return listRecipients(contact).some((candidate) => isSameRecipient(candidate, recipient));
}

/**
 * The address that wrote last; failing that, another address on the last text channel; failing
 * that, any. Null means that the contact can only be called.
 */
export function getDefaultRecipient(
  contact: Pick<Contact, 'identities'>,
  conversation: Pick<Conversation, 'lastInboundSender' | 'channels'> | null,
): Recipient | null {
  const recipients = listRecipients(contact);
  const lastSender = conversation?.lastInboundSender ?? null;
  const lastChannel =
    lastSender?.channel ?? conversation?.channels.findLast((channel) => channel !== 'phone');
  return (
    recipients.find((recipient) => lastSender !== null && isSameRecipient(recipient, lastSender)) ??
    recipients.find((recipient) => recipient.channel === lastChannel) ??
    recipients[0] ??
    null
  );
}
