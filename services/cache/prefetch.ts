import { z } from 'zod';

import { conversationSchema } from '@/domain/models/conversation';

import { createJsonColumn, selectRows, type Database } from './database';

const prefetchCandidateSchema = z.object({
  conversation: createJsonColumn(conversationSchema),
  updatedAt: z.number(),
  hasContact: z.coerce.boolean(),
});

export type PrefetchCandidate = z.infer<typeof prefetchCandidateSchema>;

/** Those of the newest `count` open conversations that changed since their timeline was prefetched. */
export function readPrefetchCandidates(
  database: Database,
  count: number,
): Promise<PrefetchCandidate[]> {
  return selectRows(
    database,
    prefetchCandidateSchema,
    `SELECT data AS conversation, updated_at AS updatedAt,
            EXISTS (SELECT 1 FROM contacts WHERE contacts.id = contact_id) AS hasContact
     FROM (SELECT * FROM conversations WHERE is_deleted = 0 AND status = 'open'
           ORDER BY last_message_at DESC LIMIT ?)
     WHERE prefetched_updated_at IS NOT updated_at`,
    [count],
  );
}

export async function markPrefetched(
  database: Database,
  candidate: PrefetchCandidate,
): Promise<void> {
  await database.runAsync('UPDATE conversations SET prefetched_updated_at = ? WHERE id = ?', [
    candidate.updatedAt,
    candidate.conversation.id,
  ]);
}
