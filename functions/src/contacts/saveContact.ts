import {
  saveContactContract,
  type ChangedDocuments,
  type ContactFields,
  type SaveContactRequest,
} from '@/domain/callables/contacts';
import { AppError } from '@/domain/errors';
import { buildContact, type Contact } from '@/domain/models/contact';
import type { Workspace } from '@/domain/models/workspace';
import {
  formatAddress,
  getAddressErrorCode,
  listIdentityAddresses,
  parseTypedAddress,
} from '@/domain/rules/addresses';
import {
  applyContactEdit,
  getAdoptableProfileName,
  getContactFields,
  getIdentityKey,
  hasNameOrAddress,
} from '@/domain/rules/contactEdit';
import { getContactDisplayName } from '@/domain/rules/contactNames';
import type { WriteBatch } from 'firebase-admin/firestore';

import { assertContactLimits, requireContact } from './contactDocuments';
import { requireMember } from '../core/authorization';
import { getContacts } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import {
  addGuardedUpdate,
  ConflictError,
  findDocument,
  requireDocument,
  retryOnConflict,
} from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import {
  addIdentityClaims,
  addIdentityReleases,
  findIdentityOwners,
  listOwnedAddresses,
} from '../routing/identityIndex';

/** Validates only typed addresses: one that the contact already had may come from a provider. */
function normalizeAddresses(
  { defaultCountry }: Workspace,
  { initialFields, fields }: SaveContactRequest,
): ContactFields {
  const initialKeys = new Set(initialFields?.identities.map(getIdentityKey));
  const identities = fields.identities.map((identity, index) => {
    if (initialKeys.has(getIdentityKey(identity))) {
      return identity;
    }
    const { channel } = identity;
    const address = parseTypedAddress(channel, identity.address, defaultCountry);
    if (address === null) {
      throw new AppError(
        getAddressErrorCode(channel),
        `fields.identities[${index}] is not a valid ${channel} address`,
      );
    }
    return { channel, address };
  });
  return { ...fields, identities };
}

async function assertAddressesUnowned(contact: Contact, addresses: string[]): Promise<void> {
  const [owner] = await findIdentityOwners(contact.workspaceId, addresses);
  if (owner === undefined) {
    return;
  }
  const { data: ownerContact } = await requireDocument(
    getContacts(contact.workspaceId).doc(owner.contactId),
  );
  if (ownerContact.id === contact.id || ownerContact.deletedAt !== null) {
    throw new ConflictError(`Contact ${ownerContact.id} changed during the address lookup`);
  }
  throw new AppError('identity_taken', `An address belongs to contact ${ownerContact.id}`, {
    ...owner,
    name:
      getAdoptableProfileName(ownerContact) ??
      getContactDisplayName(ownerContact) ??
      formatAddress(owner.address),
  });
}

async function addIndexChanges(
  batch: WriteBatch,
  current: Contact,
  edited: Contact,
): Promise<void> {
  const currentAddresses = listIdentityAddresses(current.identities);
  const editedAddresses = listIdentityAddresses(edited.identities);
  const addedAddresses = editedAddresses.filter((address) => !currentAddresses.includes(address));
  const [ownedAddresses] = await Promise.all([
    listOwnedAddresses(current),
    assertAddressesUnowned(edited, addedAddresses),
  ]);
  const removedAddresses = ownedAddresses.filter((address) => !editedAddresses.includes(address));
  addIdentityClaims(batch, edited, addedAddresses);
  addIdentityReleases(batch, edited.workspaceId, removedAddresses);
}

/** A repeated creation replaces what its first attempt stored, but no identity that has written since. */
function getCreationInitialFields(contact: Contact): ContactFields {
  return {
    ...getContactFields(contact),
    identities: contact.identities.filter((identity) => !identity.verified),
  };
}

async function commitSave(
  workspace: Workspace,
  { contactId, initialFields, fields }: SaveContactRequest,
): Promise<ChangedDocuments> {
  const reference = getContacts(workspace.id).doc(contactId);
  const isNew = initialFields === null && (await findDocument(reference)) === null;
  const stored = isNew ? null : await requireContact(workspace.id, contactId);
  const current =
    stored?.data ??
    buildContact({ id: contactId, workspaceId: workspace.id, name: '', createdAt: Date.now() });
  const edited = applyContactEdit(
    current,
    initialFields ?? getCreationInitialFields(current),
    fields,
  );
  assertContactLimits(edited);

  const batch = firestore.batch();
  if (stored === null) {
    batch.create(reference, edited);
  } else {
    addGuardedUpdate(batch, stored, edited);
  }
  await addIndexChanges(batch, current, edited);
  await batch.commit();
  return { contactIds: [edited.id], conversationIds: [] };
}

export const saveContact = defineCallable({
  contract: saveContactContract,
  authorize: requireMember,
  handle: ({ workspace }, request) => {
    if (!hasNameOrAddress(request.fields)) {
      throw new AppError('name_or_address_required', 'fields.name and fields.identities are empty');
    }
    const fields = normalizeAddresses(workspace, request);
    return retryOnConflict(() => commitSave(workspace, { ...request, fields }));
  },
});
