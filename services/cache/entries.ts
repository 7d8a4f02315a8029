import type { CallLog } from '@/domain/models/callLog';
import type { Message } from '@/domain/models/message';
import type { Note } from '@/domain/models/note';

import { JSON_LIST, upsertRows, type Database, type SyncedRow } from './database';
import type { SyncedDocument } from '../api/documentApi';

function toEntryRow(
  type: 'message' | 'call' | 'note',
  document: SyncedDocument<Message | CallLog | Note>,
  createdAt: number,
  storedAt = createdAt,
): SyncedRow {
  return {
    type,
    id: document.id,
    conversation_id: document.data.conversationId,
    created_at: createdAt,
    stored_at: storedAt,
    updated_at: document.updatedAt,
    data: JSON.stringify(document.data),
  };
}

/** The server keeps a deleted conversation's entries until the purge, so a page can contain them. */
async function storeEntryRows(database: Database, rows: SyncedRow[]): Promise<void> {
  await upsertRows(database, 'entries', rows);
  await database.runAsync(
    `DELETE FROM entries WHERE conversation_id IN
       (SELECT id FROM conversations
        WHERE id IN ${JSON_LIST} AND is_deleted AND data ->> 'mergedIntoId' IS NULL)`,
    [JSON.stringify(rows.map((row) => row.conversation_id))],
  );
}

export function storeMessages(
  database: Database,
  documents: SyncedDocument<Message>[],
): Promise<void> {
  const rows = documents.map((document) =>
    toEntryRow('message', document, document.data.createdAt, document.data.storedAt),
  );
  return storeEntryRows(database, rows);
}

export function storeCallLogs(
  database: Database,
  documents: SyncedDocument<CallLog>[],
): Promise<void> {
  const rows = documents.map((document) => toEntryRow('call', document, document.data.startedAt));
  return storeEntryRows(database, rows);
}

export function storeNotes(database: Database, documents: SyncedDocument<Note>[]): Promise<void> {
  const rows = documents.map((document) => toEntryRow('note', document, document.data.createdAt));
  return storeEntryRows(database, rows);
}
