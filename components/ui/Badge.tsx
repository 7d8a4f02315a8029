import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { TONES, type Tone } from '@/lib/tokens';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text variant="label" color={foreground} numberOfLines={2} className="shrink">
        {label}
      </Text>
    </View>
  );
}
