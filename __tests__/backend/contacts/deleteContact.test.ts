import { buildRefusal } from '../../support/backend/callables';
import {
  createDuplicateContacts,
  deleteContact,
  findOwnerId,
  getContact,
  mergeContacts,
} from '../../support/backend/contacts';
import { startSecondConversation } from '../../support/backend/conversations';
import { routeMessage } from '../../support/backend/inbound';
import { listConversations } from '../../support/backend/records';
import { queueReply } from '../../support/backend/replies';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { CUSTOMER_NUMBER } from '../../support/customers';

it('sets deletedAt on the contact and all its conversations, and on no other', async () => {
  const { workspace, email } = await createDuplicateContacts();
  await startSecondConversation(workspace, email);

  await deleteContact(workspace, email.contactId);

  const { deletedAt } = await getContact(workspace, email.contactId);
  expect(deletedAt).toEqual(expect.any(Number));
  expect(await listConversations(workspace)).toMatchObject([
    { deletedAt: null },
    { deletedAt },
    { deletedAt },
  ]);
});

it('clears snippets, subjects, addresses and merge links from the conversations', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  await deleteContact(workspace, whatsapp.contactId);

  const conversations = await listConversations(workspace);
  expect(JSON.stringify(conversations)).not.toMatch(/By |Order|example\.test|\+49/);
  expect(conversations).toMatchObject([{ mergedIntoId: null }, { mergedIntoId: null }]);
});

it('releases its own addresses, but no user id that another contact claimed first', async () => {
  const workspace = await createTestWorkspace();
  const providerUserId = 'DE.13491208655302741918';
  const byNumber = await routeMessage(workspace);
  const byUserId = await routeMessage(workspace, { address: null, providerUserId });
  await routeMessage(workspace, { providerUserId });

  await deleteContact(workspace, byNumber.contactId);

  expect(await findOwnerId(workspace, CUSTOMER_NUMBER)).toBeNull();
  expect(await findOwnerId(workspace, providerUserId)).toBe(byUserId.contactId);
});

it('leaves the new owner of an address alone when the request is repeated', async () => {
  const workspace = await createTestWorkspace();
  const first = await routeMessage(workspace);
  await deleteContact(workspace, first.contactId);
  const second = await routeMessage(workspace);

  await deleteContact(workspace, first.contactId);

  expect(second.contactId).not.toBe(first.contactId);
  expect(await findOwnerId(workspace, CUSTOMER_NUMBER)).toBe(second.contactId);
});

it('refuses a reply that waited in an outbox during the deletion', async () => {
  const { workspace, email } = await createDuplicateContacts();
  await deleteContact(workspace, email.contactId);

  await expect(queueReply(workspace, email)).rejects.toMatchObject({
    parameters: { sendError: 'contact_deleted' },
  });
});

it('does not delete the survivor through the id of a merged-away contact', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  await expect(deleteContact(workspace, email.contactId)).rejects.toMatchObject(
    buildRefusal('not_found'),
  );
  expect(await getContact(workspace, whatsapp.contactId)).toMatchObject({ deletedAt: null });
});
