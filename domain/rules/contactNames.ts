import { formatAddress, isPhoneNumber, isProviderUserId } from './addresses';
import type { Contact } from '../models/contact';

type NamedContact = Pick<Contact, 'name' | 'profileName'>;

const TITLE_PATTERN = /^(dr|prof|med|dipl|ing|dipl\.-ing|mag|mr|mrs|ms|mx|herr|frau)\.?$/i;
const NAME_PATTERN = /^(?!['’-])[\p{L}\p{M}'’-]{2,}$/u;

/** Direction marks and zero-width spaces. Joiners are absent: emoji and Persian names need them. */
const INVISIBLE_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** A name, company or tag on one line, without what copying adds. */
export function cleanTypedName(input: string): string {
  return input
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

function isAddress(name: string): boolean {
  return /^[^\s@]+@\S+$/.test(name) || isPhoneNumber(name) || isProviderUserId(name);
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

/** The name by which the contact list shows and sorts a contact. */
export function getContactListName(contact: NamedContact): string {
  return hasGeneratedName(contact) ? (contact.profileName ?? contact.name) : contact.name;
}

function listWords(text: string): string[] {
  return text
    .split(/[\s~\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}]|\uFE0F/u)
    .filter((word) => /\p{L}/u.test(word));
}

function removeTitles(words: string[]): string[] {
  return words.filter((word) => !TITLE_PATTERN.test(word));
}

function findFirstNameWord(fullName: string): string | undefined {
  const [beforeComma = [], afterComma = []] = fullName.split(',').map(listWords);
  const names = removeTitles(beforeComma);
  if (afterComma.length > 0) {
    // "García López, Mara" and "Mara Test, Studio Test" cannot be told apart.
    const isAmbiguous = names.filter((word) => /^\p{Lu}/u.test(word)).length > 1;
    return isAmbiguous ? undefined : removeTitles(afterComma)[0];
  }
  const isTitledSurname = names.length === 1 && beforeComma.length > 1;
  return isTitledSurname ? undefined : names[0];
}

/**
 * Handles "Mara Test", "Dr. Mara Test" and "Test, Mara". Returns null where the result would be a
 * guess, as for an address, an emoji or "Frau Test".
 */
export function parseFirstName(fullName: string): string | null {
  const word = findFirstNameWord(cleanTypedName(fullName)) ?? '';
  return NAME_PATTERN.test(word) ? word : null;
}

export function getContactFirstName(contact: NamedContact): string | null {
  return parseFirstName(hasGeneratedName(contact) ? (contact.profileName ?? '') : contact.name);
}
