import { cleanTypedText } from './addresses';

export const APP_LINK_PREFIX = 'tresen://';

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** "7K2M9QXD4TBR" becomes "7K2M-9QXD-4TBR", the form in which a code is shown and hashed. */
export function formatInviteCode(characters: string): string {
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

export function createInviteLink(code: string): string {
  return `${APP_LINK_PREFIX}join/${code}`;
}

/** Accepts a code in any case and grouping, or any text with its link. Returns null for other input. */
export function parseInviteCode(input: string): string | null {
  const text = cleanTypedText(input);
  const characters = (/\bjoin\/([\w-]+)/i.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[\s‐‑–—-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return INVITE_CODE_PATTERN.test(characters) ? formatInviteCode(characters) : null;
}
