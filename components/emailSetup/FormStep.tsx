import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';

interface FormStepProps {
  stepNumber: number;
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormStep({ stepNumber, title, hint, children }: FormStepProps): ReactElement {
  return (
    <View className="mt-2 gap-3">
      <View className="flex-row items-center gap-2.5">
        <StepNumber value={stepNumber} />
        <Text role="heading" variant="message" weight="semibold" className="flex-1">
          {title}
        </Text>
      </View>
      {hint !== undefined && (
        <Text variant="control" weight="regular" color="muted">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}
