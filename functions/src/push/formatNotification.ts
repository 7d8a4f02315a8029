import type { Locale } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import type { EntryPreview } from '@/domain/models/conversation';
import { getContactDisplayName, hasGeneratedName } from '@/domain/rules/contactNames';
import { createSnippet } from '@/domain/rules/conversationSummary';
import germanTexts from '@/locales/de/push.json';
import englishTexts from '@/locales/en/push.json';

import type { PushNotification } from './gatewayNotification';

const TEXTS: Record<Locale, typeof englishTexts> = { en: englishTexts, de: germanTexts };

export type NotifiedEntry = Pick<EntryPreview, 'kind' | 'channel' | 'snippet'>;

export function formatNotification(
  locale: Locale,
  contact: Contact,
  { kind, channel, snippet }: NotifiedEntry,
): Pick<PushNotification, 'title' | 'text'> {
  const texts = TEXTS[locale];
  const profileName = hasGeneratedName(contact) ? contact.profileName : null;
  const name = profileName ?? getContactDisplayName(contact) ?? texts.unknownContact[channel];
  // A sender chooses the length of their name, and a payload holds 4,096 bytes.
  return { title: createSnippet(name), text: snippet || texts.entry[kind] };
}
