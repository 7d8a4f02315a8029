import { MAX_EMAIL_LENGTH, normalizeEmail } from '@/domain/rules/addresses';
import { parseAddressHeader, type EmailAddress, type ParsedMail } from 'mailparser';

import { cleanHeaderText, findHeader, listAddresses } from './headers';
import type { EmailSender } from './parsedEmail';
import { MAX_SENDER_NAME_LENGTH } from '../limits';

/** Looser than the rule for typed input: any address that a reply could reach identifies a contact. */
const ADDRESS_PATTERN = /^[^\s<>\p{Cc}]+@[^\s<>@\p{Cc}]+$/u;

interface Mailbox {
  address: string;
  name: string;
}

function listMailboxes(entries: EmailAddress[]): Mailbox[] {
  return entries
    .flatMap((entry) => entry.group ?? [entry])
    .map(({ address = '', name }) => ({ address: normalizeEmail(address), name }))
    .filter(({ address }) => address.length <= MAX_EMAIL_LENGTH && ADDRESS_PATTERN.test(address));
}

function readMailboxes(mail: ParsedMail, headerName: string): Mailbox[] {
  const value = findHeader(mail, headerName) ?? '';
  const mailboxes = listMailboxes(parseAddressHeader(value).value);
  if (mailboxes.length > 0) {
    return mailboxes;
  }
  // Obsolete syntax allows comments and spaces inside an address, and some senders omit commas.
  const bareValue = value.replace(/\([^()]*\)/g, '').replace(/ ?([.@]) ?/g, '$1');
  return listMailboxes(listAddresses(bareValue).map((address) => ({ address, name: '' })));
}

/**
 * Reply-To comes first: contact forms and marketplaces send every customer's mail from one address.
 * A Reply-To that names the shop itself would make replies loop, so it is ignored.
 */
export function readSender(mail: ParsedMail, shopAddress: string | null): EmailSender {
  const [from] = [...readMailboxes(mail, 'from'), ...readMailboxes(mail, 'sender')];
  const replyTo = readMailboxes(mail, 'reply-to').find(({ address }) => address !== shopAddress);
  const contact = replyTo ?? from;
  const fromName = contact?.address === from?.address ? mail.from?.value[0]?.name : undefined;
  const name = cleanHeaderText(contact?.name || (fromName ?? ''), MAX_SENDER_NAME_LENGTH);
  return {
    fromAddress: from?.address ?? null,
    contactAddress: contact?.address ?? null,
    contactName: name === '' || listAddresses(name).length > 0 ? null : name,
  };
}
