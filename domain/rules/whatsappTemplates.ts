import { listPlaceholders } from './placeholders';
import type { Template } from '../models/template';

/** Templates made elsewhere may number their placeholders: {{1}}, {{2}}. */
export function isPositionalPlaceholder(name: string): boolean {
  return /^\d+$/.test(name);
}

/** The placeholder names in the order in which WhatsApp expects their values. */
export function listTemplateParameters(body: string): string[] {
  const names = listPlaceholders(body);
  return names.every(isPositionalPlaceholder)
    ? names.sort((first, second) => Number(first) - Number(second))
    : names;
}

/** WhatsApp refuses edits during a review. A header's or button's example cannot be submitted again. */
export function isTemplateBodyLocked(template: Template): boolean {
  return template.approval === 'pending' || template.hasUnsupportedParameters;
}
