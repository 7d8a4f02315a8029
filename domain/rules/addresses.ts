import {
  getCountryCallingCode,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

import type { ChannelType } from '../models/common';
import type { ContactIdentity } from '../models/contact';

export const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s\p{Cc}@<>(),;:"\\]+@[\p{L}\p{M}\d_-]+(\.[\p{L}\p{M}\d_-]+)+$/u;

/** Removes what copying adds: direction marks, zero-width characters and full-width forms. */
export function cleanTypedText(input: string): string {
  return input
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .trim();
}

export function normalizeEmail(address: string): string {
  // Some letters have a composed form only in lowercase.
  return cleanTypedText(address).toLowerCase().normalize('NFC');
}

/**
 * Accepts a bare address, a mailto: link and "Name <address>", also with the punctuation that ends a
 * sentence or list item. Returns null for invalid input.
 */
export function parseTypedEmail(input: string): string | null {
  const address = normalizeEmail(input)
    .replace(/[.,;]$/, '')
    .replace(/^[^<>]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:([^?]*).*$/, '$1')
    .replace(/’/g, "'")
    .trim();
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address) ? address : null;
}

/** WhatsApp still reports Mexican and Brazilian mobile numbers in formats that are no longer dialled. */
function replaceLegacyMobileFormat(number: string): string {
  return number
    .replace(/^\+521(\d{10})$/, '+52$1')
    .replace(/^(\+55\d{2})(?=[6-9]\d{7}$)/, (prefix) => `${prefix}9`);
}

/** False where national numbers start with a trunk prefix, such as the German 0, that `text` lacks. */
function isNationalNotation(text: string, country: CountryCode): boolean {
  const callingCode = getCountryCallingCode(country);
  const parsed = parsePhoneNumberFromString(`+${callingCode}${text}`);
  return (
    parsed?.isValid() === true &&
    parsed.formatNational().replace(/\D/g, '') === text.replace(/\D/g, '')
  );
}

/** Returns the E.164 form of a typed number, or null when it cannot be one or could be two. */
export function parseTypedPhone(input: string, defaultCountry: CountryCode): string | null {
  const text = cleanTypedText(input)
    .replace(/^tel\.?:?\s*/i, '')
    .replace(/^(https?:\/\/)?wa\.me\/\+?/i, '+')
    .replace(/^\((?=\+)/, '');
  // Exports and WhatsApp write "49151…", which would otherwise be read as the area code 0491.
  const lacksPlusSign =
    text.startsWith(getCountryCallingCode(defaultCountry)) && isValidPhoneNumber(`+${text}`);
  if (lacksPlusSign && isNationalNotation(text, defaultCountry)) {
    return null;
  }
  const parsed = parsePhoneNumberFromString(lacksPlusSign ? `+${text}` : text, {
    defaultCountry,
    extract: false,
  });
  if (parsed === undefined || parsed.ext !== undefined) {
    return null;
  }
  const number = replaceLegacyMobileFormat(parsed.number);
  const reparsed = parsePhoneNumberFromString(number);
  // Another country's national number often has a possible length too, so its digits are checked.
  const isAccepted = text.startsWith('+') ? reparsed?.isPossible() : reparsed?.isValid();
  return reparsed?.number === number && isAccepted ? number : null;
}

export function parseTypedAddress(
  channel: ChannelType,
  input: string,
  defaultCountry: CountryCode,
): string | null {
  return channel === 'email' ? parseTypedEmail(input) : parseTypedPhone(input, defaultCountry);
}

/** The `ErrorCode` for input that `parseTypedAddress` rejects. */
export function getAddressErrorCode(channel: ChannelType): 'invalid_email' | 'invalid_phone' {
  return channel === 'email' ? 'invalid_email' : 'invalid_phone';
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
