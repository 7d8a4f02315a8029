import { isProviderUserId } from './addresses';
import type { ChannelType } from '../models/common';
import { buildContactIdentity, type Contact, type ContactIdentity } from '../models/contact';

/** The customer as a provider reports them. */
export interface Sender {
  channel: ChannelType;
  /** Normalized. Null for a withheld caller and for a WhatsApp user without a number. */
  address: string | null;
  providerUserId: string | null;
  providerAddress: string | null;
  profileName: string | null;
  /** False for the other party of an outbound call, whose number nobody has confirmed. */
  isVerified: boolean;
}

/** The id is derived, so two writers that start a conversation at once create the same document. */
export function getNextConversationId(contact: Contact): string {
  return `${contact.id}_${contact.conversationCount + 1}`;
}

export function startNextConversation(contact: Contact): Contact & { conversationId: string } {
  return {
    ...contact,
    conversationId: getNextConversationId(contact),
    conversationCount: contact.conversationCount + 1,
  };
}

export function findSenderIdentity(
  identities: ContactIdentity[],
  sender: Sender,
): ContactIdentity | undefined {
  const channelIdentities = identities.filter((identity) => identity.channel === sender.channel);
  const byAddress = channelIdentities.find((identity) => identity.address === sender.address);
  const byUserId = channelIdentities.find(
    (identity) =>
      identity.providerUserIds.some((userId) => userId === sender.providerUserId) &&
      (sender.address === null || isProviderUserId(identity.address)),
  );
  return byAddress ?? byUserId;
}

function applySenderToIdentities(identities: ContactIdentity[], sender: Sender): ContactIdentity[] {
  const knownIdentity = findSenderIdentity(identities, sender);
  const address = sender.address ?? knownIdentity?.address ?? sender.providerUserId;
  if (address === null) {
    return identities;
  }
  const senderUserIds = sender.providerUserId === null ? [] : [sender.providerUserId];
  const senderIdentity = buildContactIdentity({
    channel: sender.channel,
    address,
    verified: sender.isVerified || knownIdentity?.verified === true,
    providerAddress: sender.providerAddress ?? knownIdentity?.providerAddress ?? null,
    providerUserIds: [...new Set([...(knownIdentity?.providerUserIds ?? []), ...senderUserIds])],
  });
  if (knownIdentity === undefined) {
    return [...identities, senderIdentity];
  }
  return identities.map((identity) => (identity === knownIdentity ? senderIdentity : identity));
}

/**
 * The routing decision: the contact as it stands after an inbound event from `sender`. Its
 * `conversationId` is the conversation that the event joins. `name` never changes.
 */
export function applySenderToContact(
  contact: Contact,
  sender: Sender,
): Contact & { conversationId: string } {
  const updatedContact = {
    ...contact,
    profileName: sender.profileName ?? contact.profileName,
    identities: applySenderToIdentities(contact.identities, sender),
  };
  const { conversationId } = contact;
  return conversationId === null
    ? startNextConversation(updatedContact)
    : { ...updatedContact, conversationId };
}
