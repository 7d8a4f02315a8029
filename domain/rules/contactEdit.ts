import { listIdentityAddresses } from './addresses';
import { cleanTypedName, hasGeneratedName } from './contactNames';
import { MAX_CONTACT_NAME_LENGTH, type ContactFields } from '../callables/contacts';
import { buildContactIdentity, type Contact, type ContactIdentity } from '../models/contact';

type IdentityKey = Pick<ContactIdentity, 'channel' | 'address'>;

export const EMPTY_CONTACT_FIELDS: ContactFields = {
  name: '',
  company: '',
  tags: [],
  identities: [],
};

export function getIdentityKey({ channel, address }: IdentityKey): string {
  return `${channel}:${address}`;
}

function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

function removeDuplicates<T>(items: T[], getKey: (item: T) => string): T[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

/** Tags that differ only in case are one tag. The first spelling stays. */
export function removeDuplicateTags(tags: string[]): string[] {
  return removeDuplicates(tags, getTagKey);
}

export function getContactFields({ name, company, tags, identities }: Contact): ContactFields {
  return {
    name: listIdentityAddresses(identities).includes(name) ? '' : name,
    company: company ?? '',
    tags,
    identities: identities.map(({ channel, address }) => ({ channel, address })),
  };
}

export function hasNameOrAddress({ name, identities }: ContactFields): boolean {
  return name !== '' || identities.length > 0;
}

/** The profile name that can replace a generated name, or null if there is none. */
export function getAdoptableProfileName(contact: Contact): string | null {
  const name = cleanTypedName(contact.profileName ?? '');
  const isUsable =
    name.length <= MAX_CONTACT_NAME_LENGTH && !hasGeneratedName({ ...contact, name });
  return hasGeneratedName(contact) && isUsable ? name : null;
}

/** A three-way merge: `edited`, with the additions and removals that lead from `initial` to `current`. */
function mergeListEdit<T>(
  { initial, edited, current }: Record<'initial' | 'edited' | 'current', T[]>,
  getKey: (item: T) => string,
): T[] {
  const initialKeys = new Set(initial.map(getKey));
  const currentKeys = new Set(current.map(getKey));
  const isAdded = (item: T): boolean => !initialKeys.has(getKey(item));
  const keptItems = edited.filter((item) => isAdded(item) || currentKeys.has(getKey(item)));
  return removeDuplicates([...keptItems, ...current.filter(isAdded)], getKey);
}

/** Applies what changed from `initialFields` to `fields`, whose addresses must be normalized. */
export function applyContactEdit(
  contact: Contact,
  initialFields: ContactFields,
  fields: ContactFields,
): Contact {
  const currentFields = getContactFields(contact);
  const { name } = fields.name === initialFields.name ? currentFields : fields;
  const { company } = fields.company === initialFields.company ? currentFields : fields;
  const tags = mergeListEdit(
    { initial: initialFields.tags, edited: fields.tags, current: contact.tags },
    getTagKey,
  );
  const identities = mergeListEdit(
    { initial: initialFields.identities, edited: fields.identities, current: contact.identities },
    getIdentityKey,
  ).map(
    (identity) =>
      contact.identities.find((stored) => getIdentityKey(stored) === getIdentityKey(identity)) ??
      buildContactIdentity(identity),
  );
  const namingIdentity =
    identities.find(({ address }) => address === contact.name) ?? identities[0];

  return {
    ...contact,
    name: name === '' ? (namingIdentity?.address ?? '') : name,
    company: company === '' ? null : company,
    tags,
    identities,
  };
}
