import { z } from 'zod';

import { contactSchema } from '@/domain/models/contact';
import { conversationSchema } from '@/domain/models/conversation';

import { createJsonColumn } from './database';

export const inboxRowSchema = z.object({
  conversation: createJsonColumn(conversationSchema),
  contact: createJsonColumn(contactSchema.pick({ name: true, profileName: true })),
  draftText: z.string().nullable(),
  outboxText: z.string().nullable(),
  hasRefusedSend: z.coerce.boolean(),
});

export type InboxRow = z.infer<typeof inboxRowSchema>;

/** The SQL for a row's draft and outbox columns, given the column that holds the conversation id. */
export function selectUnsentColumns(idColumn: string): string {
  return `
    (SELECT coalesce(data ->> '$.template.name', nullif(substr(data ->> 'body', 1, 200), ''), data ->> 'subject', '')
     FROM drafts WHERE conversation_id = ${idColumn} ORDER BY mode = 'reply' DESC) AS draftText,
    (SELECT substr(data ->> 'body', 1, 200) FROM outbox
     WHERE conversation_id = ${idColumn} AND data ->> 'type' = 'message'
     ORDER BY sequence DESC) AS outboxText,
    EXISTS (SELECT 1 FROM outbox WHERE conversation_id = ${idColumn} AND refusal NOT NULL) AS hasRefusedSend`;
}
