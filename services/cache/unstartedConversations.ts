import { z } from 'zod';

import { contactSchema } from '@/domain/models/contact';
import { buildConversation } from '@/domain/models/conversation';

import { createJsonColumn, selectRows, type Database } from './database';
import { inboxRowSchema, selectUnsentColumns, type InboxRow } from './inboxRow';
import { UNSENT_CONVERSATIONS } from './unsentContent';

const unstartedRowSchema = inboxRowSchema
  .omit({ conversation: true })
  .extend({ id: z.string(), contact: createJsonColumn(contactSchema) });

/** Rows for the conversations that so far exist only as a draft or an unsent first message. */
export async function readUnstartedRows(database: Database): Promise<InboxRow[]> {
  // Such a conversation's id is its contact's id, an underscore and a number.
  const rows = await selectRows(
    database,
    unstartedRowSchema,
    `SELECT unsent.conversation_id AS id, contacts.data AS contact, ${selectUnsentColumns('unsent.conversation_id')}
     FROM ${UNSENT_CONVERSATIONS} AS unsent
     CROSS JOIN contacts ON contacts.id = rtrim(rtrim(unsent.conversation_id, '0123456789'), '_')
     WHERE NOT contacts.is_deleted
       AND NOT EXISTS (SELECT 1 FROM conversations WHERE id = unsent.conversation_id)`,
  );
  return rows.map(({ id, ...row }) => ({
    ...row,
    conversation: buildConversation({
      id,
      workspaceId: row.contact.workspaceId,
      contactId: row.contact.id,
      createdAt: Date.now(),
    }),
  }));
}
