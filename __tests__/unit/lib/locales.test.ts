import { de } from '@/locales/de';
import { en } from '@/locales/en';

/** The placeholder names of every text, by its dotted key. */
function listPlaceholdersByKey(texts: object, prefix = ''): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{\w+/g))].sort()]]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in English and German', () => {
  expect(Object.fromEntries(listPlaceholdersByKey(de))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(en)),
  );
});
