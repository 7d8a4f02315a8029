import { contactSchema, type Contact } from '@/domain/models/contact';
import { hasGeneratedName } from '@/domain/rules/contactNames';
import { createSearchText, foldText, parseSearchQuery } from '@/domain/rules/search';

import { selectData, upsertRows, type Database, type SqlValue, type SyncedRow } from './database';
import type { SyncedDocument } from '../api/documentApi';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function toContactRow({ data: contact, updatedAt }: SyncedDocument<Contact>): SyncedRow {
  return {
    id: contact.id,
    sort_name: foldText(
      hasGeneratedName(contact) ? (contact.profileName ?? contact.name) : contact.name,
    ),
    search_text: createSearchText(contact),
    is_deleted: Number(contact.deletedAt !== null),
    updated_at: updatedAt,
    data: JSON.stringify(contact),
  };
}

export function storeContacts(
  database: Database,
  documents: SyncedDocument<Contact>[],
): Promise<void> {
  return upsertRows(database, 'contacts', documents.map(toContactRow));
}

/** Follows merges to the contact that survived them. A deleted contact is returned with its `deletedAt`. */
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

/** A condition on `contacts.search_text`. `instr` takes "%" and "_" literally. */
export function createSearchCondition(query: string): SqlCondition {
  const terms = parseSearchQuery(query);
  const termConditions = terms.map(
    (spellings) => `(${spellings.map(() => 'instr(search_text, ?)').join(' OR ')})`,
  );
  return { sql: ['true', ...termConditions].join(' AND '), parameters: terms.flat() };
}
