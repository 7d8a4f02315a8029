import { z } from 'zod';

import { selectData, selectRows, type Database } from './database';
import { NEEDS_UPLOAD, outboxMessageSchema, type OutboxMessage } from './outbox';

export function readMessagesToUpload(database: Database): Promise<OutboxMessage[]> {
  const sql = `SELECT data FROM outbox WHERE refusal IS NULL AND ${NEEDS_UPLOAD} ORDER BY sequence`;
  return selectData(database, outboxMessageSchema, sql);
}

export async function markMessageUploaded(database: Database, id: string): Promise<void> {
  await database.runAsync(
    `UPDATE outbox SET data = json_set(data, '$.isUploaded', 1) WHERE id = ?`,
    [id],
  );
}

/** The ids of the attachments in drafts and in the outbox. */
export async function readUnsentAttachmentIds(database: Database): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ id: z.string() }),
    `SELECT attachment.value ->> 'id' AS id
     FROM (SELECT data FROM drafts UNION ALL SELECT data FROM outbox) AS unsent,
       json_each(unsent.data, '$.attachments') AS attachment`,
  );
  return rows.map(({ id }) => id);
}
