import { randomUUID } from 'node:crypto';

import type { SendMessageRequest } from '@/domain/callables/messages';
import type { Message } from '@/domain/models/message';
import { getMessages } from '@/functions/src/core/collections';
import { queueMessage } from '@/functions/src/messages/queueMessage';
import { retryMessage } from '@/functions/src/messages/retryMessage';
import { sendMessage } from '@/functions/src/messages/sendMessage';

import { callFunction } from './callables';
import type { TestWorkspace } from './workspaces';
import { CUSTOMER_EMAIL } from '../customers';

export type ConversationIds = Pick<SendMessageRequest, 'contactId' | 'conversationId'>;

/** By default an e-mail to `CUSTOMER_EMAIL`. */
function buildReplyRequest(
  { contactId, conversationId }: ConversationIds,
  fields: Partial<SendMessageRequest>,
): SendMessageRequest {
  const { recipient = { channel: 'email', address: CUSTOMER_EMAIL } } = fields;
  return {
    messageId: randomUUID(),
    contactId,
    conversationId,
    recipient,
    body: 'It ships today.',
    subject: recipient.channel === 'email' ? 'Re: Order 10517' : null,
    attachmentIds: [],
    template: null,
    ...fields,
  };
}

/** Stores a reply as `queued`, without handing it to a provider. */
export function queueReply(workspace: TestWorkspace, ids: ConversationIds, fields = {}) {
  return queueMessage({ workspace, agent: workspace.agent }, buildReplyRequest(ids, fields));
}

/** Sends a reply to the first identity of `contact`, and returns the stored message. */
export async function sendReply(workspace: TestWorkspace, contact, fields = {}): Promise<Message> {
  const [{ channel, address }] = contact.identities;
  const request = buildReplyRequest(
    { contactId: contact.id, conversationId: contact.conversationId },
    { recipient: { channel, address }, ...fields },
  );
  return (await callFunction(sendMessage, workspace.agent, request)).message;
}

export async function retryReply(workspace: TestWorkspace, message: Message): Promise<Message> {
  const { conversationId, id: messageId, attemptNumber: failedAttemptNumber } = message;
  const request = { conversationId, messageId, failedAttemptNumber };
  return (await callFunction(retryMessage, workspace.agent, request)).message;
}

export async function reloadMessage({ workspaceId, conversationId, id }: Message) {
  return (await getMessages(workspaceId, conversationId).doc(id).get()).data();
}
