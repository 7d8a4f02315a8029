import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function StepNumber({ value }: { value: number }): ReactElement {
  return (
    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-tint">
      <Text variant="control" weight="semibold" color="accent">
        {value}
      </Text>
    </View>
  );
}
