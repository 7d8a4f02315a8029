import type { EmailDraft } from '@/functions/src/channels/email/outbound/composeEmail';

import { CUSTOMER_EMAIL } from './customers';

type MimeHeaders = Record<string, string | null>;

/** A header whose value is null is left out. */
export function buildMimePart(headers: MimeHeaders, body: string): string {
  const headerLines = Object.entries(headers)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}\r\n`);
  return `${headerLines.join('')}\r\n${body}`;
}

/** The source of a mail from the customer. */
export function buildMime(headers: MimeHeaders = {}, body = 'Where is my order?'): string {
  return buildMimePart({ From: CUSTOMER_EMAIL, Subject: 'Order 10517', ...headers }, body);
}

export function buildMultipart(contentType: string, parts: string[], headers: MimeHeaders = {}) {
  const body = `${parts.map((part) => `--part\r\n${part}\r\n`).join('')}--part--\r\n`;
  return buildMime({ ...headers, 'Content-Type': `${contentType}; boundary=part` }, body);
}

export function buildEmailDraft(fields: Partial<EmailDraft> = {}): EmailDraft {
  return {
    attempt: { workspaceId: 'nordlicht', id: 'reply', attemptNumber: 1 },
    to: CUSTOMER_EMAIL,
    subject: 'Re: Order 10517',
    text: 'It ships today.',
    references: [],
    files: [],
    isAutomatic: false,
    ...fields,
  };
}
