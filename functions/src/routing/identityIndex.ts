import { idSchema } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import { getWorkspacePath } from '@/domain/paths';
import { listIdentityAddresses } from '@/domain/rules/addresses';
import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import { findDocument, getCollection } from '../core/documents';
import { hashKey } from '../core/hashKey';

/** One document per address. Its id makes an address unique within the workspace. */
const identityOwnerSchema = z.object({ address: z.string(), contactId: idSchema });

export type IdentityOwner = z.infer<typeof identityOwnerSchema>;

export function getIdentityReference(
  workspaceId: string,
  address: string,
): DocumentReference<IdentityOwner> {
  const identities = getCollection(
    getWorkspacePath(workspaceId, 'identities'),
    identityOwnerSchema,
  );
  return identities.doc(hashKey(address));
}

/** The owners of those `addresses` that have one, in the order of `addresses`. */
export async function findIdentityOwners(
  workspaceId: string,
  addresses: string[],
): Promise<IdentityOwner[]> {
  const documents = await Promise.all(
    addresses.map((address) => findDocument(getIdentityReference(workspaceId, address))),
  );
  return documents.flatMap((document) => (document === null ? [] : [document.data]));
}

/** Fails the batch if one of `addresses` already has an owner. */
export function addIdentityClaims(batch: WriteBatch, contact: Contact, addresses: string[]): void {
  for (const address of addresses) {
    batch.create(getIdentityReference(contact.workspaceId, address), {
      address,
      contactId: contact.id,
    });
  }
}

/** Excludes a WhatsApp user id that `contact` lists but another contact claimed first. */
export async function listOwnedAddresses(contact: Contact): Promise<string[]> {
  const addresses = listIdentityAddresses(contact.identities);
  const owners = await findIdentityOwners(contact.workspaceId, addresses);
  return owners.filter((owner) => owner.contactId === contact.id).map((owner) => owner.address);
}

/** `batch` must also guard the contact that owns `addresses`. */
export function addIdentityReleases(
  batch: WriteBatch,
  workspaceId: string,
  addresses: string[],
): void {
  for (const address of addresses) {
    batch.delete(getIdentityReference(workspaceId, address));
  }
}

/** `batch` must also guard the contact that owns `addresses`. */
export function addIdentityTransfers(
  batch: WriteBatch,
  newOwner: Contact,
  addresses: string[],
): void {
  for (const address of addresses) {
    batch.set(getIdentityReference(newOwner.workspaceId, address), {
      address,
      contactId: newOwner.id,
    });
  }
}
