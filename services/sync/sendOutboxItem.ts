import { sendMessageContract } from '@/domain/callables/messages';
import type { Agent } from '@/domain/models/agent';
import type { Note } from '@/domain/models/note';
import { getEntriesPath } from '@/domain/paths';

import type { SyncContext } from './syncContext';
import type { FunctionsApi } from '../api/functionsApi';
import type { Database } from '../cache/database';
import { storeMessages, storeNotes } from '../cache/entries';
import type { OutboxItem, OutboxMessage, OutboxNote } from '../cache/outbox';

export interface OutboxContext extends SyncContext {
  functions: FunctionsApi;
  author: Pick<Agent, 'id' | 'workspaceId' | 'displayName'>;
}

export interface OutboxSendResult {
  /** False while an earlier request for the same message is still with the provider. */
  isFinished: boolean;
  /** Caches the entry with `updatedAt` 0, so that it never replaces what a listener delivers. */
  storeEntry: (database: Database) => Promise<void>;
}

async function sendOutboxMessage(
  context: OutboxContext,
  item: OutboxMessage,
): Promise<OutboxSendResult> {
  const { id, contactId, conversationId, recipient, body, subject, template } = item;
  const { message } = await context.functions.call(sendMessageContract, {
    messageId: id,
    contactId,
    conversationId,
    recipient,
    body,
    subject,
    template,
    attachmentIds: item.attachments.map((attachment) => attachment.id),
  });
  return {
    isFinished: message.status !== 'queued',
    storeEntry: (database) => storeMessages(database, [{ id, data: message, updatedAt: 0 }]),
  };
}

async function sendOutboxNote(
  { documents, author }: OutboxContext,
  item: OutboxNote,
): Promise<OutboxSendResult> {
  const { id, conversationId, body, createdAt } = item;
  const note: Note = {
    id,
    conversationId,
    body,
    createdAt,
    agentId: author.id,
    authorName: author.displayName,
  };
  await documents.setDocument(
    `${getEntriesPath(author.workspaceId, conversationId, 'notes')}/${id}`,
    note,
  );
  return {
    isFinished: true,
    storeEntry: (database) => storeNotes(database, [{ id, data: note, updatedAt: 0 }]),
  };
}

/** Sends `item` under its own id, so that repeating it is harmless. */
export function sendOutboxItem(
  context: OutboxContext,
  item: OutboxItem,
): Promise<OutboxSendResult> {
  return item.type === 'message' ? sendOutboxMessage(context, item) : sendOutboxNote(context, item);
}
