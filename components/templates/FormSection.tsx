import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface FormSectionProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** Gives content other than a text field the same label and hint. */
export function FormSection({ label, hint, children }: FormSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="control" weight="semibold" color="muted" className="px-0.5">
        {label}
      </Text>
      {children}
      {hint !== undefined && (
        <Text variant="caption" color="muted" className="px-0.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
