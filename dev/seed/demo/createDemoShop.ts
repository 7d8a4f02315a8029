import type { Conversation } from '@/domain/models/conversation';
import { getMessages } from '@/functions/src/core/collections';

import { ANSWERED_CONVERSATIONS } from './answeredConversations';
import { createDemoConversation } from './createDemoConversation';
import {
  DEMO_AGENTS,
  DEMO_EMAIL,
  DEMO_NUMBER,
  DEMO_WORKSPACE_ID,
  getDemoLogin,
} from './demoScript';
import { DEMO_TEMPLATES } from './demoTemplates';
import { OPEN_CONVERSATIONS } from './openConversations';
import type { WhatsappAccount } from '../../simulators/whatsapp/controlContracts';
import { whatsappSimulator } from '../../simulators/whatsapp/whatsappSimulator';
import { connectEmailChannel } from '../connectEmailChannel';
import { connectPhoneChannel } from '../connectPhoneChannel';
import { connectWhatsappChannel, createWhatsappTemplate } from '../connectWhatsappChannel';
import { createAgent, createTemplate, createWorkspace } from '../createWorkspace';

/** Opens the simulator's own 24-hour windows. Routing sees these webhooks as redeliveries. */
async function replayWhatsappMessages(
  account: WhatsappAccount,
  conversation: Conversation,
): Promise<void> {
  const snapshot = await getMessages(DEMO_WORKSPACE_ID, conversation.id).orderBy('createdAt').get();
  for (const { id, channel, direction, address, body, createdAt } of snapshot.docs.map((document) =>
    document.data(),
  )) {
    if (channel === 'whatsapp' && direction === 'inbound' && body !== '') {
      await whatsappSimulator.sendAsCustomer(account, {
        from: address,
        providerMessageId: id,
        text: body,
        sentAt: createdAt,
      });
    }
  }
}

export async function createDemoShop(): Promise<WhatsappAccount> {
  await createWorkspace({ id: DEMO_WORKSPACE_ID });
  const account = await connectWhatsappChannel(DEMO_WORKSPACE_ID, {
    phoneNumber: DEMO_NUMBER,
    autoStatuses: ['sent', 'delivered', 'read'],
    autoApproveTemplates: true,
    autoDelayMs: 1500,
  });
  await Promise.all([
    connectEmailChannel(DEMO_WORKSPACE_ID, { address: DEMO_EMAIL }),
    connectPhoneChannel(DEMO_WORKSPACE_ID, DEMO_NUMBER),
    ...Object.entries(DEMO_AGENTS).map(([id, fields]) =>
      createAgent(DEMO_WORKSPACE_ID, { id, email: getDemoLogin(id), ...fields }),
    ),
    ...DEMO_TEMPLATES.map((fields) =>
      fields.channel === 'email'
        ? createTemplate(DEMO_WORKSPACE_ID, fields)
        : createWhatsappTemplate(DEMO_WORKSPACE_ID, account, fields),
    ),
    ...[...OPEN_CONVERSATIONS, ...ANSWERED_CONVERSATIONS].map(async (script) =>
      replayWhatsappMessages(account, await createDemoConversation(script)),
    ),
  ]);
  return account;
}
