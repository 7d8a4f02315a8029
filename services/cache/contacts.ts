import { buildContactTombstone, contactSchema, type Contact } from '@/domain/models/contact';
import { conversationSchema, type Conversation } from '@/domain/models/conversation';
import { getContactSortKey } from '@/domain/rules/contactOrder';
import { getNextConversationId } from '@/domain/rules/routing';
import { createSearchText, parseSearchQuery } from '@/domain/rules/search';

import {
  JSON_LIST,
  selectCount,
  selectData,
  upsertRows,
  type Database,
  type SqlValue,
  type SyncedRow,
} from './database';
import { CONTACT_STREAM_KEY, readSyncState } from './syncStates';
import type { SyncedDocument } from '../api/documentApi';

const SELECTIVITY_SAMPLE_SIZE = 300;

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export interface ContactPageRequest {
  searchQuery: string;
  excludedContactId?: string;
  rowLimit: number;
}

export interface ContactPage {
  contacts: Contact[];
  /** False until the first sync has cached every contact. */
  isBackfillComplete: boolean;
}

/** A deleted contact keeps a row, so that a late page with its older state cannot restore it. */
function toContactRow({ data, updatedAt }: SyncedDocument<Contact>): SyncedRow {
  const contact = data.deletedAt === null ? data : buildContactTombstone(data);
  return {
    id: contact.id,
    sort_name: getContactSortKey(contact),
    search_text: createSearchText(contact),
    is_deleted: Number(contact.deletedAt !== null),
    updated_at: updatedAt,
    data: JSON.stringify(contact),
  };
}

/** A conversation that the server has not started yet has no document whose deletion would sync. */
async function removeUnstartedConversations(
  database: Database,
  contacts: Contact[],
): Promise<void> {
  const conversationIds = contacts
    .filter(({ deletedAt, mergedIntoId }) => deletedAt !== null && mergedIntoId === null)
    .map(getNextConversationId);
  if (conversationIds.length === 0) {
    return;
  }
  for (const table of ['drafts', 'outbox']) {
    await database.runAsync(`DELETE FROM ${table} WHERE conversation_id IN ${JSON_LIST}`, [
      JSON.stringify(conversationIds),
    ]);
  }
}

export async function storeContacts(
  database: Database,
  documents: SyncedDocument<Contact>[],
): Promise<void> {
  const contacts = documents.map((document) => document.data);
  await upsertRows(database, 'contacts', documents.map(toContactRow));
  await removeUnstartedConversations(database, contacts);
}

/** Follows merges to the contact that survived them. A deleted contact is returned as its tombstone. */
export async function readContact(database: Database, contactId: string): Promise<Contact | null> {
  const [contact] = await selectData(
    database,
    contactSchema,
    'SELECT data FROM contacts WHERE id = ?',
    [contactId],
  );
  if (contact === undefined) {
    return null;
  }
  return contact.mergedIntoId === null ? contact : readContact(database, contact.mergedIntoId);
}

/** SQLite refuses a very long pattern, and no stored word is longer than this. */
const MAX_TERM_LENGTH = 500;

/** GLOB scans faster than `instr`. In brackets, its wildcards are literal. */
function createSubstringPattern(text: string): string {
  return `*${text.slice(0, MAX_TERM_LENGTH).replace(/[*?[]/g, '[$&]')}*`;
}

/** SQLite tests `terms` in their order. */
function createTermsCondition(terms: string[]): SqlCondition {
  return {
    sql: ['true', ...terms.map(() => 'search_text GLOB ?')].join(' AND '),
    parameters: terms.map(createSubstringPattern),
  };
}

/** A condition on `contacts.search_text`. */
export function createSearchCondition(query: string): SqlCondition {
  return createTermsCondition(parseSearchQuery(query));
}

/** With the rarest term first, a scan tests about one term per contact, however many there are. */
async function sortBySelectivity(database: Database, terms: string[]): Promise<string[]> {
  if (terms.length < 2) {
    return terms;
  }
  const countedTerms = await Promise.all(
    terms.map(async (term) => {
      const { sql, parameters } = createTermsCondition([term]);
      const matchCount = await selectCount(
        database,
        `SELECT count(*) AS count FROM (SELECT search_text FROM contacts LIMIT ?) WHERE ${sql}`,
        [SELECTIVITY_SAMPLE_SIZE, ...parameters],
      );
      return { term, matchCount };
    }),
  );
  return countedTerms
    .sort((first, second) => first.matchCount - second.matchCount)
    .map(({ term }) => term);
}

export async function readContactPage(
  database: Database,
  { searchQuery, excludedContactId, rowLimit }: ContactPageRequest,
): Promise<ContactPage> {
  const terms = await sortBySelectivity(database, parseSearchQuery(searchQuery));
  const { sql, parameters } = createTermsCondition(terms);
  const contacts = await selectData(
    database,
    contactSchema,
    `SELECT data FROM contacts WHERE is_deleted = 0 AND ${sql} AND id IS NOT ?
     ORDER BY sort_name, id LIMIT ?`,
    [...parameters, excludedContactId ?? null, rowLimit],
  );
  const syncState = await readSyncState(database, CONTACT_STREAM_KEY);
  return { contacts, isBackfillComplete: syncState?.backfillCursor === null };
}

/** The non-closed conversation first, then the closed ones from newest to oldest. */
export function readContactConversations(
  database: Database,
  contactId: string,
): Promise<Conversation[]> {
  return selectData(
    database,
    conversationSchema,
    `SELECT data FROM conversations WHERE contact_id = ? AND NOT is_deleted
     ORDER BY status = 'closed', last_message_at DESC`,
    [contactId],
  );
}
