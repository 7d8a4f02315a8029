import { foldText } from './search';
import { countCharacters, MAX_BODY_LENGTH } from './sendValidation';
import { listTemplateParameters } from './whatsappTemplates';
import type { TextChannelType } from '../models/common';
import type { Template } from '../models/template';

export const MAX_TEMPLATE_LENGTH: Record<TextChannelType, number> = {
  whatsapp: 1024,
  email: MAX_BODY_LENGTH.email,
};

export const TEMPLATE_BODY_ERROR_CODES = [
  'template_placeholder_malformed',
  'template_placeholder_at_edge',
  'template_placeholders_adjacent',
  'template_text_too_short',
] as const;

type TemplateBodyError = (typeof TEMPLATE_BODY_ERROR_CODES)[number] | 'too_long';

/** Writes each placeholder in the one form that WhatsApp accepts: "{{ First name }}" as "{{first_name}}". */
export function normalizeTemplateBody(body: string): string {
  return body
    .replace(/\r\n?/g, '\n')
    .replace(
      /\{\{([^{}\n]+)\}\}/g,
      (_, name: string) => `{{${foldText(name).replace(/[\s-]+/g, '_')}}}`,
    )
    .trim();
}

/** Splits a normalized body. Even indexes hold text, and odd indexes hold placeholder names. */
export function splitTemplateBody(body: string): string[] {
  return body.split(/\{\{(\w+)\}\}/);
}

/** True if WhatsApp already holds `template` with this `body`. */
export function isSubmittedBody(template: Template | null, body: string): boolean {
  return (
    template !== null &&
    template.providerTemplateId !== null &&
    normalizeTemplateBody(template.body) === normalizeTemplateBody(body)
  );
}

function hasValidParameterNames(body: string): boolean {
  const names = listTemplateParameters(body);
  return (
    names.every((name) => /^[a-z_]+$/.test(name)) ||
    names.every((name, index) => name === String(index + 1))
  );
}

/** `texts` are the parts of a body before, between and after its placeholders. */
function findWhatsappLayoutError(texts: string[]): TemplateBodyError | null {
  const placeholderCount = texts.length - 1;
  if (placeholderCount === 0) {
    return null;
  }
  if (texts[0] === '' || texts.at(-1) === '') {
    return 'template_placeholder_at_edge';
  }
  if (texts.some((text) => text.trim() === '')) {
    return 'template_placeholders_adjacent';
  }
  // Meta publishes no ratio. Its partners report two words per placeholder, plus one.
  const wordCount = texts.join(' ').trim().split(/\s+/).length;
  return wordCount > 2 * placeholderCount ? null : 'template_text_too_short';
}

/** Checks a normalized body. One that WhatsApp already holds as `template` is not checked again. */
export function findTemplateBodyError(
  { channel, body }: Pick<Template, 'channel' | 'body'>,
  template: Template | null,
): TemplateBodyError | null {
  if (isSubmittedBody(template, body)) {
    return null;
  }
  if (countCharacters(body) > MAX_TEMPLATE_LENGTH[channel]) {
    return 'too_long';
  }
  const texts = splitTemplateBody(body).filter((_, index) => index % 2 === 0);
  const hasStrayBraces = texts.some((text) => /\{\{|\}\}|\{\w+\}/.test(text));
  if (hasStrayBraces || (channel === 'whatsapp' && !hasValidParameterNames(body))) {
    return 'template_placeholder_malformed';
  }
  return channel === 'whatsapp' ? findWhatsappLayoutError(texts) : null;
}
