import type { ChangedDocuments } from '@/domain/callables/contacts';
import { AppError } from '@/domain/errors';

import { createContactStream, createConversationStream } from './streams';
import type { SyncContext } from './syncContext';
import { refreshDocuments } from './syncStream';
import { readContact } from '../cache/contacts';

/** Conversations go first, so that no inbox row shows the tombstone of a removed contact. */
export async function refreshChangedDocuments(
  context: SyncContext,
  workspaceId: string,
  { contactIds, conversationIds }: ChangedDocuments,
): Promise<void> {
  await refreshDocuments(context, createConversationStream(workspaceId), conversationIds);
  await refreshDocuments(context, createContactStream(workspaceId), contactIds);
}

/** Caches a contact that paging has not reached yet. Throws `not_found` if the server has none. */
export async function loadMissingContact(
  context: SyncContext,
  workspaceId: string,
  contactId: string,
): Promise<void> {
  async function isCached(): Promise<boolean> {
    return (await context.cache.read((database) => readContact(database, contactId))) !== null;
  }

  if (await isCached()) {
    return;
  }
  await refreshDocuments(context, createContactStream(workspaceId), [contactId]);
  if (!(await isCached()) && !context.signal.aborted) {
    throw new AppError('not_found', `Contact ${contactId} does not exist in ${workspaceId}`);
  }
}
