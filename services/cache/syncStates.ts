import { z } from 'zod';

import type { EntryCollectionName } from '@/domain/paths';

import { selectData, type Database } from './database';

export const CONVERSATION_STREAM_KEY = 'conversations';
export const CONTACT_STREAM_KEY = 'contacts';

export function getEntryStreamKey(
  conversationId: string,
  collectionName: EntryCollectionName,
): string {
  return `${conversationId}/${collectionName}`;
}

const syncStateSchema = z.object({
  /** Every change with an `updatedAt` up to this server time is cached. */
  changeCursor: z.number(),
  /** The oldest document that paging has reached; null once it has reached the end. */
  backfillCursor: z.object({ orderValue: z.number(), id: z.string() }).nullable(),
  /** Device time at which the server last confirmed the stream as current. */
  lastSyncedAt: z.number(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

/** Null until the stream's first page is cached. */
export async function readSyncState(
  database: Database,
  streamKey: string,
): Promise<SyncState | null> {
  const sql = 'SELECT data FROM sync_states WHERE stream_key = ?';
  const [state] = await selectData(database, syncStateSchema, sql, [streamKey]);
  return state ?? null;
}

export async function writeSyncState(
  database: Database,
  streamKey: string,
  state: SyncState,
): Promise<void> {
  const sql = 'REPLACE INTO sync_states (stream_key, data) VALUES (?, ?)';
  await database.runAsync(sql, [streamKey, JSON.stringify(state)]);
}
