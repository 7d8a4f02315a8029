import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMember } from '@/hooks/session/useMember';

import { Text } from './Text';

/** The header of a tab: the shop's name above a large title. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const { workspace } = useMember();

  return (
    <View className="flex-row items-center gap-3 pb-3 pl-4 pr-3.5 pt-3">
      <View className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {workspace.name}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}
