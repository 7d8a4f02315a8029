import type { UseQueryResult } from '@tanstack/react-query';

import type { Contact } from '@/domain/models/contact';
import { buildConversation, type Conversation } from '@/domain/models/conversation';
import { getNextConversationId } from '@/domain/rules/routing';
import { readContact } from '@/services/cache/contacts';
import { readConversation } from '@/services/cache/conversations';
import type { Database } from '@/services/cache/database';
import type { ConversationTarget } from '@/stores/inboxStore';

import { useCacheQuery } from '../useCacheQuery';

export interface ConversationDetails {
  contact: Contact;
  conversation: Conversation;
  /** True for a conversation that the first send will create. */
  isNew: boolean;
}

async function readConversationDetails(
  database: Database,
  target: ConversationTarget,
): Promise<ConversationDetails | null> {
  const conversation = await readConversation(database, target.conversationId);
  const contact = await readContact(database, conversation?.contactId ?? target.contactId);
  if (contact === null) {
    return null;
  }
  if (conversation !== null) {
    return { contact, conversation, isNew: false };
  }
  // After the first send, the contact's update can arrive before the conversation does.
  const isSyncPending = contact.conversationId === target.conversationId;
  if (!isSyncPending && getNextConversationId(contact) !== target.conversationId) {
    return null;
  }
  const previous =
    contact.conversationId === null
      ? null
      : await readConversation(database, contact.conversationId);
  if (previous !== null && previous.status !== 'closed') {
    // The customer wrote first. The server would add the reply to this conversation.
    return { contact, conversation: previous, isNew: false };
  }
  return {
    contact,
    isNew: !isSyncPending,
    conversation: buildConversation({
      id: target.conversationId,
      workspaceId: contact.workspaceId,
      contactId: contact.id,
      createdAt: 0,
      lastInboundWhatsappAt: previous?.lastInboundWhatsappAt ?? {},
    }),
  };
}

/** `data` is null while the conversation has not been synced, as after a tap on a notification. */
export function useConversation(
  target: ConversationTarget,
): UseQueryResult<ConversationDetails | null> {
  return useCacheQuery({
    queryKey: ['conversation', target.conversationId],
    tables: ['conversations', 'contacts'],
    read: (database) => readConversationDetails(database, target),
  });
}
