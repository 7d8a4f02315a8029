import { applySenderToContact, type Sender } from '@/domain/rules/routing';

import { findSurvivingDocument } from '../../../conversations/conversationDocuments';
import { getContacts } from '../../../core/collections';
import { addGuardedUpdate, retryOnConflict } from '../../../core/documents';
import { firestore } from '../../../core/firebaseAdmin';
import { addIdentityClaims, findIdentityOwners } from '../../../routing/identityIndex';

/**
 * Adds a customer's new number or user id to their contact, so that their next message joins the
 * same conversation. An address that belongs to another contact is left for an agent to merge.
 */
export function linkChangedSender(
  workspaceId: string,
  contactId: string,
  sender: Sender,
): Promise<void> {
  const addresses = [sender.address, sender.providerUserId].filter((address) => address !== null);

  return retryOnConflict(async () => {
    const [contact, owners] = await Promise.all([
      findSurvivingDocument(getContacts(workspaceId), contactId),
      findIdentityOwners(workspaceId, addresses),
    ]);
    const hasOtherOwner = owners.some((owner) => owner.contactId !== contact?.data.id);
    if (contact === null || contact.data.deletedAt !== null || hasOtherOwner) {
      return;
    }
    const ownedAddresses = owners.map((owner) => owner.address);
    const newAddresses = addresses.filter((address) => !ownedAddresses.includes(address));
    const { identities } = applySenderToContact(contact.data, sender);

    const batch = firestore.batch();
    addGuardedUpdate(batch, contact, { identities });
    addIdentityClaims(batch, contact.data, newAddresses);
    await batch.commit();
  });
}
