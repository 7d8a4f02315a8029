import { z } from 'zod';

import { callLogSchema } from '@/domain/models/callLog';
import { messageSchema } from '@/domain/models/message';
import { noteSchema } from '@/domain/models/note';
import { ENTRY_COLLECTION_NAMES } from '@/domain/paths';

import { createJsonColumn, selectRows, type Database } from './database';
import { readOutboxRows, type OutboxRow } from './outbox';
import { getEntryStreamKey, readSyncState } from './syncStates';

const entrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message'),
    createdAt: z.number(),
    data: createJsonColumn(messageSchema),
  }),
  z.object({
    type: z.literal('call'),
    createdAt: z.number(),
    data: createJsonColumn(callLogSchema),
  }),
  z.object({ type: z.literal('note'), createdAt: z.number(), data: createJsonColumn(noteSchema) }),
]);

export type TimelineEntry = z.infer<typeof entrySchema>;

/** The stream whose paging has got least far back. Entries older than `orderValue` may have gaps. */
interface PagingBoundary {
  streamKey: string;
  orderValue: number;
  id: string;
}

export interface Timeline {
  /** The newest entries, oldest first. */
  entries: TimelineEntry[];
  outboxRows: OutboxRow[];
  /** False until the first page of every stream is cached. */
  isLoaded: boolean;
  /** Null when the whole history is cached. */
  boundary: PagingBoundary | null;
}

async function readPagingState(
  database: Database,
  conversationIds: string[],
): Promise<Pick<Timeline, 'isLoaded' | 'boundary'>> {
  const streamKeys = conversationIds.flatMap((id) =>
    ENTRY_COLLECTION_NAMES.map((name) => getEntryStreamKey(id, name)),
  );
  let isLoaded = true;
  let boundary: PagingBoundary | null = null;
  for (const streamKey of streamKeys) {
    const state = await readSyncState(database, streamKey);
    const cursor = state?.backfillCursor ?? null;
    isLoaded &&= state !== null;
    if (cursor !== null && (boundary === null || cursor.orderValue > boundary.orderValue)) {
      boundary = { streamKey, ...cursor };
    }
  }
  return { isLoaded, boundary };
}

export async function readTimeline(
  database: Database,
  conversationIds: string[],
  entryLimit: number,
): Promise<Timeline> {
  const { isLoaded, boundary } = await readPagingState(database, conversationIds);
  const newestEntries = await selectRows(
    database,
    entrySchema,
    `SELECT type, created_at AS createdAt, data FROM entries
     WHERE conversation_id IN (${conversationIds.map(() => '?').join()}) AND created_at >= ?
     ORDER BY created_at DESC, stored_at DESC, id DESC LIMIT ?`,
    [...conversationIds, boundary?.orderValue ?? 0, entryLimit],
  );
  const outboxRows = await readOutboxRows(database, conversationIds);
  return { entries: newestEntries.reverse(), outboxRows, isLoaded, boundary };
}
