import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';

const ROW_COUNT = 7;

/** The loading state of a list of people. */
export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View
          key={index}
          className="min-h-row w-full max-w-readable flex-row items-center gap-3.5 self-center px-4"
        >
          <View className="size-[46px] rounded-full bg-border" />
          <View className="flex-1 gap-2.5">
            <View
              className={`h-3.5 rounded-full bg-border ${index % 2 === 0 ? 'w-2/5' : 'w-1/2'}`}
            />
            <View className={`h-3 rounded-full bg-border ${index % 3 === 0 ? 'w-4/5' : 'w-2/3'}`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
