import { randomUUID } from 'node:crypto';

import { connectWhatsappChannel } from '@/dev/seed/connectWhatsappChannel';
import type { WhatsappAccountSettings } from '@/dev/simulators/whatsapp/controlContracts';
import {
  buildMessagesChange,
  buildWebhookBody,
  postSignedBody,
} from '@/dev/simulators/whatsapp/webhooks';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import type { SendMessageRequest } from '@/domain/callables/messages';
import type { Message } from '@/domain/models/message';
import { getCallbackUrl } from '@/functions/src/channels/whatsapp/whatsappWebhook';
import { changeConversationStatus } from '@/functions/src/conversations';
import { getChannels, getMessages } from '@/functions/src/core/collections';
import { retryMessage, sendMessage } from '@/functions/src/messages';

import { callFunction } from './callables';
import { listContacts, listConversations } from './records';
import { createTestWorkspace } from './workspaces';
import { CUSTOMER_NUMBER } from '../customers';

type CustomerMessage = Parameters<typeof whatsappSimulator.sendAsCustomer>[1];

/** A test workspace whose WhatsApp channel is connected to its own simulated `account`. */
export async function createWhatsappWorkspace(settings: Partial<WhatsappAccountSettings> = {}) {
  const workspace = await createTestWorkspace();
  return { ...workspace, account: await connectWhatsappChannel(workspace.id, settings) };
}

export type WhatsappWorkspace = Awaited<ReturnType<typeof createWhatsappWorkspace>>;

/** Writes as the customer, and resolves once the webhook has answered. */
export function receiveWhatsapp(
  workspace: WhatsappWorkspace,
  options: Partial<CustomerMessage> = {},
) {
  return whatsappSimulator.sendAsCustomer(workspace.account, {
    from: CUSTOMER_NUMBER,
    text: 'Where is my order?',
    ...options,
  });
}

export function postWebhookBody({ id, account }: WhatsappWorkspace, body: string) {
  return postSignedBody(getCallbackUrl(id), account.appSecret, body);
}

/** Posts one signed change with `items`, and returns the HTTP status. */
export function postWebhookItems(
  workspace: WhatsappWorkspace,
  items: Parameters<typeof buildMessagesChange>[1],
) {
  const change = buildMessagesChange(workspace.account, items);
  return postWebhookBody(workspace, buildWebhookBody(workspace.account.accountId, [change]));
}

/** A text reply to the first identity of the workspace's first contact. */
export async function buildReplyRequest(
  workspace: WhatsappWorkspace,
  fields: Partial<SendMessageRequest> = {},
): Promise<SendMessageRequest> {
  const [contact] = await listContacts(workspace);
  return {
    messageId: randomUUID(),
    contactId: contact.id,
    conversationId: contact.conversationId,
    recipient: { channel: 'whatsapp', address: contact.identities[0].address },
    body: 'It ships today.',
    subject: null,
    attachmentIds: [],
    template: null,
    ...fields,
  };
}

export async function sendWhatsappReply(
  workspace: WhatsappWorkspace,
  fields: Partial<SendMessageRequest> = {},
): Promise<Message> {
  const request = await buildReplyRequest(workspace, fields);
  return (await callFunction(sendMessage, workspace.agent, request)).message;
}

export async function retryReply(workspace: WhatsappWorkspace, message: Message): Promise<Message> {
  const { conversationId, id: messageId, attemptNumber: failedAttemptNumber } = message;
  const request = { conversationId, messageId, failedAttemptNumber };
  return (await callFunction(retryMessage, workspace.agent, request)).message;
}

export async function closeFirstConversation(workspace: WhatsappWorkspace) {
  const [{ id: conversationId, lastUnreadEntryId }] = await listConversations(workspace);
  await callFunction(changeConversationStatus, workspace.agent, {
    conversationId,
    status: 'closed',
    lastSeenEntryId: lastUnreadEntryId,
  });
}

export async function getWhatsappChannel(workspace: { id: string }) {
  return (await getChannels(workspace.id).doc('whatsapp').get()).data();
}

export async function reloadMessage({ workspaceId, conversationId, id }: Message) {
  return (await getMessages(workspaceId, conversationId).doc(id).get()).data();
}
