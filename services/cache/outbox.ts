import { z } from 'zod';

import { sendMessageContract } from '@/domain/callables/messages';
import { attachmentSchema } from '@/domain/models/attachment';
import { epochMsSchema, idSchema } from '@/domain/models/common';
import { sendErrorSchema, type SendError } from '@/domain/models/message';

import { createJsonColumn, JSON_LIST, selectCount, selectRows, type Database } from './database';

const outboxFields = {
  id: idSchema,
  conversationId: idSchema,
  body: z.string(),
  createdAt: epochMsSchema,
};

export const outboxMessageSchema = sendMessageContract.requestSchema
  .pick({ contactId: true, recipient: true, subject: true, template: true })
  .extend({
    ...outboxFields,
    type: z.literal('message'),
    attachments: z.array(attachmentSchema).default([]),
  });

const outboxNoteSchema = z.object({ ...outboxFields, type: z.literal('note') });

const outboxItemSchema = z.discriminatedUnion('type', [outboxMessageSchema, outboxNoteSchema]);

const outboxRowSchema = z.object({
  item: createJsonColumn(outboxItemSchema),
  attemptCount: z.number(),
  /** Why the server will never take the item. It then stays, with its text, until the agent edits it. */
  refusal: sendErrorSchema.nullable(),
});

const outboxStatusSchema = z.object({ waitingCount: z.number(), isDelayed: z.coerce.boolean() });

export type OutboxMessage = z.infer<typeof outboxMessageSchema>;
export type OutboxNote = z.infer<typeof outboxNoteSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxRow = z.infer<typeof outboxRowSchema>;
export type OutboxStatus = z.infer<typeof outboxStatusSchema>;

const ROW_COLUMNS = 'data AS item, attempt_count AS attemptCount, refusal';

/** The SQL condition for a message with files, until `markMessageUploaded` has run for it. */
export const NEEDS_UPLOAD = `(data -> '$.attachments[0]' NOT NULL AND data -> '$.isUploaded' IS NULL)`;

/** The SQL condition for the oldest waiting item of a conversation, once it can be sent. */
const IS_NEXT_TO_SEND = `NOT ${NEEDS_UPLOAD} AND sequence IN
  (SELECT min(sequence) FROM outbox WHERE refusal IS NULL GROUP BY conversation_id)`;

/** Adding the same id again, as a double tap on Send does, changes nothing. */
export async function addOutboxItem(database: Database, item: OutboxItem): Promise<void> {
  await database.runAsync(
    'INSERT INTO outbox (id, conversation_id, data) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [item.id, item.conversationId, JSON.stringify(outboxItemSchema.parse(item))],
  );
}

export function readOutboxRows(
  database: Database,
  conversationIds: string[],
): Promise<OutboxRow[]> {
  const sql = `SELECT ${ROW_COLUMNS} FROM outbox WHERE conversation_id IN ${JSON_LIST} ORDER BY sequence`;
  return selectRows(database, outboxRowSchema, sql, [JSON.stringify(conversationIds)]);
}

export async function readWaitingConversationIds(database: Database): Promise<string[]> {
  const sql = `SELECT conversation_id AS id FROM outbox WHERE ${IS_NEXT_TO_SEND}`;
  const rows = await selectRows(database, z.object({ id: z.string() }), sql);
  return rows.map(({ id }) => id);
}

/** Counts an attempt for the conversation's oldest waiting item, which can then no longer be cancelled. */
export async function claimNextOutboxRow(
  database: Database,
  conversationId: string,
): Promise<OutboxRow | null> {
  const [row] = await selectRows(
    database,
    outboxRowSchema,
    `SELECT ${ROW_COLUMNS} FROM outbox WHERE conversation_id = ? AND ${IS_NEXT_TO_SEND}`,
    [conversationId],
  );
  if (row === undefined) {
    return null;
  }
  await database.runAsync('UPDATE outbox SET attempt_count = attempt_count + 1 WHERE id = ?', [
    row.item.id,
  ]);
  return row;
}

export async function removeOutboxItem(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM outbox WHERE id = ?', [id]);
}

export async function markOutboxItemRefused(
  database: Database,
  id: string,
  refusal: SendError,
): Promise<void> {
  await database.runAsync('UPDATE outbox SET refusal = ? WHERE id = ?', [refusal, id]);
}

/** Removes an item that certainly has not reached the customer, and returns whether it did. */
export async function cancelOutboxItem(database: Database, id: string): Promise<boolean> {
  const sql = 'DELETE FROM outbox WHERE id = ? AND (attempt_count = 0 OR refusal NOT NULL)';
  const { changes } = await database.runAsync(sql, [id]);
  return changes > 0;
}

export async function readOutboxStatus(database: Database): Promise<OutboxStatus> {
  const sql =
    'SELECT count(*) AS waitingCount, max(attempt_count) > 1 AS isDelayed FROM outbox WHERE refusal IS NULL';
  const [status] = await database.getAllAsync(sql, []);
  return outboxStatusSchema.parse(status);
}

/** Includes refused items. */
export function countOutboxItems(database: Database): Promise<number> {
  return selectCount(database, 'SELECT count(*) AS count FROM outbox');
}
