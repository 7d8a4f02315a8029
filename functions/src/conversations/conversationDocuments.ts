import { AppError } from '@/domain/errors';
import type { Conversation } from '@/domain/models/conversation';
import { combineWindows } from '@/domain/rules/conversationMerge';
import { FieldValue, type CollectionReference, type WriteBatch } from 'firebase-admin/firestore';

import { getContacts, getConversations } from '../core/collections';
import {
  addGuard,
  addGuardedUpdate,
  commitGuardedUpdate,
  findDocument,
  requireDocument,
  retryOnConflict,
  type DocumentChanges,
  type StoredDocument,
} from '../core/documents';

/** Reads a contact or conversation, following merges to the document that survived them. */
export async function findSurvivingDocument<T extends { mergedIntoId: string | null }>(
  collection: CollectionReference<T>,
  id: string,
): Promise<StoredDocument<T> | null> {
  const document = await findDocument(collection.doc(id));
  const mergedIntoId = document?.data.mergedIntoId ?? null;
  return mergedIntoId === null ? document : findSurvivingDocument(collection, mergedIntoId);
}

export async function requireConversation(
  workspaceId: string,
  conversationId: string,
): Promise<StoredDocument<Conversation>> {
  const conversation = await findSurvivingDocument(getConversations(workspaceId), conversationId);
  if (conversation === null) {
    throw new AppError(
      'not_found',
      `Conversation ${conversationId} does not exist in ${workspaceId}`,
    );
  }
  return conversation;
}

/** Like `updateDocument`, for the conversation that `conversationId` leads to, unless it is deleted. */
export function updateConversation(
  workspaceId: string,
  conversationId: string,
  getChanges: (conversation: Conversation) => Partial<Conversation>,
): Promise<Conversation> {
  return retryOnConflict(async () => {
    const conversation = await requireConversation(workspaceId, conversationId);
    const isDeleted = conversation.data.deletedAt !== null;
    return commitGuardedUpdate(conversation, isDeleted ? {} : getChanges(conversation.data));
  });
}

/** What an inbound message or a missed call does to its conversation. */
export function getUnreadChanges(entryId: string): DocumentChanges<Conversation> {
  return { status: 'open', unreadCount: FieldValue.increment(1), lastUnreadEntryId: entryId };
}

interface Reopening {
  conversation: StoredDocument<Conversation>;
  /** The caller adds these to its update of `conversation`. */
  changes: Partial<Conversation>;
}

/**
 * Keeps a contact at one non-closed conversation. Returns the conversation that may be open:
 * `conversation`, which `batch` then makes the contact's current one, or another that is not closed.
 */
export async function prepareReopening(
  batch: WriteBatch,
  conversation: StoredDocument<Conversation>,
): Promise<Reopening> {
  const { id, workspaceId, contactId, status } = conversation.data;
  if (status !== 'closed') {
    return { conversation, changes: {} };
  }
  const contact = await requireDocument(getContacts(workspaceId).doc(contactId));
  const currentId = contact.data.conversationId ?? id;
  if (currentId === id) {
    addGuard(batch, contact);
    return { conversation, changes: {} };
  }
  const currentConversation = await requireConversation(workspaceId, currentId);
  if (currentConversation.data.status !== 'closed') {
    return { conversation: currentConversation, changes: {} };
  }
  addGuard(batch, currentConversation);
  addGuardedUpdate(batch, contact, { conversationId: id });
  const lastInboundWhatsappAt = combineWindows([conversation.data, currentConversation.data]);
  return { conversation, changes: { lastInboundWhatsappAt } };
}
