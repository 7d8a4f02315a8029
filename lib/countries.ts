import { getLocales } from 'expo-localization';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js';

import { countryCodeSchema } from '@/domain/models/workspace';
import { foldText } from '@/domain/rules/search';
import de from '@/locales/de/countries.json';
import en from '@/locales/en/countries.json';

import { getCurrentLocale } from './i18n';

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES = { en, de };

/** Maps "A" to U+1F1E6. Two such regional indicators form a flag. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;

export interface Country {
  code: CountryCode;
  name: string;
  flag: string;
  callingCode: string;
}

export function getDeviceCountry(): CountryCode {
  return countryCodeSchema.catch('DE').parse(getLocales()[0]?.regionCode);
}

export function getCountry(code: CountryCode): Country {
  const name = COUNTRY_NAMES[getCurrentLocale()][code];
  const flag = code.replace(/./g, (letter) =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
  return { code, name, flag, callingCode: `+${getCountryCallingCode(code)}` };
}

/** The countries whose name, ISO code or calling code contains `query`, in alphabetical order. */
export function searchCountries(query: string): Country[] {
  const searchTerm = foldText(query).replace(/^00/, '+');
  const collator = new Intl.Collator(getCurrentLocale());
  return getCountries()
    .map(getCountry)
    .filter(({ code, name, callingCode }) =>
      foldText(`${name} ${code} ${callingCode}`).includes(searchTerm),
    )
    .sort((first, second) => collator.compare(first.name, second.name));
}
