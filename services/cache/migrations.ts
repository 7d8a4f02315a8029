import { runTransaction, selectCount, type Database } from './database';

/**
 * Entry n upgrades the database from schema version n to n + 1. Released entries never change, and
 * no entry may drop rows of `outbox` or `drafts`: they exist nowhere else.
 */
export const MIGRATIONS = [
  `CREATE TABLE documents (name TEXT PRIMARY KEY, data TEXT NOT NULL);

   CREATE TABLE sync_states (stream_key TEXT PRIMARY KEY, data TEXT NOT NULL);

   CREATE TABLE contacts (
     id TEXT PRIMARY KEY,
     sort_name TEXT NOT NULL,
     search_text TEXT NOT NULL,
     is_deleted INTEGER NOT NULL,
     updated_at REAL NOT NULL,
     data TEXT NOT NULL
   );
   CREATE INDEX contacts_by_name ON contacts (is_deleted, sort_name, id, search_text);

   CREATE TABLE conversations (
     id TEXT PRIMARY KEY,
     contact_id TEXT NOT NULL,
     is_deleted INTEGER NOT NULL,
     status TEXT NOT NULL,
     assignee_id TEXT,
     channels TEXT NOT NULL,
     unread_count INTEGER NOT NULL,
     last_message_at INTEGER NOT NULL,
     first_unanswered_at INTEGER,
     updated_at REAL NOT NULL,
     prefetched_version TEXT,
     data TEXT NOT NULL,
     server_data TEXT
   );
   CREATE INDEX conversations_by_time ON conversations (is_deleted, status, last_message_at DESC, id, assignee_id, channels);
   CREATE INDEX conversations_by_assignee ON conversations (is_deleted, status, assignee_id, channels);
   CREATE INDEX conversations_by_unread ON conversations (is_deleted, status, unread_count, assignee_id);
   CREATE INDEX conversations_by_contact ON conversations (contact_id, is_deleted, last_message_at, id);

   CREATE TABLE pending_changes (id TEXT PRIMARY KEY, conversation_id TEXT NOT NULL, data TEXT NOT NULL);

   CREATE TABLE entries (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     conversation_id TEXT NOT NULL,
     created_at INTEGER NOT NULL,
     stored_at INTEGER NOT NULL,
     updated_at REAL NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (id, type)
   );
   CREATE INDEX entries_by_conversation ON entries (conversation_id, created_at, stored_at, id);
   CREATE INDEX entries_by_type ON entries (type, created_at);

   CREATE TABLE outbox (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     conversation_id TEXT NOT NULL,
     attempt_count INTEGER NOT NULL DEFAULT 0,
     refusal TEXT,
     data TEXT NOT NULL
   );

   CREATE TABLE drafts (
     conversation_id TEXT NOT NULL,
     mode TEXT NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (conversation_id, mode)
   );`,
];

/** Each migration commits together with its version number, so an interrupted upgrade resumes. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const version = await selectCount(
    database,
    'SELECT user_version AS count FROM pragma_user_version',
  );
  if (version > migrations.length) {
    throw new Error(
      `Cache schema version ${version} is newer than this app's (${migrations.length})`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index >= version) {
      await runTransaction(database, () =>
        database.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
