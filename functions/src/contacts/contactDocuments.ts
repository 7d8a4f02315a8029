import { MAX_IDENTITY_COUNT, MAX_TAG_COUNT } from '@/domain/callables/contacts';
import { AppError } from '@/domain/errors';
import type { Contact } from '@/domain/models/contact';
import type { Conversation } from '@/domain/models/conversation';

import { findSurvivingDocument } from '../conversations/conversationDocuments';
import { getContacts, getConversations } from '../core/collections';
import { toStoredDocument, type StoredDocument } from '../core/documents';

/** Follows merges, and throws `not_found` for a deleted contact. */
export async function requireContact(
  workspaceId: string,
  contactId: string,
): Promise<StoredDocument<Contact>> {
  const contact = await findSurvivingDocument(getContacts(workspaceId), contactId);
  if (contact === null || contact.data.deletedAt !== null) {
    throw new AppError('not_found', `Contact ${contactId} does not exist in ${workspaceId}`);
  }
  return contact;
}

/**
 * Includes merged-away conversations. Starting a conversation changes its contact, so a guard on
 * `contact`, read before this call, proves that the list is complete.
 */
export async function listContactConversations(
  contact: Contact,
): Promise<StoredDocument<Conversation>[]> {
  const snapshot = await getConversations(contact.workspaceId)
    .where('contactId', '==', contact.id)
    .get();
  return snapshot.docs.flatMap((document) => toStoredDocument(document) ?? []);
}

/** Devices keep the row of a removed conversation, so its snippet, subject and addresses are cleared. */
export function getConversationRemovalChanges(deletedAt: number): Partial<Conversation> {
  return {
    deletedAt,
    status: 'closed',
    unreadCount: 0,
    lastEntry: null,
    lastInboundSender: null,
    lastInboundWhatsappAt: {},
    emailThread: null,
  };
}

export function assertContactLimits({ id, identities, tags }: Contact): void {
  if (identities.length > MAX_IDENTITY_COUNT) {
    throw new AppError(
      'too_many_identities',
      `Contact ${id} would exceed MAX_IDENTITY_COUNT (${MAX_IDENTITY_COUNT})`,
    );
  }
  if (tags.length > MAX_TAG_COUNT) {
    throw new AppError(
      'too_many_tags',
      `Contact ${id} would exceed MAX_TAG_COUNT (${MAX_TAG_COUNT})`,
    );
  }
}
