import { subDays } from 'date-fns/subDays';

import { getNotes } from '@/dev/seed/getNotes';
import { buildMessage } from '@/domain/models/message';
import { getWorkspacePath } from '@/domain/paths';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';
import { logCall } from '@/functions/src/channels/phone/logCall';
import {
  PURGE_PAGE_SIZE,
  purgeExpiredContacts,
} from '@/functions/src/contacts/purgeDeletedContacts';
import { getContacts, getConversations, getMessages } from '@/functions/src/core/collections';
import { firestore } from '@/functions/src/core/firebaseAdmin';

import { callFunction } from '../../support/backend/callables';
import { buildLogCallRequest } from '../../support/backend/calls';
import {
  createDuplicateContacts,
  deleteContact,
  findOwnerId,
  mergeContacts,
} from '../../support/backend/contacts';
import { routeMessage } from '../../support/backend/inbound';
import { listContacts, listMessages } from '../../support/backend/records';
import { queueReply } from '../../support/backend/replies';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { CUSTOMER_EMAIL } from '../../support/customers';

/** Firestore lists a collection while any document exists beneath it, at any depth. */
async function listCustomerCollections(workspace) {
  const collections = await firestore.doc(getWorkspacePath(workspace.id)).listCollections();
  return collections.map(({ id }) => id).filter((id) => id !== 'sendRates');
}

function backdateDeletion(reference, dayCount) {
  return reference.update({ deletedAt: subDays(Date.now(), dayCount).getTime() });
}

/** A contact with an inbound e-mail, a reply with a file, a note and a call log. */
async function createDeletedContact(dayCount) {
  const workspace = await createTestWorkspace();
  const location = await routeMessage(workspace, { channel: 'email' });
  await attachmentStore.saveFile(workspace.id, {
    id: 'invoice',
    messageId: null,
    fileName: 'invoice.pdf',
    mimeType: 'application/pdf',
    bytes: Buffer.from('%PDF-1.7'),
  });
  await queueReply(workspace, location, { messageId: 'reply', attachmentIds: ['invoice'] });
  await getNotes(workspace.id, location.conversationId).add({ body: 'Regular customer' });
  await callFunction(logCall, workspace.agent, buildLogCallRequest(location.contactId));
  await deleteContact(workspace, location.contactId);
  await backdateDeletion(getContacts(workspace.id).doc(location.contactId), dayCount);
  return { workspace, location };
}

it('keeps everything 29 days after the deletion', async () => {
  const { workspace } = await createDeletedContact(29);

  await purgeExpiredContacts(Date.now());

  expect(await listCustomerCollections(workspace)).toEqual([
    'attachments',
    'contacts',
    'conversations',
    'receipts',
  ]);
  expect(await listMessages(workspace)).toHaveLength(2);
});

it('removes contact, conversation, entries, attachments and receipts after 31 days', async () => {
  const { workspace } = await createDeletedContact(31);

  await purgeExpiredContacts(Date.now());

  expect(await listCustomerCollections(workspace)).toEqual([]);
});

it('keeps the new contact of a customer who wrote again after the deletion', async () => {
  const { workspace } = await createDeletedContact(31);
  const { contactId } = await routeMessage(workspace, { channel: 'email', body: 'Hello again' });

  await purgeExpiredContacts(Date.now());

  expect(await listContacts(workspace)).toMatchObject([{ id: contactId, deletedAt: null }]);
  expect(await listMessages(workspace)).toMatchObject([{ body: 'Hello again' }]);
  expect(await findOwnerId(workspace, CUSTOMER_EMAIL)).toBe(contactId);
});

it('resumes a purge that failed on the second page of messages', async () => {
  const { workspace, location } = await createDeletedContact(31);
  const [message] = await listMessages(workspace);
  const batch = firestore.batch();
  for (let index = 1; index < PURGE_PAGE_SIZE; index += 1) {
    const reference = getMessages(workspace.id, location.conversationId).doc(`copy-${index}`);
    batch.create(reference, buildMessage({ ...message, id: reference.id }));
  }
  await batch.commit();
  await purgeExpiredContacts(Date.now(), {
    deleteFile: () => Promise.reject(new Error('Simulated attachment store failure')),
  });
  expect(await listMessages(workspace)).toMatchObject([{ id: 'reply' }]);

  await purgeExpiredContacts(Date.now());

  expect(await listCustomerCollections(workspace)).toEqual([]);
});

it('keeps merged-away documents while their survivor exists', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);
  await backdateDeletion(getContacts(workspace.id).doc(email.contactId), 31);
  await backdateDeletion(getConversations(workspace.id).doc(email.conversationId), 31);

  await purgeExpiredContacts(Date.now());

  expect(await listContacts(workspace)).toHaveLength(2);
  expect(await listMessages(workspace)).toHaveLength(2);
});

it('removes a chain of merged-away documents together with their survivor', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  const survivor = await routeMessage(workspace, { address: '+4915100000002' });
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);
  await mergeContacts(workspace, survivor.contactId, whatsapp.contactId);
  await deleteContact(workspace, survivor.contactId);
  await backdateDeletion(getContacts(workspace.id).doc(survivor.contactId), 31);

  await purgeExpiredContacts(Date.now());

  expect(await listCustomerCollections(workspace)).toEqual([]);
});
