import { z } from 'zod';

import { selectCount, selectRows, type Database } from './database';

/** Excludes merged conversations, which keep their entries. */
export function countDeletedConversations(database: Database): Promise<number> {
  return selectCount(
    database,
    `SELECT count(*) AS count FROM conversations
     WHERE is_deleted = 1 AND data ->> 'mergedIntoId' IS NULL`,
  );
}

/** Scans all cached messages. */
export async function readCachedAttachmentIds(database: Database): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ id: z.string() }),
    `SELECT attachment.value ->> 'id' AS id
     FROM entries, json_each(entries.data, '$.attachments') AS attachment`,
  );
  return rows.map(({ id }) => id);
}
