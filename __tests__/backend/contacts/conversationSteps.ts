import { randomUUID } from 'node:crypto';

import { getNextConversationId } from '@/domain/rules/routing';
import { changeConversationStatus } from '@/functions/src/conversations';
import { queueMessage } from '@/functions/src/messages/queueMessage';

import { callFunction } from '../../support/backend/callables';
import { getContact } from '../../support/backend/contacts';
import { routeMessage } from '../../support/backend/inbound';
import { getConversation } from '../../support/backend/records';
import { createTestWorkspace, type TestWorkspace } from '../../support/backend/workspaces';
import { CUSTOMER_EMAIL } from '../../support/customers';

interface ConversationIds {
  contactId: string;
  conversationId: string;
}

/** One customer who wrote by WhatsApp and then by e-mail, and so has two contacts. */
export async function createDuplicateContacts() {
  const workspace = await createTestWorkspace();
  const whatsapp = await routeMessage(workspace, { body: 'By WhatsApp' });
  const email = await routeMessage(workspace, { channel: 'email', body: 'By e-mail' });
  return { workspace, whatsapp, email };
}

/** Stores an e-mail reply as `queued`, without handing it to a provider. */
export function queueReply(workspace: TestWorkspace, ids: ConversationIds, fields = {}) {
  return queueMessage(
    { workspace, agent: workspace.agent },
    {
      messageId: randomUUID(),
      contactId: ids.contactId,
      conversationId: ids.conversationId,
      recipient: { channel: 'email', address: CUSTOMER_EMAIL },
      body: 'It ships today.',
      subject: 'Re: Order 10517',
      attachmentIds: [],
      template: null,
      ...fields,
    },
  );
}

/** Closes the conversation of `ids`, starts the contact's next one and returns its id. */
export async function startSecondConversation(workspace: TestWorkspace, ids: ConversationIds) {
  const { contactId, conversationId } = ids;
  const { lastUnreadEntryId } = await getConversation(workspace, conversationId);
  await callFunction(changeConversationStatus, workspace.agent, {
    conversationId,
    status: 'closed',
    lastSeenEntryId: lastUnreadEntryId,
  });
  const nextId = getNextConversationId(await getContact(workspace, contactId));
  await queueReply(workspace, { contactId, conversationId: nextId });
  return nextId;
}
