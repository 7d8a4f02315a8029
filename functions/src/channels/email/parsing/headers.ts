import { normalizeEmail } from '@/domain/rules/addresses';
import { toSingleLine } from '@/domain/rules/replySubject';
import type { ParsedMail } from 'mailparser';

import {
  MAX_INBOUND_SUBJECT_LENGTH,
  MAX_MESSAGE_ID_LENGTH,
  MAX_REFERENCE_COUNT,
  truncateText,
} from '../limits';

/** Printable ASCII in angle brackets, which is safe to repeat in the header of a reply. */
const MESSAGE_ID_PATTERN = /<[!-;=?-~]+>/g;
const ADDRESS_PATTERN = /(?<![\w.+=-])[\w.+=-]{1,64}@[\w-]{1,63}(\.[\w-]{1,63}){1,5}/g;

/** The unparsed value of the first header `name` (lowercase), or null if there is none. */
export function findHeader(mail: ParsedMail, name: string): string | null {
  const line = mail.headerLines.find(({ key }) => key === name)?.line;
  if (line === undefined) {
    return null;
  }
  // The parser keeps a raw line as one character per byte.
  return toSingleLine(Buffer.from(line.slice(line.indexOf(':') + 1), 'latin1').toString());
}

export function hasContentType(mail: ParsedMail, mimeType: string): boolean {
  return findHeader(mail, 'content-type')?.toLowerCase().startsWith(mimeType) ?? false;
}

/** One line of at most `maxLength`, without control characters or overrides of text direction. */
export function cleanHeaderText(text: string, maxLength: number): string {
  const line = toSingleLine(text.replace(/\p{Cc}/gu, ' ').replace(/\p{Bidi_Control}/gu, ''));
  return truncateText(line, maxLength).trimEnd().toWellFormed();
}

export function readSubject(mail: ParsedMail): string {
  return cleanHeaderText(mail.subject ?? '', MAX_INBOUND_SUBJECT_LENGTH);
}

/** The distinct addresses in free text, normalized. */
export function listAddresses(text: string): string[] {
  return [...new Set(text.match(ADDRESS_PATTERN)?.map(normalizeEmail))];
}

export function listMessageIds(headerValue: string | string[] | undefined): string[] {
  const messageIds = [headerValue ?? []].flat().join(' ').match(MESSAGE_ID_PATTERN) ?? [];
  return messageIds.filter((messageId) => messageId.length <= MAX_MESSAGE_ID_LENGTH);
}

/** RFC 5322, section 3.6.4: In-Reply-To takes the place of missing References. */
export function readReferences(mail: ParsedMail): string[] {
  return listMessageIds(mail.references ?? mail.inReplyTo).slice(-MAX_REFERENCE_COUNT);
}
