import type { EmailThread } from '../models/conversation';

const REPLY_PREFIX_PATTERN = /^(?:(?:re|aw|antw|antwort|sv)(?:\[\d+\])? ?: ?)+/i;

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function isReplySubject(subject: string): boolean {
  return REPLY_PREFIX_PATTERN.test(toSingleLine(subject));
}

function removeReplyPrefixes(subject: string): string {
  return toSingleLine(subject).replace(REPLY_PREFIX_PATTERN, '');
}

export function createReplySubject(priorSubject: string): string {
  return `Re: ${removeReplyPrefixes(priorSubject)}`.trim();
}

export function isSameSubject(first: string, second: string): boolean {
  return removeReplyPrefixes(first) === removeReplyPrefixes(second);
}

/** The References of an e-mail with `subject`. Another subject starts a new thread. */
export function listReplyReferences(thread: EmailThread | null, subject: string): string[] {
  return thread !== null && isSameSubject(thread.subject, subject) ? thread.messageIds : [];
}
