import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

export function TimelineSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end">
      <Skeleton>
        <View className="gap-4 p-4">
          <View className="h-16 w-3/5 rounded-bubble rounded-bl-tail bg-border" />
          <View className="h-11 w-1/2 self-end rounded-bubble rounded-br-tail bg-border" />
          <View className="h-24 w-3/4 rounded-bubble rounded-bl-tail bg-border" />
          <View className="h-16 w-2/3 self-end rounded-bubble rounded-br-tail bg-border" />
        </View>
      </Skeleton>
    </View>
  );
}
