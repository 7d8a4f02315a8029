import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BUBBLE_COLORS, type BubbleKind } from './Bubble';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The small line at the top of a bubble that says what kind of entry it is. */
export function BubbleLabel({
  kind,
  icon,
  label,
}: {
  kind: BubbleKind;
  icon: IconSource;
  label: string;
}): ReactElement {
  const color = BUBBLE_COLORS[kind].muted;

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={12} color={color} />
      <Text
        variant="caption"
        weight={kind === 'note' ? 'semibold' : 'medium'}
        color={color}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
