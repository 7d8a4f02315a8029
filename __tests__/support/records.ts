import { randomUUID } from 'node:crypto';

import { buildContact, buildContactIdentity, type Contact } from '@/domain/models/contact';
import { buildConversation, type Conversation } from '@/domain/models/conversation';
import { buildMessage, type Message } from '@/domain/models/message';
import type { OutboxMessage } from '@/services/cache/outbox';

import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from './customers';
import { WORKSPACE_ID } from './fakes/testShop';

export const WHATSAPP_RECIPIENT = { channel: 'whatsapp', address: CUSTOMER_NUMBER } as const;
export const EMAIL_RECIPIENT = { channel: 'email', address: CUSTOMER_EMAIL } as const;

/** Mara Keller, with a WhatsApp number and an e-mail address. */
export function buildTestContact(fields: Partial<Contact> = {}) {
  const identities = [WHATSAPP_RECIPIENT, EMAIL_RECIPIENT].map(buildContactIdentity);
  return buildContact({
    id: 'mara',
    workspaceId: WORKSPACE_ID,
    name: 'Mara Keller',
    createdAt: 1,
    identities,
    ...fields,
  });
}

export function buildTestConversation(fields: Partial<Conversation> = {}) {
  return buildConversation({
    id: 'mara_1',
    workspaceId: WORKSPACE_ID,
    contactId: 'mara',
    createdAt: 1,
    ...fields,
  });
}

export function buildTestMessage(fields: Partial<Message> = {}) {
  return buildMessage({
    id: randomUUID(),
    workspaceId: WORKSPACE_ID,
    conversationId: 'mara_1',
    ...(fields.channel === 'email' ? EMAIL_RECIPIENT : WHATSAPP_RECIPIENT),
    ...(fields.direction === 'outbound' && { authorAgentId: 'jonas', authorName: 'Jonas Weber' }),
    direction: 'inbound',
    body: 'Where is my order?',
    createdAt: Date.now(),
    ...fields,
  });
}

export function buildOutboxMessage(fields: Partial<OutboxMessage> = {}): OutboxMessage {
  return {
    type: 'message',
    id: randomUUID(),
    conversationId: 'mara_1',
    contactId: 'mara',
    recipient: WHATSAPP_RECIPIENT,
    body: 'On its way',
    subject: null,
    template: null,
    attachments: [],
    createdAt: Date.now(),
    ...fields,
  };
}

/** The response of `sendMessage` to `request`. */
export function buildSendResponse(request, fields: Partial<Message> = {}) {
  const { messageId: id, conversationId, recipient, body, subject, template } = request;
  return {
    message: buildTestMessage({
      id,
      conversationId,
      ...recipient,
      body,
      subject,
      template,
      direction: 'outbound',
      status: 'sent',
      ...fields,
    }),
  };
}

export function toSyncedDocument<T extends { id: string }>(data: T, updatedAt = 1) {
  return { id: data.id, data, updatedAt };
}
