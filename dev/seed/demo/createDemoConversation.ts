import { randomUUID } from 'node:crypto';

import type { ChannelType } from '@/domain/models/common';
import { buildContact, buildContactIdentity, type ContactIdentity } from '@/domain/models/contact';
import { buildConversation, type Conversation } from '@/domain/models/conversation';
import { listIdentityAddresses } from '@/domain/rules/addresses';
import { getSummaryChanges } from '@/domain/rules/conversationSummary';
import { startNextConversation } from '@/domain/rules/routing';
import { getContacts, getConversations } from '@/functions/src/core/collections';
import { firestore } from '@/functions/src/core/firebaseAdmin';
import { addIdentityClaims } from '@/functions/src/routing/identityIndex';

import { addDemoEntry } from './addDemoEntry';
import { getDemoAgentUid, type DemoConversation, type DemoShop } from './demoScript';

function listChannels(script: DemoConversation): ChannelType[] {
  const entries = script.entries.filter((entry) => entry.type !== 'note');
  return [...new Set(entries.map((entry) => (entry.type === 'call' ? 'phone' : entry.channel)))];
}

function buildIdentities(script: DemoConversation): ContactIdentity[] {
  const channels = new Set<ChannelType>([...listChannels(script), 'email']);
  return [...channels].flatMap((channel) => {
    const address = channel === 'email' ? script.email : script.number;
    return address === undefined ? [] : buildContactIdentity({ channel, address, verified: true });
  });
}

export async function createDemoConversation(
  shop: DemoShop,
  script: DemoConversation,
): Promise<Conversation> {
  const fields = { workspaceId: shop.workspaceId, createdAt: Date.now() };
  const contact = startNextConversation(
    buildContact({
      ...fields,
      id: randomUUID(),
      name: script.number ?? '',
      identities: buildIdentities(script),
      ...script.contact,
    }),
  );
  let conversation = buildConversation({
    ...fields,
    id: contact.conversationId,
    contactId: contact.id,
    channels: listChannels(script),
    status: script.status ?? 'open',
    assigneeId: script.assigneeId ? getDemoAgentUid(shop, script.assigneeId) : null,
    unreadCount: script.unreadCount ?? 0,
    failedMessageIds: script.entries.flatMap((entry) =>
      entry.type === 'message' && entry.fields.status === 'failed' ? (entry.fields.id ?? []) : [],
    ),
  });

  const batch = firestore.batch();
  for (const entry of script.entries) {
    const summary = await addDemoEntry({ batch, shop, script, conversation }, entry);
    conversation = { ...conversation, ...(summary && getSummaryChanges(conversation, summary)) };
  }
  batch.create(getContacts(shop.workspaceId).doc(contact.id), contact);
  batch.create(getConversations(shop.workspaceId).doc(conversation.id), conversation);
  addIdentityClaims(batch, contact, listIdentityAddresses(contact.identities));
  await batch.commit();
  return conversation;
}
