import type { ReactElement } from 'react';

import { normalizeTemplateBody, splitTemplateBody } from '@/domain/rules/templateValidation';
import type { ColorName } from '@/lib/tokens';

import { Text, type TextProps } from '../ui/Text';

interface TemplateTextProps extends TextProps {
  body: string;
  formatPlaceholder: (name: string) => string;
  placeholderColor: ColorName;
}

/** A template's body, with each placeholder replaced and emphasized. */
export function TemplateText({
  body,
  formatPlaceholder,
  placeholderColor,
  ...textProps
}: TemplateTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {splitTemplateBody(normalizeTemplateBody(body)).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={textProps.variant} weight="semibold" color={placeholderColor}>
            {formatPlaceholder(part)}
          </Text>
        ),
      )}
    </Text>
  );
}
