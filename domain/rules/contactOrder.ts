import { isProviderUserId } from './addresses';
import { getContactListName } from './contactNames';
import { foldText } from './search';
import { channelTypeSchema } from '../models/common';
import type { Contact, ContactIdentity } from '../models/contact';

/** Holds numbers, nameless contacts and scripts without an alphabet. It comes last. */
const OTHER_SECTION = '#';

function getSortName(contact: Contact): string {
  const name = getContactListName(contact);
  return isProviderUserId(name) ? '' : foldText(name).replace(/^[^\p{L}\d]+/u, '');
}

function getSection(sortName: string): string {
  return /^\p{Ll}/u.exec(sortName)?.[0].toUpperCase() ?? OTHER_SECTION;
}

/** The letter under which the contact list shows `contact`. */
export function getContactSection(contact: Contact): string {
  return getSection(getSortName(contact));
}

export function getContactSortKey(contact: Contact): string {
  const sortName = getSortName(contact);
  return `${getSection(sortName) === OTHER_SECTION ? 1 : 0}${sortName}`;
}

/** WhatsApp, e-mail, phone. */
export function sortIdentities(identities: ContactIdentity[]): ContactIdentity[] {
  return channelTypeSchema.options.flatMap((channel) =>
    identities.filter((identity) => identity.channel === channel),
  );
}
