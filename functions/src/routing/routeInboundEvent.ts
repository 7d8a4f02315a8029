import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { buildContact, type Contact } from '@/domain/models/contact';
import { buildConversation } from '@/domain/models/conversation';
import { listIdentityAddresses } from '@/domain/rules/addresses';
import { getSummaryChanges, type SummaryEntry } from '@/domain/rules/conversationSummary';
import { applySenderToContact, findSenderIdentity } from '@/domain/rules/routing';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import { addIdentityClaims, findIdentityOwners, type IdentityOwner } from './identityIndex';
import type { EntryLocation, InboundEvent } from './inboundEvent';
import { getReceiptReference } from './receipts';
import { getUnreadChanges, updateConversation } from '../conversations/conversationDocuments';
import { getContacts, getConversations } from '../core/collections';
import {
  addGuard,
  addGuardedUpdate,
  addUpdate,
  ConflictError,
  findDocument,
  requireDocument,
  retryOnConflict,
  type StoredDocument,
} from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

async function readOwnerContact(
  workspaceId: string,
  owner: IdentityOwner,
): Promise<StoredDocument<Contact>> {
  const contact = await requireDocument(getContacts(workspaceId).doc(owner.contactId));
  if (
    contact.data.deletedAt !== null ||
    !listIdentityAddresses(contact.data.identities).includes(owner.address)
  ) {
    throw new ConflictError(`Contact ${owner.contactId} released an address after its lookup`);
  }
  return contact;
}

/** The guard makes a concurrent merge, deletion or new conversation repeat the routing. */
function addContactWrite(
  batch: WriteBatch,
  storedContact: StoredDocument<Contact> | null,
  contact: Contact,
): void {
  if (storedContact === null) {
    batch.create(getContacts(contact.workspaceId).doc(contact.id), contact);
  } else if (isDeepStrictEqual(storedContact.data, contact)) {
    addGuard(batch, storedContact);
  } else {
    addGuardedUpdate(batch, storedContact, contact);
  }
}

function addNewConversation(
  batch: WriteBatch,
  location: EntryLocation,
  summary: SummaryEntry,
): void {
  const { workspaceId, contactId, conversationId, entryId } = location;
  const conversation = buildConversation({
    id: conversationId,
    workspaceId,
    contactId,
    createdAt: location.storedAt,
    channels: [summary.preview.channel],
    ...(summary.waitEffect === 'request' && { unreadCount: 1, lastUnreadEntryId: entryId }),
  });
  batch.create(getConversations(workspaceId).doc(conversationId), {
    ...conversation,
    ...getSummaryChanges(conversation, summary),
  });
}

/** Writes only what commutes, so a burst from one sender needs no lock and no retry. */
function addConversationUpdate(
  batch: WriteBatch,
  location: EntryLocation,
  summary: SummaryEntry,
): void {
  addUpdate(batch, getConversations(location.workspaceId).doc(location.conversationId), {
    channels: FieldValue.arrayUnion(summary.preview.channel),
    ...(summary.waitEffect === 'request' && getUnreadChanges(location.entryId)),
  });
}

async function storeEvent(workspaceId: string, event: InboundEvent): Promise<EntryLocation> {
  const { sender } = event;
  const addresses = [sender.address, sender.providerUserId].filter((address) => address !== null);
  const receiptReference = getReceiptReference(workspaceId, sender.channel, event.providerId);
  const [receipt, owners] = await Promise.all([
    findDocument(receiptReference),
    findIdentityOwners(workspaceId, addresses),
  ]);
  if (receipt !== null) {
    return { workspaceId, ...receipt.data };
  }

  const [owner] = owners;
  const storedContact = owner === undefined ? null : await readOwnerContact(workspaceId, owner);
  const storedAt = Date.now();
  const contact = applySenderToContact(
    storedContact?.data ??
      buildContact({
        id: randomUUID(),
        workspaceId,
        name: addresses[0] ?? '',
        createdAt: storedAt,
      }),
    sender,
  );
  const receiptFields = {
    contactId: contact.id,
    conversationId: contact.conversationId,
    entryId: receiptReference.id,
    senderAddress: findSenderIdentity(contact.identities, sender)?.address ?? null,
    storedAt,
  };
  const location = { workspaceId, ...receiptFields };
  const { summary, addWrites } = event.buildEntry(location);
  const unownedAddresses = addresses.filter(
    (address) => !owners.some((known) => known.address === address),
  );

  const batch = firestore.batch();
  batch.create(receiptReference, {
    ...receiptFields,
    unreadPreview: summary.waitEffect === 'request' ? summary.preview : null,
  });
  addContactWrite(batch, storedContact, contact);
  addIdentityClaims(batch, contact, unownedAddresses);
  if (storedContact?.data.conversationId === contact.conversationId) {
    addConversationUpdate(batch, location, summary);
  } else {
    addNewConversation(batch, location, summary);
  }
  addWrites(batch);
  await batch.commit();
  return location;
}

/**
 * Matches the contact, picks the conversation and stores the entry, in one commit and at most once.
 * The summary step also runs on a redelivery, which completes an attempt that crashed after the commit.
 */
export async function routeInboundEvent(
  workspaceId: string,
  event: InboundEvent,
): Promise<EntryLocation> {
  const location = await retryOnConflict(() => storeEvent(workspaceId, event));
  const { summary } = event.buildEntry(location);
  await updateConversation(workspaceId, location.conversationId, (conversation) =>
    getSummaryChanges(conversation, summary),
  );
  return location;
}
