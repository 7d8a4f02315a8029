import type { CountryCode } from 'libphonenumber-js';

import { isPhoneNumber, normalizeProviderNumber, parseTypedPhone } from './addresses';
import type { CallLog } from '../models/callLog';
import type { Direction } from '../models/common';
import type { Contact } from '../models/contact';

/** Swaps a pair for an outbound call: [customer, shop] becomes [from, to], and the reverse. */
export function orderCallParties(
  direction: Direction,
  [first, second]: [string, string],
): [string, string] {
  return direction === 'inbound' ? [first, second] : [second, first];
}

/** The E.164 form of a number that the phone network reports, or null for a withheld one. */
export function parseCallerId(callerId: string, defaultCountry: CountryCode): string | null {
  if (!/^(\+|0{0,2})[1-9]\d{2,19}$/.test(callerId)) {
    return null;
  }
  return callerId.startsWith('0')
    ? parseTypedPhone(callerId, defaultCountry)
    : normalizeProviderNumber(callerId);
}

/** The contact's phone numbers, followed by its other WhatsApp numbers. */
export function listCallableNumbers({ identities }: Pick<Contact, 'identities'>): string[] {
  const phoneIdentities = identities.filter((identity) => identity.channel === 'phone');
  const addresses = [...phoneIdentities, ...identities].map((identity) => identity.address);
  return [...new Set(addresses)].filter(isPhoneNumber);
}

/** Null when the caller withheld it. */
export function getCustomerNumber({ direction, fromNumber, toNumber }: CallLog): string | null {
  const [customerNumber] = orderCallParties(direction, [fromNumber, toNumber]);
  return customerNumber === '' ? null : customerNumber;
}
