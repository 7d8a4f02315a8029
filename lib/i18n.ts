import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { AppError, errorCodeSchema } from '@/domain/errors';
import { localeSchema, type Locale } from '@/domain/models/common';
import { de } from '@/locales/de';
import { en } from '@/locales/en';

const localeWithFallbackSchema = localeSchema.catch('en');

export function getDeviceLocale(): Locale {
  return localeWithFallbackSchema.parse(getLocales()[0]?.languageCode);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export function getCurrentLocale(): Locale {
  return localeWithFallbackSchema.parse(i18n.language);
}

/** The text that tells the user why `error` happened. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof AppError)) {
    return i18n.t('errors.unexpected');
  }
  return i18n.t(`errors.${error.code}`, { replace: error.parameters });
}

/** The text for a zod issue whose message is an `ErrorCode`. */
export function getFieldErrorText(issueMessage: string | undefined): string {
  return i18n.t(`errors.${errorCodeSchema.catch('invalid_request').parse(issueMessage)}`);
}
