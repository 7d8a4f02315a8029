import type { Template } from '../models/template';

export const FIRST_NAME_PLACEHOLDER = 'first_name';

const PLACEHOLDER_PATTERN = /\{\{ *(\w+) *\}\}/g;

/** The placeholder names in `body`, once each, in order of appearance. */
export function listPlaceholders(body: string): string[] {
  const names = Array.from(body.matchAll(PLACEHOLDER_PATTERN), ([, name = '']) => name);
  return [...new Set(names)];
}

/** WhatsApp refuses parameter values with line breaks, tabs or runs of spaces. */
export function getPlaceholderValue(values: Record<string, string>, name: string): string {
  const value = Object.hasOwn(values, name) ? values[name] : undefined;
  return (value ?? '').replace(/\s+/g, ' ').trim();
}

export function listMissingPlaceholders(body: string, values: Record<string, string>): string[] {
  return listPlaceholders(body).filter((name) => getPlaceholderValue(values, name) === '');
}

/** Placeholders without a value stay as they are. */
export function fillPlaceholders(body: string, values: Record<string, string>): string {
  return body.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name: string) => getPlaceholderValue(values, name) || placeholder,
  );
}

/** True if WhatsApp accepts `template` outside the 24-hour window. */
export function isSendableWhatsappTemplate(template: Template): boolean {
  return (
    template.channel === 'whatsapp' &&
    template.approval === 'approved' &&
    !template.hasUnsupportedParameters
  );
}
