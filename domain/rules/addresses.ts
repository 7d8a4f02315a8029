import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

import type { ChannelType } from '../models/common';
import type { ContactIdentity } from '../models/contact';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@<>(),;:"\\]+@[^\s@<>(),;:"\\.]+(\.[^\s@<>(),;:"\\.]+)+$/;

/** Removes what copying adds: direction marks, zero-width characters and full-width forms. */
export function cleanTypedText(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

export function normalizeEmail(address: string): string {
  return cleanTypedText(address).toLowerCase();
}

/** Accepts a bare address, a mailto: link and "Name <address>". Returns null for invalid input. */
export function parseTypedEmail(input: string): string | null {
  const address = normalizeEmail(input)
    .replace(/^[^<>]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '');
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address) ? address : null;
}

/** WhatsApp still reports Mexican and Brazilian mobile numbers in formats that are no longer dialled. */
function replaceLegacyMobileFormat(number: string): string {
  return number
    .replace(/^\+521(\d{10})$/, '+52$1')
    .replace(/^(\+55\d{2})(?=[6-9]\d{7}$)/, (prefix) => `${prefix}9`);
}

/** Returns the E.164 form of a typed number, or null when it cannot be one. */
export function parseTypedPhone(input: string, defaultCountry: CountryCode): string | null {
  const text = cleanTypedText(input)
    .replace(/^tel:/i, '')
    .replace(/^\((?=\+)/, '');
  const parsed = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (parsed === undefined || parsed.ext !== undefined) {
    return null;
  }
  const number = replaceLegacyMobileFormat(parsed.number);
  return parsePhoneNumberFromString(number)?.isPossible() ? number : null;
}

export function parseTypedAddress(
  channel: ChannelType,
  input: string,
  defaultCountry: CountryCode,
): string | null {
  return channel === 'email' ? parseTypedEmail(input) : parseTypedPhone(input, defaultCountry);
}

/** Provider ids are international numbers without "+". They are never refused. */
export function normalizeProviderNumber(providerId: string): string {
  return replaceLegacyMobileFormat(`+${providerId.replace(/\D/g, '')}`);
}

export function isPhoneNumber(address: string): boolean {
  return /^\+\d+$/.test(address);
}

/** True for WhatsApp's business-scoped user id, such as "DE.13491208655302741918". */
export function isProviderUserId(address: string): boolean {
  return /^[A-Z]{2}\.(ENT\.)?[A-Za-z0-9]+$/.test(address);
}

export function formatAddress(address: string): string {
  if (!isPhoneNumber(address)) {
    return address;
  }
  return parsePhoneNumberFromString(address)?.formatInternational() ?? address;
}

/** Every address by which inbound events find the owner of `identities`. */
export function listIdentityAddresses(identities: ContactIdentity[]): string[] {
  return [
    ...new Set(identities.flatMap((identity) => [identity.address, ...identity.providerUserIds])),
  ];
}
