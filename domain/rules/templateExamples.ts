import { isPositionalPlaceholder } from './whatsappTemplates';

/** The placeholders that the editor offers. The preview and WhatsApp's reviewers see their examples. */
export const SUGGESTED_PLACEHOLDERS = [
  { name: 'first_name', example: 'Mara' },
  { name: 'order_number', example: '10517' },
  { name: 'tracking_link', example: 'https://example.com/10517' },
  { name: 'amount', example: '49 €' },
] as const;

/** "order_confirmation" becomes "Order confirmation". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/_+/g, ' ').trim() || identifier;
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getExampleValue(name: string): string {
  const suggestion = SUGGESTED_PLACEHOLDERS.find((placeholder) => placeholder.name === name);
  return (
    suggestion?.example ?? (isPositionalPlaceholder(name) ? `[${name}]` : formatIdentifier(name))
  );
}
