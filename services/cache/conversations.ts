import { z } from 'zod';

import { conversationSchema, type Conversation } from '@/domain/models/conversation';

import {
  createJsonColumn,
  JSON_LIST,
  selectData,
  selectRows,
  upsertRows,
  type Database,
  type SyncedRow,
} from './database';
import type { SyncedDocument } from '../api/documentApi';

/** A change that the agent made and the server has not answered yet. It overlays the server's data. */
export interface PendingChange {
  id: string;
  conversationId: string;
  /** With `lastUnreadEntryId`, the changes apply only until a newer entry arrives. */
  changes: Partial<Conversation>;
}

const pendingChangeSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  changes: createJsonColumn(conversationSchema.partial()),
});

const serverDocumentSchema = z.object({
  id: z.string(),
  updatedAt: z.number(),
  data: createJsonColumn(conversationSchema),
});

function readPendingChanges(database: Database): Promise<PendingChange[]> {
  const sql =
    'SELECT id, conversation_id AS conversationId, data AS changes FROM pending_changes ORDER BY rowid';
  return selectRows(database, pendingChangeSchema, sql);
}

function toConversationRow(
  document: SyncedDocument<Conversation>,
  pendingChanges: PendingChange[],
): SyncedRow {
  const conversation = pendingChanges
    .filter((change) => change.conversationId === document.id)
    .filter(({ changes }) =>
      [undefined, document.data.lastUnreadEntryId].includes(changes.lastUnreadEntryId),
    )
    .reduce((current, { changes }) => ({ ...current, ...changes }), document.data);
  return {
    id: conversation.id,
    contact_id: conversation.contactId,
    is_deleted: Number(conversation.deletedAt !== null),
    status: conversation.status,
    assignee_id: conversation.assigneeId,
    channels: conversation.channels.join(),
    unread_count: conversation.unreadCount,
    last_message_at: conversation.lastMessageAt,
    first_unanswered_at: conversation.firstUnansweredAt,
    updated_at: document.updatedAt,
    data: JSON.stringify(conversation),
    server_data: conversation === document.data ? null : JSON.stringify(document.data),
  };
}

/** Deleting a contact removes its history from the device and cancels its queued sends. */
async function removeDeletedContent(
  database: Database,
  conversations: Conversation[],
): Promise<void> {
  const deletedIds = conversations
    .filter(({ deletedAt, mergedIntoId }) => deletedAt !== null && mergedIntoId === null)
    .map(({ id }) => id);
  if (deletedIds.length === 0) {
    return;
  }
  for (const table of ['entries', 'drafts', 'outbox']) {
    await database.runAsync(`DELETE FROM ${table} WHERE conversation_id IN ${JSON_LIST}`, [
      JSON.stringify(deletedIds),
    ]);
  }
}

export async function storeConversations(
  database: Database,
  documents: SyncedDocument<Conversation>[],
): Promise<void> {
  const pendingChanges = await readPendingChanges(database);
  const rows = documents.map((document) => toConversationRow(document, pendingChanges));
  const conversations = documents.map((document) => document.data);
  await upsertRows(database, 'conversations', rows);
  await removeDeletedContent(database, conversations);
}

async function reapplyPendingChanges(database: Database, conversationId: string): Promise<void> {
  const sql =
    'SELECT id, updated_at AS updatedAt, coalesce(server_data, data) AS data FROM conversations WHERE id = ?';
  await storeConversations(
    database,
    await selectRows(database, serverDocumentSchema, sql, [conversationId]),
  );
}

export async function addPendingChange(database: Database, change: PendingChange): Promise<void> {
  await database.runAsync(
    'INSERT INTO pending_changes (id, conversation_id, data) VALUES (?, ?, ?)',
    [change.id, change.conversationId, JSON.stringify(change.changes)],
  );
  await reapplyPendingChanges(database, change.conversationId);
}

export async function removePendingChange(
  database: Database,
  change: PendingChange,
): Promise<void> {
  await database.runAsync('DELETE FROM pending_changes WHERE id = ?', [change.id]);
  await reapplyPendingChanges(database, change.conversationId);
}

/** Rolls back the changes whose requests ended with the previous app process. */
export async function discardPendingChanges(database: Database): Promise<void> {
  for (const change of await readPendingChanges(database)) {
    await removePendingChange(database, change);
  }
}

/** Follows merges to the conversation that survived them. */
export async function readConversation(
  database: Database,
  conversationId: string,
): Promise<Conversation | null> {
  const sql = 'SELECT data FROM conversations WHERE id = ?';
  const [conversation] = await selectData(database, conversationSchema, sql, [conversationId]);
  if (conversation === undefined) {
    return null;
  }
  return conversation.mergedIntoId === null
    ? conversation
    : readConversation(database, conversation.mergedIntoId);
}
