import { z } from 'zod';

import { callLogSchema, type CallLog } from '@/domain/models/callLog';
import { contactSchema, type Contact } from '@/domain/models/contact';
import { messageSchema, type Message } from '@/domain/models/message';

import { readContact } from './contacts';
import { createJsonColumn, selectData, selectRows, type Database } from './database';
import { readSyncState } from './syncStates';

export const CALL_STREAM_KEY = 'calls';

export type CallFilter = 'all' | 'missed';

export interface RecentCall {
  callLog: CallLog;
  contact: Contact;
  /** Whether an agent has spoken with the contact since, so that nobody needs to call back. */
  hasLaterAnsweredCall: boolean;
}

export interface RecentCallPage {
  calls: RecentCall[];
  /** Where calls older than `calls` are, if there are any. */
  olderCallSource: 'cache' | 'server' | null;
}

const FILTER_CONDITIONS: Record<CallFilter, string> = {
  all: 'true',
  missed: "entries.data ->> 'outcome' = 'missed' AND entries.data ->> 'direction' = 'inbound'",
};

const recentCallSchema = z.object({
  callLog: createJsonColumn(callLogSchema),
  contact: createJsonColumn(contactSchema),
  hasLaterAnsweredCall: z.number().transform(Boolean),
});

const HAS_LATER_ANSWERED_CALL = `EXISTS (
  SELECT 1 FROM conversations AS contact_conversations
  JOIN entries AS later_calls INDEXED BY entries_by_conversation
    ON later_calls.conversation_id = contact_conversations.id
  WHERE contact_conversations.contact_id IN (contacts.id, contacts.data ->> 'mergedIntoId')
    AND later_calls.created_at > entries.created_at
    AND later_calls.type = 'call' AND later_calls.data ->> 'outcome' = 'answered')`;

/** Null until the first page is cached. Calls that only a timeline has cached are left out, so the list has no gaps. */
export async function readRecentCalls(
  database: Database,
  filter: CallFilter,
  limit: number,
): Promise<RecentCallPage | null> {
  const syncState = await readSyncState(database, CALL_STREAM_KEY);
  if (syncState === null) {
    return null;
  }
  const rows = await selectRows(
    database,
    recentCallSchema,
    `SELECT entries.data AS callLog, contacts.data AS contact,
       ${HAS_LATER_ANSWERED_CALL} AS hasLaterAnsweredCall
     FROM entries
     JOIN conversations ON conversations.id = entries.conversation_id
     JOIN contacts ON contacts.id = conversations.contact_id
     WHERE entries.type = 'call' AND entries.created_at >= ? AND ${FILTER_CONDITIONS[filter]}
     ORDER BY entries.created_at DESC LIMIT ?`,
    [syncState.backfillCursor?.orderValue ?? 0, limit + 1],
  );

  const calls: RecentCall[] = [];
  for (const row of rows.slice(0, limit)) {
    const { mergedIntoId } = row.contact;
    const contact = mergedIntoId === null ? row.contact : await readContact(database, mergedIntoId);
    if (contact?.deletedAt === null) {
      calls.push({ ...row, contact });
    }
  }
  if (rows.length > limit) {
    return { calls, olderCallSource: 'cache' };
  }
  return { calls, olderCallSource: syncState.backfillCursor === null ? null : 'server' };
}

/** `callId` is the log's own id or its `providerCallId`. */
export async function readCallLog(database: Database, callId: string): Promise<CallLog | null> {
  const [callLog] = await selectData(
    database,
    callLogSchema,
    `SELECT data FROM entries WHERE type = 'call' AND ? IN (id, data ->> 'providerCallId')
     ORDER BY created_at DESC LIMIT 1`,
    [callId],
  );
  return callLog ?? null;
}

export async function readContactByNumber(
  database: Database,
  number: string,
): Promise<Contact | null> {
  const candidates = await selectData(
    database,
    contactSchema,
    'SELECT data FROM contacts WHERE is_deleted = 0 AND instr(search_text, ?)',
    [number],
  );
  return (
    candidates.find(({ identities }) => identities.some(({ address }) => address === number)) ??
    null
  );
}

export async function readLastInboundMessage(
  database: Database,
  conversationId: string,
): Promise<Message | null> {
  const [message] = await selectData(
    database,
    messageSchema,
    `SELECT data FROM entries INDEXED BY entries_by_conversation
     WHERE conversation_id = ? AND type = 'message' AND data ->> 'direction' = 'inbound'
     ORDER BY created_at DESC, stored_at DESC LIMIT 1`,
    [conversationId],
  );
  return message ?? null;
}
