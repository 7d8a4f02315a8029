import type { Agent } from '@/domain/models/agent';
import type { ChannelType } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import { formatAddress, isProviderUserId } from '@/domain/rules/addresses';
import {
  getContactDisplayName,
  hasGeneratedName,
  parseFirstName,
} from '@/domain/rules/contactNames';

import { i18n } from './i18n';

type NamedContact = Pick<Contact, 'name' | 'profileName'>;

/** `firstChannel` tells a withheld caller from an e-mail without a sender. */
export function formatContactName(
  contact: NamedContact,
  firstChannel: ChannelType = 'phone',
): string {
  const isWithheldCaller = contact.name === '' && firstChannel === 'phone';
  return (
    getContactDisplayName(contact) ??
    i18n.t(isWithheldCaller ? 'common.unknownCaller' : 'common.unknownSender')
  );
}

/** The profile name to show beside a contact that is still named after its address. */
export function getProfileNameHint(contact: NamedContact): string | null {
  const isShownAsName = getContactDisplayName(contact) === contact.profileName;
  return hasGeneratedName(contact) && !isShownAsName ? contact.profileName : null;
}

export function formatIdentityAddress(address: string): string {
  return isProviderUserId(address) ? i18n.t('common.hiddenNumber') : formatAddress(address);
}

export function formatAgentFirstName(displayName: Agent['displayName']): string {
  return parseFirstName(displayName) ?? displayName;
}

/** The first letters of the first and last word, or an empty string for a name without letters. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
