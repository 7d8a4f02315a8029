import type { ChannelType } from '@/domain/models/common';
import type { ConversationStatus } from '@/domain/models/conversation';
import { parseSearchQuery } from '@/domain/rules/search';

import { createSearchCondition, type SqlCondition } from './contacts';
import { selectCount, selectRows, type Database } from './database';
import { inboxRowSchema, selectUnsentColumns, type InboxRow } from './inboxRow';
import { CONTACT_STREAM_KEY, CONVERSATION_STREAM_KEY, readSyncState } from './syncStates';
import { readUnstartedRows } from './unstartedConversations';

export type Assignment = 'mine' | 'unassigned' | 'all';

export interface InboxFilter {
  assignment: Assignment;
  status: ConversationStatus;
  channel: ChannelType | null;
  order: 'newest' | 'longest_waiting';
  /** A search covers all conversations, whatever the other fields say. */
  searchQuery: string;
}

export type { InboxRow };

const joinedRowSchema = inboxRowSchema.extend({ contact: inboxRowSchema.shape.contact.nullable() });

export interface InboxPage {
  rows: InboxRow[];
  isFull: boolean;
  /** Contacts that paging has not reached yet. Their conversations have no row until they are cached. */
  missingContactIds: string[];
  /** `unknown` until the first sync has cached conversations and contacts. */
  workspaceContent: 'unknown' | 'none' | 'some';
}

const ORDER_CLAUSES = {
  newest: 'last_message_at DESC, conversations.id',
  longest_waiting: 'first_unanswered_at NULLS LAST, last_message_at DESC, conversations.id',
};

export function isSearching(filter: InboxFilter): boolean {
  return parseSearchQuery(filter.searchQuery).length > 0;
}

function createFilterCondition(
  { assignment, status, channel }: InboxFilter,
  agentId: string,
): SqlCondition {
  const conditions = ['status = ?'];
  const parameters: SqlCondition['parameters'] = [status];
  if (assignment !== 'all') {
    conditions.push('assignee_id IS ?');
    parameters.push(assignment === 'mine' ? agentId : null);
  }
  if (channel !== null) {
    conditions.push('instr(channels, ?)');
    parameters.push(channel);
  }
  return { sql: `is_deleted = 0 AND ${conditions.join(' AND ')}`, parameters };
}

function createRowCondition(filter: InboxFilter, agentId: string): SqlCondition {
  if (!isSearching(filter)) {
    return createFilterCondition(filter, agentId);
  }
  const { sql, parameters } = createSearchCondition(filter.searchQuery);
  return {
    sql: `NOT is_deleted AND contact_id IN (SELECT id FROM contacts WHERE is_deleted = 0 AND ${sql})`,
    parameters,
  };
}

function showsUnstartedRows(filter: InboxFilter): boolean {
  return filter.status === 'open' && filter.channel === null && !isSearching(filter);
}

export async function readWorkspaceContent(
  database: Database,
): Promise<InboxPage['workspaceContent']> {
  const conversationState = await readSyncState(database, CONVERSATION_STREAM_KEY);
  const contactState = await readSyncState(database, CONTACT_STREAM_KEY);
  if (conversationState === null || contactState === null) {
    return 'unknown';
  }
  const count = await selectCount(
    database,
    'SELECT EXISTS (SELECT 1 FROM conversations WHERE is_deleted = 0) AS count',
  );
  return count > 0 ? 'some' : 'none';
}

export async function readInboxPage(
  database: Database,
  filter: InboxFilter,
  agentId: string,
  rowLimit: number,
): Promise<InboxPage> {
  const condition = createRowCondition(filter, agentId);
  const orderClause = ORDER_CLAUSES[isSearching(filter) ? 'newest' : filter.order];
  const joinedRows = await selectRows(
    database,
    joinedRowSchema,
    `SELECT conversations.data AS conversation, contacts.data AS contact,
       ${selectUnsentColumns('conversations.id')}
     FROM conversations LEFT JOIN contacts ON contacts.id = contact_id
     WHERE conversations.rowid IN
       (SELECT rowid FROM conversations WHERE ${condition.sql} ORDER BY ${orderClause} LIMIT ?)
     ORDER BY ${orderClause}`,
    [...condition.parameters, rowLimit],
  );
  const rows = [
    ...(showsUnstartedRows(filter) ? await readUnstartedRows(database) : []),
    ...joinedRows.flatMap(({ contact, ...row }) => (contact === null ? [] : { ...row, contact })),
  ];
  return {
    rows,
    isFull: joinedRows.length === rowLimit,
    missingContactIds: joinedRows
      .filter((row) => row.contact === null)
      .map((row) => row.conversation.contactId),
    workspaceContent: rows.length > 0 ? 'some' : await readWorkspaceContent(database),
  };
}

export async function readInboxCounts(
  database: Database,
  filter: InboxFilter,
  agentId: string,
): Promise<Record<Assignment, number>> {
  function countConversations(assignment: Assignment): Promise<number> {
    const { sql, parameters } = createFilterCondition({ ...filter, assignment }, agentId);
    return selectCount(
      database,
      `SELECT count(*) AS count FROM conversations WHERE ${sql}`,
      parameters,
    );
  }
  return {
    mine: await countConversations('mine'),
    unassigned: await countConversations('unassigned'),
    all: await countConversations('all'),
  };
}

/** Counts the open conversations with unread entries that are the agent's own or nobody's. */
export function countUnreadConversations(database: Database, agentId: string): Promise<number> {
  return selectCount(
    database,
    `SELECT count(*) AS count FROM conversations
     WHERE is_deleted = 0 AND status = 'open' AND unread_count > 0 AND coalesce(assignee_id, ?1) = ?1`,
    [agentId],
  );
}
