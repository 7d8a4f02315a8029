import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

export function TeamSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="w-full max-w-readable gap-4 self-center p-4">
        <View className="h-24 rounded-card bg-border" />
        <View className="min-h-field rounded-field bg-border" />
        <View className="h-3.5 w-1/4 rounded-full bg-border" />
        <View className="h-44 rounded-card bg-border" />
      </View>
    </Skeleton>
  );
}
