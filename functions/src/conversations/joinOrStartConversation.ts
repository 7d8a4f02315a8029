import type { Contact } from '@/domain/models/contact';
import { buildConversation, type Conversation } from '@/domain/models/conversation';
import { startNextConversation } from '@/domain/rules/routing';
import type { WriteBatch } from 'firebase-admin/firestore';

import { requireConversation } from './conversationDocuments';
import { getConversations } from '../core/collections';
import { addGuard, addGuardedUpdate, type StoredDocument } from '../core/documents';

/** Returns the contact's non-closed conversation, or adds a new one to `batch`. */
export async function joinOrStartConversation(
  batch: WriteBatch,
  contact: StoredDocument<Contact>,
): Promise<Conversation> {
  const { id: contactId, workspaceId, conversationId: latestId } = contact.data;
  const latest = latestId === null ? null : await requireConversation(workspaceId, latestId);
  if (latest !== null && latest.data.status !== 'closed') {
    addGuard(batch, contact);
    return latest.data;
  }

  const { conversationId, conversationCount } = startNextConversation(contact.data);
  const conversation = buildConversation({
    id: conversationId,
    workspaceId,
    contactId,
    createdAt: Date.now(),
    lastInboundWhatsappAt: latest?.data.lastInboundWhatsappAt ?? {},
  });
  if (latest !== null) {
    // An inbound message may reopen it at this moment.
    addGuard(batch, latest);
  }
  addGuardedUpdate(batch, contact, { conversationId, conversationCount });
  batch.create(getConversations(workspaceId).doc(conversationId), conversation);
  return conversation;
}
