import { formatAddress, isPhoneNumber, isProviderUserId } from './addresses';
import type { Contact } from '../models/contact';

type NamedContact = Pick<Contact, 'name' | 'profileName'>;

const TITLE_PATTERN = /^(dr|prof|med|dipl|ing|dipl\.-ing|mag|mr|mrs|ms|mx|herr|frau)\.?$/i;
const NAME_PATTERN = /^\p{L}[\p{L}\p{M}'’-]+$/u;

function isAddress(name: string): boolean {
  return name.includes('@') || isPhoneNumber(name) || isProviderUserId(name);
}

/** True while the contact still has the name that routing gave it: its address, or none. */
export function hasGeneratedName(contact: NamedContact): boolean {
  return contact.name === '' || isAddress(contact.name);
}

/** The name to show, or null when there is neither a name nor a readable address. */
export function getContactDisplayName(contact: NamedContact): string | null {
  if (contact.name === '' || isProviderUserId(contact.name)) {
    return contact.profileName;
  }
  return formatAddress(contact.name);
}

/** Handles "Mara Test", "Dr. Mara Test" and "Test, Mara". Returns null for an address or an emoji. */
export function parseFirstName(fullName: string): string | null {
  if (isAddress(fullName)) {
    return null;
  }
  const [beforeComma = '', afterComma] = fullName.split(',');
  const words = (afterComma ?? beforeComma)
    .split(/[\s\p{Extended_Pictographic}]+/u)
    .filter((word) => /\p{L}/u.test(word) && !TITLE_PATTERN.test(word));
  const [firstWord = ''] = words;
  return NAME_PATTERN.test(firstWord) ? firstWord : null;
}

export function getContactFirstName(contact: NamedContact): string | null {
  return parseFirstName(hasGeneratedName(contact) ? (contact.profileName ?? '') : contact.name);
}
