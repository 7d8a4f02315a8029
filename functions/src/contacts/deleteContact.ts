import { deleteContactContract, type ChangedDocuments } from '@/domain/callables/contacts';
import { AppError } from '@/domain/errors';

import { getConversationRemovalChanges, listContactConversations } from './contactDocuments';
import { requireMember } from '../core/authorization';
import { getContacts } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { addGuardedUpdate, addUpdate, requireDocument, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { addIdentityReleases, listOwnedAddresses } from '../routing/identityIndex';

async function commitDeletion(workspaceId: string, contactId: string): Promise<ChangedDocuments> {
  const contact = await requireDocument(getContacts(workspaceId).doc(contactId));
  const { mergedIntoId } = contact.data;
  if (mergedIntoId !== null) {
    throw new AppError('not_found', `Contact ${contactId} was merged into ${mergedIntoId}`);
  }
  if (contact.data.deletedAt !== null) {
    return { contactIds: [], conversationIds: [] };
  }
  const [conversations, addresses] = await Promise.all([
    listContactConversations(contact.data),
    listOwnedAddresses(contact.data),
  ]);

  const deletedAt = Date.now();
  const batch = firestore.batch();
  addGuardedUpdate(batch, contact, { deletedAt });
  addIdentityReleases(batch, workspaceId, addresses);
  for (const { reference } of conversations) {
    // While `mergedIntoId` is set, devices keep a conversation's entries and the rules accept notes.
    addUpdate(batch, reference, {
      ...getConversationRemovalChanges(deletedAt),
      mergedIntoId: null,
    });
  }
  await batch.commit();
  return { contactIds: [contactId], conversationIds: conversations.map(({ data }) => data.id) };
}

export const deleteContact = defineCallable({
  contract: deleteContactContract,
  authorize: requireMember,
  handle: ({ workspace }, { contactId }) =>
    retryOnConflict(() => commitDeletion(workspace.id, contactId)),
});
