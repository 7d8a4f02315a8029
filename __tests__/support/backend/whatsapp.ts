import { connectWhatsappChannel } from '@/dev/seed/connectWhatsappChannel';
import type { WhatsappAccountSettings } from '@/dev/simulators/whatsapp/controlContracts';
import {
  buildMessagesChange,
  buildWebhookBody,
  postSignedBody,
} from '@/dev/simulators/whatsapp/webhooks';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { getCallbackUrl } from '@/functions/src/channels/whatsapp/whatsappWebhook';
import { getChannels } from '@/functions/src/core/collections';

import { listContacts } from './records';
import { createTestWorkspace } from './workspaces';
import { CUSTOMER_NUMBER } from '../customers';
import { sendReply } from './replies';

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

/** Answers the workspace's oldest contact. */
export async function sendWhatsappReply(workspace: WhatsappWorkspace, fields = {}) {
  return sendReply(workspace, (await listContacts(workspace))[0], fields);
}

export async function getWhatsappChannel(workspace: { id: string }) {
  return (await getChannels(workspace.id).doc('whatsapp').get()).data();
}
