import {
  mergeContactsContract,
  type ChangedDocuments,
  type MergeContactsRequest,
} from '@/domain/callables/contacts';
import { buildContactTombstone, type Contact } from '@/domain/models/contact';
import { combineContacts } from '@/domain/rules/contactMerge';
import { combineConversations } from '@/domain/rules/conversationMerge';
import type { WriteBatch } from 'firebase-admin/firestore';

import {
  assertContactLimits,
  getConversationRemovalChanges,
  listContactConversations,
  requireContact,
} from './contactDocuments';
import { requireMember } from '../core/authorization';
import { getConversations } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { addGuardedUpdate, requireDocument, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { addIdentityTransfers, listOwnedAddresses } from '../routing/identityIndex';

/**
 * Gives `survivor` all conversations of `removed` and joins the two current ones. Only a current
 * conversation can be non-closed, so at most one remains so. Returns the ids of the written documents.
 */
async function addConversationChanges(
  batch: WriteBatch,
  survivor: Contact,
  removed: Contact,
): Promise<string[]> {
  const { id: contactId, workspaceId, conversationId } = survivor;
  const [movedConversations, target] = await Promise.all([
    listContactConversations(removed),
    conversationId === null
      ? null
      : requireDocument(getConversations(workspaceId).doc(conversationId)),
  ]);
  const changedIds = movedConversations.map(({ data }) => data.id);

  for (const conversation of movedConversations) {
    if (target !== null && conversation.data.id === removed.conversationId) {
      addGuardedUpdate(batch, target, combineConversations(target.data, conversation.data));
      addGuardedUpdate(batch, conversation, {
        ...getConversationRemovalChanges(Date.now()),
        contactId,
        mergedIntoId: target.data.id,
      });
      changedIds.push(target.data.id);
    } else {
      addGuardedUpdate(batch, conversation, { contactId });
    }
  }
  return changedIds;
}

async function commitMerge(
  workspaceId: string,
  request: MergeContactsRequest,
): Promise<ChangedDocuments> {
  const [survivor, removed] = await Promise.all([
    requireContact(workspaceId, request.survivingContactId),
    requireContact(workspaceId, request.removedContactId),
  ]);
  if (survivor.data.id === removed.data.id) {
    return { contactIds: [], conversationIds: [] };
  }
  const combinedContact = combineContacts(survivor.data, removed.data);
  assertContactLimits(combinedContact);

  const batch = firestore.batch();
  addGuardedUpdate(batch, survivor, combinedContact);
  addGuardedUpdate(batch, removed, {
    ...buildContactTombstone(removed.data),
    mergedIntoId: survivor.data.id,
    deletedAt: Date.now(),
  });
  addIdentityTransfers(batch, combinedContact, await listOwnedAddresses(removed.data));
  // Conversations change most often, so they are read last.
  const conversationIds = await addConversationChanges(batch, survivor.data, removed.data);
  await batch.commit();
  return { contactIds: [survivor.data.id, removed.data.id], conversationIds };
}

export const mergeContacts = defineCallable({
  contract: mergeContactsContract,
  authorize: requireMember,
  handle: ({ workspace }, request) => retryOnConflict(() => commitMerge(workspace.id, request)),
});
