import { z } from 'zod';

import type { Template } from '@/domain/models/template';
import { formatIdentifier, SUGGESTED_PLACEHOLDERS } from '@/domain/rules/templateExamples';
import { isPositionalPlaceholder } from '@/domain/rules/whatsappTemplates';

import { i18n } from './i18n';

/** WhatsApp's codes for the languages that the editor offers. */
export const TEMPLATE_LANGUAGES = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'nl',
  'pl',
  'pt_PT',
  'tr',
] as const;

const reasonCodeSchema = z
  .enum([
    'ABUSIVE_CONTENT',
    'INCORRECT_CATEGORY',
    'INVALID_FORMAT',
    'PROMOTIONAL',
    'SCAM',
    'TAG_CONTENT_MISMATCH',
    'PAUSED',
    'DISABLED',
    'NONE',
  ])
  .catch('NONE');

export function formatPlaceholderLabel(name: string): string {
  const suggestion = SUGGESTED_PLACEHOLDERS.find((placeholder) => placeholder.name === name);
  if (suggestion !== undefined) {
    return i18n.t(`templates.placeholders.${suggestion.name}`);
  }
  return isPositionalPlaceholder(name)
    ? i18n.t('templates.positionalPlaceholder', { position: name })
    : formatIdentifier(name);
}

/** "WhatsApp · German". Regional variants, such as "en_US", take the name of their language. */
export function formatTemplateChannel({ channel, language }: Template): string {
  const channelName = i18n.t(`common.channel.${channel}`);
  const code = TEMPLATE_LANGUAGES.find((known) => known.split('_')[0] === language.split('_')[0]);
  return channel === 'whatsapp' && code !== undefined
    ? `${channelName} · ${i18n.t(`templates.languages.${code}`)}`
    : channelName;
}

export function formatRejectionReason(reason: Template['rejectionReason']): string {
  const isExplanation = reason !== null && !/^[A-Z_]+$/.test(reason);
  return isExplanation
    ? i18n.t('templates.rejectionExplanation', { explanation: reason })
    : i18n.t(`templates.rejectionReasons.${reasonCodeSchema.parse(reason)}`);
}
