import type { Contact } from '@/domain/models/contact';
import { conversationSchema, type Conversation } from '@/domain/models/conversation';
import type { Message } from '@/domain/models/message';
import { getWorkspacePath } from '@/domain/paths';
import { createMessagePreview, getSummaryChanges } from '@/domain/rules/conversationSummary';

import { WORKSPACE_ID, type TestShop } from './testShop';
import { buildTestContact, buildTestConversation, buildTestMessage } from '../records';

/** Stores a message and updates its conversation, as the server would. */
export function putMessage(shop: TestShop, fields: Partial<Message> = {}) {
  const message = buildTestMessage(fields);
  const conversationPath = `conversations/${message.conversationId}`;
  const conversation = conversationSchema.parse(
    shop.services.documents.get(getWorkspacePath(WORKSPACE_ID, conversationPath)),
  );
  const isInbound = message.direction === 'inbound';

  shop.putDocument(`${conversationPath}/messages`, message);
  shop.patchDocument(conversationPath, {
    ...getSummaryChanges(conversation, {
      preview: createMessagePreview(message),
      createdAt: message.createdAt,
      waitEffect: isInbound ? 'request' : 'answer',
      senderAddress: isInbound ? (message.address ?? undefined) : undefined,
      emailThread:
        message.subject === null ? undefined : { subject: message.subject, messageIds: [] },
    }),
    channels: [...new Set([...conversation.channels, message.channel])],
    ...(isInbound && { unreadCount: conversation.unreadCount + 1, lastUnreadEntryId: message.id }),
  });
  return message;
}

interface ConversationOptions {
  contact?: Partial<Contact>;
  conversation?: Partial<Conversation>;
  messages?: Partial<Message>[];
}

/** Stores a contact and its conversation. By default: Mara Keller, with one unread WhatsApp message. */
export function putConversation(shop: TestShop, options: ConversationOptions = {}) {
  const contactId = options.contact?.id ?? 'mara';
  const conversationId = `${contactId}_1`;
  shop.putDocument(
    'contacts',
    buildTestContact({ conversationId, conversationCount: 1, ...options.contact }),
  );
  shop.putDocument(
    'conversations',
    buildTestConversation({ id: conversationId, contactId, ...options.conversation }),
  );
  return (options.messages ?? [{}]).map((fields) =>
    putMessage(shop, { conversationId, ...fields }),
  );
}
