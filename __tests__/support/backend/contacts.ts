import { randomUUID } from 'node:crypto';

import type { ContactFields } from '@/domain/callables/contacts';
import type { Contact } from '@/domain/models/contact';
import { EMPTY_CONTACT_FIELDS, getContactFields } from '@/domain/rules/contactEdit';
import * as contactFunctions from '@/functions/src/contacts';
import { getContacts } from '@/functions/src/core/collections';
import { findIdentityOwners } from '@/functions/src/routing/identityIndex';

import { callFunction } from './callables';
import { routeMessage } from './inbound';
import { createTestWorkspace, type TestWorkspace } from './workspaces';

export async function getContact(workspace: { id: string }, contactId: string) {
  return (await getContacts(workspace.id).doc(contactId).get()).data();
}

export async function findOwnerId(workspace: { id: string }, address: string) {
  const [owner] = await findIdentityOwners(workspace.id, [address]);
  return owner?.contactId ?? null;
}

/** Creates "Mara Test", without identities unless `fields` has some. */
export async function createContact(
  workspace: TestWorkspace,
  fields: Partial<ContactFields> = {},
  contactId: string = randomUUID(),
) {
  await callFunction(contactFunctions.saveContact, workspace.agent, {
    contactId,
    initialFields: null,
    fields: { ...EMPTY_CONTACT_FIELDS, name: 'Mara Test', ...fields },
  });
  return getContact(workspace, contactId);
}

/** Saves a form that was opened when the contact equalled `contact`. */
export async function editContact(
  workspace: TestWorkspace,
  contact: Contact,
  changes: Partial<ContactFields>,
) {
  const initialFields = getContactFields(contact);
  const { contactIds } = await callFunction(contactFunctions.saveContact, workspace.agent, {
    contactId: contact.id,
    initialFields,
    fields: { ...initialFields, ...changes },
  });
  return getContact(workspace, contactIds[0]);
}

export function mergeContacts(
  workspace: TestWorkspace,
  survivingContactId: string,
  removedContactId: string,
) {
  const request = { survivingContactId, removedContactId };
  return callFunction(contactFunctions.mergeContacts, workspace.agent, request);
}

export function deleteContact(workspace: TestWorkspace, contactId: string) {
  return callFunction(contactFunctions.deleteContact, workspace.agent, { contactId });
}

/** One customer who wrote by WhatsApp and then by e-mail, and so has two contacts. */
export async function createDuplicateContacts() {
  const workspace = await createTestWorkspace();
  const whatsapp = await routeMessage(workspace, { body: 'By WhatsApp' });
  const email = await routeMessage(workspace, { channel: 'email', body: 'By e-mail' });
  return { workspace, whatsapp, email };
}
