import { cleanTypedText, isProviderUserId, parseTypedEmail } from './addresses';
import type { Contact } from '../models/contact';

const MAX_SEARCH_TERM_COUNT = 8;
const NUMBER_PATTERN = /^[\s()+./\p{Pd}]*\d[\d\s()+./\p{Pd}]*$/u;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Lowercase and without diacritics: "Müller" becomes "muller". */
export function foldText(text: string): string {
  return cleanTypedText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** A number query has only digits, so the tag "10-517" is also stored as "10517". */
function removeDigitSeparators(text: string): string {
  return text.replace(/(\d)[\s()+./\p{Pd}]+(?=\d)/gu, '$1');
}

/** "Müller" and "Mueller" both have the spellings "muller" and "mueller". The "ue" of "Bauer" is no umlaut. */
function listSpellings(text: string): string[] {
  const foldedText = foldText(text);
  const expandedText = foldText(text.normalize('NFC').replace(/[äöü]/gi, '$&e'));
  const contractedText = foldedText.replace(/(a|o|(?:^|[^aeq])u)e/g, '$1');
  return [foldedText, expandedText, contractedText, removeDigitSeparators(foldedText)];
}

/** The text in which `parseSearchQuery`'s terms are looked up as substrings. */
export function createSearchText(contact: Contact): string {
  const addresses = contact.identities.map((identity) => identity.address);
  const fields = [
    contact.name,
    contact.profileName ?? '',
    contact.company ?? '',
    ...contact.tags,
    ...addresses,
  ];
  const spellings = fields.filter((field) => !isProviderUserId(field)).flatMap(listSpellings);
  return [...new Set(spellings)].join(' ');
}

/** Each spelling costs a scan of all contacts, so the variants are in the search text and not here. */
function normalizeTerm(term: string): string {
  if (!NUMBER_PATTERN.test(term)) {
    return foldText(term);
  }
  // "0151 …" and "0049 151 …" are stored as "+49151…".
  const digits = term.replace('(0)', '').replace(/\D/g, '');
  return digits.replace(/^0{1,2}(?=[1-9])/, '');
}

/**
 * A contact matches if its search text contains every returned term. The longest term comes first,
 * since it excludes the most contacts.
 */
export function parseSearchQuery(query: string): string[] {
  const text = parseTypedEmail(query) ?? cleanTypedText(query);
  const terms = NUMBER_PATTERN.test(text) ? [text] : text.split(/,?\s+|,$/);
  return [...new Set(terms)]
    .filter((term) => term !== '')
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map(normalizeTerm);
}
