import { isProviderUserId } from './addresses';
import { getIdentityKey, removeDuplicateTags } from './contactEdit';
import { hasGeneratedName } from './contactNames';
import type { Contact, ContactIdentity } from '../models/contact';

/** A WhatsApp user without a number is the same identity as the number that carries their user id. */
function isSameIdentity(first: ContactIdentity, second: ContactIdentity): boolean {
  return (
    getIdentityKey(first) === getIdentityKey(second) ||
    first.providerUserIds.includes(second.address) ||
    second.providerUserIds.includes(first.address)
  );
}

function addIdentity(identities: ContactIdentity[], added: ContactIdentity): ContactIdentity[] {
  const known = identities.find((identity) => isSameIdentity(identity, added));
  if (known === undefined) {
    return [...identities, added];
  }
  const combined = {
    channel: known.channel,
    address: isProviderUserId(known.address) ? added.address : known.address,
    verified: known.verified || added.verified,
    providerAddress: known.providerAddress ?? added.providerAddress,
    providerUserIds: [...new Set([...known.providerUserIds, ...added.providerUserIds])],
  };
  return identities.map((identity) => (identity === known ? combined : identity));
}

/** True if a merge must drop a name or company that an agent entered. */
export function hasConflictingDetails(first: Contact, second: Contact): boolean {
  const areBothNamed = !hasGeneratedName(first) && !hasGeneratedName(second);
  const haveBothCompanies = first.company !== null && second.company !== null;
  return (
    (areBothNamed && first.name !== second.name) ||
    (haveBothCompanies && first.company !== second.company)
  );
}

/** `survivor` after a merge. The preview and the server both use it. */
export function combineContacts(survivor: Contact, removed: Contact): Contact {
  const contacts = [survivor, removed];
  const namingContact =
    contacts.find((contact) => !hasGeneratedName(contact)) ??
    contacts.find(({ name }) => name !== '' && !isProviderUserId(name));

  return {
    ...survivor,
    name: namingContact?.name ?? (survivor.name || removed.name),
    profileName: survivor.profileName ?? removed.profileName,
    company: survivor.company ?? removed.company,
    tags: removeDuplicateTags([...survivor.tags, ...removed.tags]),
    identities: removed.identities.reduce(addIdentity, survivor.identities),
    conversationId: survivor.conversationId ?? removed.conversationId,
  };
}
