import { z } from 'zod';

import { conversationSchema } from '@/domain/models/conversation';

import { createJsonColumn, selectRows, type Database } from './database';

/** The fields that change with a timeline. Marking read or assigning changes none, and so costs no reads. */
const TIMELINE_VERSION = `json_extract(data,
  '$.lastEntry', '$.lastUnreadEntryId', '$.failedMessageIds', '$.mergedConversationIds', '$.contactId')`;

const prefetchCandidateSchema = z.object({
  conversation: createJsonColumn(conversationSchema),
  timelineVersion: z.string(),
});

export type PrefetchCandidate = z.infer<typeof prefetchCandidateSchema>;

/** Those of the newest `count` open conversations whose timeline changed since it was prefetched. */
export function readPrefetchCandidates(
  database: Database,
  count: number,
): Promise<PrefetchCandidate[]> {
  return selectRows(
    database,
    prefetchCandidateSchema,
    `SELECT data AS conversation, ${TIMELINE_VERSION} AS timelineVersion
     FROM (SELECT * FROM conversations WHERE is_deleted = 0 AND status = 'open'
           ORDER BY last_message_at DESC LIMIT ?)
     WHERE prefetched_version IS NOT timelineVersion`,
    [count],
  );
}

export async function markPrefetched(
  database: Database,
  candidate: PrefetchCandidate,
): Promise<void> {
  await database.runAsync('UPDATE conversations SET prefetched_version = ? WHERE id = ?', [
    candidate.timelineVersion,
    candidate.conversation.id,
  ]);
}
