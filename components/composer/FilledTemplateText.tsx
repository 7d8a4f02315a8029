import type { ReactElement } from 'react';

import { fillPlaceholders, listMissingPlaceholders } from '@/domain/rules/placeholders';
import { formatPlaceholderLabel } from '@/lib/formatTemplates';

import { Text, type TextProps } from '../ui/Text';

interface FilledTemplateTextProps extends TextProps {
  body: string;
  parameters: Record<string, string>;
}

/** A template's text as the customer will read it. Open placeholders stand in brackets. */
export function FilledTemplateText({
  body,
  parameters,
  ...textProps
}: FilledTemplateTextProps): ReactElement {
  const openValues = Object.fromEntries(
    listMissingPlaceholders(body, parameters).map((name) => [
      name,
      `[${formatPlaceholderLabel(name)}]`,
    ]),
  );
  return <Text {...textProps}>{fillPlaceholders(body, { ...parameters, ...openValues })}</Text>;
}
