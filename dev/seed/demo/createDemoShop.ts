import type { Conversation } from '@/domain/models/conversation';
import { getMessages } from '@/functions/src/core/collections';
import { subDays } from 'date-fns/subDays';

import { ANSWERED_CONVERSATIONS } from './answeredConversations';
import { createDemoConversation } from './createDemoConversation';
import { DEMO_AGENTS, getDemoAgentUid, getDemoLogin, type DemoShop } from './demoScript';
import { DEMO_TEMPLATES } from './demoTemplates';
import { OPEN_CONVERSATIONS } from './openConversations';
import type {
  WhatsappAccount,
  WhatsappAccountSettings,
} from '../../simulators/whatsapp/controlContracts';
import { whatsappSimulator } from '../../simulators/whatsapp/whatsappSimulator';
import { connectEmailChannel } from '../connectEmailChannel';
import { connectPhoneChannel } from '../connectPhoneChannel';
import { connectWhatsappChannel, createWhatsappTemplate } from '../connectWhatsappChannel';
import { createAgent, createTemplate, createWorkspace } from '../createWorkspace';

/** The simulated customer reads every reply, and every template is approved. */
export const DEMO_WHATSAPP_SETTINGS: Partial<WhatsappAccountSettings> = {
  autoStatuses: ['sent', 'delivered', 'read'],
  autoApproveTemplates: true,
  autoDelayMs: 1500,
};

/** Opens the simulator's own 24-hour windows. Routing sees these webhooks as redeliveries. */
async function replayWhatsappMessages(
  account: WhatsappAccount,
  conversation: Conversation,
): Promise<void> {
  const snapshot = await getMessages(conversation.workspaceId, conversation.id)
    .where('createdAt', '>', subDays(Date.now(), 1).getTime())
    .get();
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

/** Creates the workspace with its channels, team and templates, but without conversations. */
export async function createDemoWorkspace(shop: DemoShop): Promise<WhatsappAccount> {
  const { workspaceId } = shop;
  await createWorkspace({ id: workspaceId });
  const account = await connectWhatsappChannel(workspaceId, {
    phoneNumber: shop.number,
    ...DEMO_WHATSAPP_SETTINGS,
  });
  await Promise.all([
    connectEmailChannel(workspaceId, { address: shop.email }),
    connectPhoneChannel(workspaceId, shop.number),
    ...Object.entries(DEMO_AGENTS).map(([id, fields]) =>
      createAgent(workspaceId, {
        id: getDemoAgentUid(shop, id),
        email: getDemoLogin(shop, id),
        ...fields,
      }),
    ),
    ...DEMO_TEMPLATES.map((fields) =>
      fields.channel === 'email'
        ? createTemplate(workspaceId, fields)
        : createWhatsappTemplate(workspaceId, account, fields),
    ),
  ]);
  return account;
}

export async function createDemoShop(shop: DemoShop): Promise<WhatsappAccount> {
  const account = await createDemoWorkspace(shop);
  await Promise.all(
    [...OPEN_CONVERSATIONS, ...ANSWERED_CONVERSATIONS].map(async (script) =>
      replayWhatsappMessages(account, await createDemoConversation(shop, script)),
    ),
  );
  return account;
}
