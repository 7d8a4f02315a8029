import { listPlaceholders } from './placeholders';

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
