import type { ReactElement } from 'react';

import {
  fillPlaceholders,
  FIRST_NAME_PLACEHOLDER,
  listMissingPlaceholders,
} from '@/domain/rules/placeholders';
import { i18n } from '@/lib/i18n';

import { Text, type TextProps } from '../ui/Text';

/** "order_number" becomes "Order number", and the positional "2" becomes "Value 2". */
export function formatPlaceholderName(name: string): string {
  if (name === FIRST_NAME_PLACEHOLDER) {
    return i18n.t('composer.firstName');
  }
  if (/^\d+$/.test(name)) {
    return i18n.t('composer.positionalValue', { position: name });
  }
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
}

interface TemplatePreviewProps extends TextProps {
  body: string;
  parameters: Record<string, string>;
}

/** A template's text as the customer will read it. Open placeholders stand in brackets. */
export function TemplatePreview({
  body,
  parameters,
  ...textProps
}: TemplatePreviewProps): ReactElement {
  const openValues = Object.fromEntries(
    listMissingPlaceholders(body, parameters).map((name) => [
      name,
      `[${formatPlaceholderName(name)}]`,
    ]),
  );
  return <Text {...textProps}>{fillPlaceholders(body, { ...parameters, ...openValues })}</Text>;
}
