import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@/domain/rules/sendValidation';

// Together these keep a message document under 500 KB, half of what Firestore allows.

export const MAX_EMAIL_BYTES = 50 * 1024 * 1024;
export const MAX_TEXT_CHARACTERS = MAX_BODY_LENGTH.email;
/** Leaves room for the prefix of the reply's subject. */
export const MAX_INBOUND_SUBJECT_LENGTH = MAX_SUBJECT_LENGTH - 'Re: '.length;
export const MAX_SENDER_NAME_LENGTH = 100;
export const MAX_MESSAGE_ID_LENGTH = 900;
export const MAX_REFERENCE_COUNT = 19;
export const MAX_FILE_COUNT = 50;

/** Shortens `text` to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
