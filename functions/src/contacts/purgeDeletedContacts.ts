import { CONTACT_PURGE_DELAY_DAYS, contactSchema, type Contact } from '@/domain/models/contact';
import type { Conversation } from '@/domain/models/conversation';
import { subDays } from 'date-fns/subDays';
import type { Query } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { listContactConversations } from './contactDocuments';
import type { AttachmentStore } from '../attachments/attachmentStore';
import { attachmentStore } from '../attachments/firestoreAttachmentStore';
import { getContacts, getMessages } from '../core/collections';
import { createConverter, type StoredDocument } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { processPages } from '../core/processEach';
import { getReceipts } from '../routing/receipts';

const CONTACT_PAGING = { pageSize: 500, concurrency: 5 };
export const PURGE_PAGE_SIZE = 100;

type FileRemover = Pick<AttachmentStore, 'deleteFile'>;

async function deleteQueryResults<T>(
  query: Query<T>,
  deleteDependents?: (data: T) => Promise<unknown>,
): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await query.limit(PURGE_PAGE_SIZE).get();
    const batch = firestore.batch();
    for (const document of page.docs) {
      await deleteDependents?.(document.data());
      batch.delete(document.ref);
    }
    await batch.commit();
    hasNextPage = page.size === PURGE_PAGE_SIZE;
  }
}

async function purgeConversation(
  { reference, data: { id, workspaceId } }: StoredDocument<Conversation>,
  store: FileRemover,
): Promise<void> {
  await deleteQueryResults(getReceipts(workspaceId).where('conversationId', '==', id));
  await deleteQueryResults(getMessages(workspaceId, id), ({ attachments }) =>
    Promise.all(attachments.map((attachment) => store.deleteFile(workspaceId, attachment.id))),
  );
  // `recursiveDelete(reference)` would delete the conversation even if deleting an entry failed.
  for (const collection of await reference.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await reference.delete();
}

function purgeMergedContacts({ id, workspaceId }: Contact): Promise<void> {
  const mergedContacts = getContacts(workspaceId).where('mergedIntoId', '==', id);
  return deleteQueryResults(mergedContacts, purgeMergedContacts);
}

/** Each document is deleted after everything that is found through it, so the next run can resume. */
async function purgeContact(contact: Contact, store: FileRemover): Promise<void> {
  for (const conversation of await listContactConversations(contact)) {
    await purgeConversation(conversation, store);
  }
  await purgeMergedContacts(contact);
  await getContacts(contact.workspaceId).doc(contact.id).delete();
}

/** A merged-away contact also has `deletedAt`, but is purged only together with its survivor. */
export async function purgeExpiredContacts(
  now: number,
  store: FileRemover = attachmentStore,
): Promise<void> {
  const expiredContacts = firestore
    .collectionGroup('contacts')
    .withConverter(createConverter(contactSchema))
    .where('mergedIntoId', '==', null)
    .where('deletedAt', '<=', subDays(now, CONTACT_PURGE_DELAY_DAYS).getTime());
  await processPages(expiredContacts, CONTACT_PAGING, (contact) => purgeContact(contact, store));
}

export const purgeDeletedContacts = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  () => purgeExpiredContacts(Date.now()),
);
