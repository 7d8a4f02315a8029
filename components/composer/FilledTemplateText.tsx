import type { ReactElement } from 'react';

import { getPlaceholderValue } from '@/domain/rules/placeholders';
import { formatPlaceholderLabel } from '@/lib/formatTemplates';

import { TemplateText } from '../templates/TemplateText';
import type { TextProps } from '../ui/Text';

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
  return (
    <TemplateText
      {...textProps}
      body={body}
      placeholderColor="accent"
      formatPlaceholder={(name) =>
        getPlaceholderValue(parameters, name) || `[${formatPlaceholderLabel(name)}]`
      }
    />
  );
}
