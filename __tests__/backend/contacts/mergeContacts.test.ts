import { MAX_TAG_COUNT } from '@/domain/callables/contacts';
import { isWhatsappWindowOpen } from '@/domain/rules/whatsappWindow';
import { applyStatusUpdate } from '@/functions/src/messages/applyStatusUpdate';

import { buildRefusal } from '../../support/backend/callables';
import {
  createContact,
  createDuplicateContacts,
  deleteContact,
  findOwnerId,
  getContact,
  mergeContacts,
} from '../../support/backend/contacts';
import { startSecondConversation } from '../../support/backend/conversations';
import { routeMessage } from '../../support/backend/inbound';
import {
  getConversation,
  listContacts,
  listConversations,
  listMessages,
} from '../../support/backend/records';
import { queueReply } from '../../support/backend/replies';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

function isVisible({ deletedAt }) {
  return deletedAt === null;
}

it('leaves one contact that owns both addresses', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();

  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  expect(await listContacts(workspace)).toMatchObject([
    { deletedAt: null, identities: [{ address: CUSTOMER_NUMBER }, { address: CUSTOMER_EMAIL }] },
    { deletedAt: expect.any(Number), mergedIntoId: whatsapp.contactId, name: '', identities: [] },
  ]);
  expect(await findOwnerId(workspace, CUSTOMER_EMAIL)).toBe(whatsapp.contactId);
});

it('joins the two conversations without moving an entry', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  const messages = await listMessages(workspace);

  await mergeContacts(workspace, email.contactId, whatsapp.contactId);

  const [removed, survivor] = await listConversations(workspace);
  expect(removed).toMatchObject({ mergedIntoId: survivor.id, deletedAt: expect.any(Number) });
  expect(survivor).toMatchObject({
    status: 'open',
    unreadCount: 2,
    channels: ['whatsapp', 'email'],
    lastEntry: { snippet: 'Order 10517 – By e-mail' },
    mergedConversationIds: [whatsapp.conversationId],
  });
  expect(isWhatsappWindowOpen(survivor, CUSTOMER_NUMBER, Date.now())).toBe(true);
  expect(await listMessages(workspace)).toEqual(messages);
});

it('moves past conversations to the survivor', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  const secondId = await startSecondConversation(workspace, email);

  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  expect((await listConversations(workspace)).filter(isVisible)).toMatchObject([
    { id: whatsapp.conversationId, status: 'open', mergedConversationIds: [secondId] },
    { id: email.conversationId, status: 'closed', contactId: whatsapp.contactId },
  ]);
});

it('continues the conversation under a survivor that had none', async () => {
  const workspace = await createTestWorkspace();
  const survivor = await createContact(workspace);
  const { contactId, conversationId } = await routeMessage(workspace);
  await mergeContacts(workspace, survivor.id, contactId);

  await routeMessage(workspace);

  expect(await listConversations(workspace)).toMatchObject([
    { id: conversationId, contactId: survivor.id, unreadCount: 2, deletedAt: null },
  ]);
});

it('lists the conversations of earlier merges too', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  const third = await routeMessage(workspace, { address: '+4915100000002' });
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  await mergeContacts(workspace, third.contactId, whatsapp.contactId);

  expect(await getConversation(workspace, third.conversationId)).toMatchObject({
    unreadCount: 3,
    mergedConversationIds: [whatsapp.conversationId, email.conversationId],
  });
});

it('merges once when two agents merge in opposite directions at the same time', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();

  await Promise.all([
    mergeContacts(workspace, whatsapp.contactId, email.contactId),
    mergeContacts(workspace, email.contactId, whatsapp.contactId),
  ]);

  expect((await listContacts(workspace)).filter(isVisible)).toHaveLength(1);
  expect((await listConversations(workspace)).filter(isVisible)).toMatchObject([
    { unreadCount: 2 },
  ]);
});

it('counts every message that arrives during the merge', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  async function routeSeries(channel) {
    for (let index = 0; index < 6; index += 1) {
      await routeMessage(workspace, { channel });
    }
  }

  await Promise.all([
    routeSeries('whatsapp'),
    routeSeries('email'),
    mergeContacts(workspace, whatsapp.contactId, email.contactId),
  ]);

  const messages = await listMessages(workspace);
  expect(messages).toHaveLength(14);
  expect((await listConversations(workspace)).filter(isVisible)).toMatchObject([
    { unreadCount: 14, lastMessageAt: messages.at(-1).createdAt },
  ]);
});

it('stores a queued reply that names the removed ids in the surviving conversation', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  const { message } = await queueReply(workspace, email);

  expect(message.conversationId).toBe(whatsapp.conversationId);
});

it('marks the surviving conversation when a reply from before the merge fails', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  const { message, receipt } = await queueReply(workspace, email);
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  await applyStatusUpdate(workspace.id, receipt, {
    status: 'failed',
    attemptNumber: 1,
    error: 'mailbox_full',
  });

  expect(await getConversation(workspace, whatsapp.conversationId)).toMatchObject({
    failedMessageIds: [message.id],
  });
});

it('refuses to merge into a deleted contact', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  await deleteContact(workspace, whatsapp.contactId);

  const result = mergeContacts(workspace, whatsapp.contactId, email.contactId);

  await expect(result).rejects.toMatchObject(buildRefusal('not_found'));
  expect(await getContact(workspace, email.contactId)).toMatchObject({ deletedAt: null });
});

it('refuses a merge that would exceed MAX_TAG_COUNT', async () => {
  const workspace = await createTestWorkspace();
  const tags = Array.from({ length: MAX_TAG_COUNT }, (_, index) => `Tag ${index}`);
  const first = await createContact(workspace, { tags });
  const second = await createContact(workspace, { tags: ['VIP'] });

  await expect(mergeContacts(workspace, first.id, second.id)).rejects.toMatchObject(
    buildRefusal('too_many_tags'),
  );
});
