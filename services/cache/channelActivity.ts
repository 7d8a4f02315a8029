import { z } from 'zod';

import type { ChannelType } from '@/domain/models/common';

import { selectRows, type Database } from './database';

const activityRowSchema = z.object({ time: z.number().nullable() });

/** The time of the newest message or call on a channel, as far as the conversation rows show it. */
export async function readLastChannelActivity(
  database: Database,
  channelType: ChannelType,
): Promise<number | null> {
  const [row] = await selectRows(
    database,
    activityRowSchema,
    `SELECT max(CASE ?1
         WHEN data ->> '$.lastEntry.channel' THEN last_message_at
         WHEN data ->> '$.lastInboundSender.channel' THEN data ->> '$.lastInboundSender.createdAt'
       END) AS time
     FROM conversations WHERE id IN (
       SELECT id FROM conversations WHERE is_deleted = 0 AND instr(channels, ?1) > 0
       ORDER BY last_message_at DESC LIMIT 100
     )`,
    [channelType],
  );
  return row?.time ?? null;
}
