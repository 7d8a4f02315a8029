import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { TONES, type Tone } from '@/lib/tokens';

import { Icon, type IconSource } from './Icon';

interface IconTileProps {
  icon: IconSource;
  /** Defaults to the channel's tone for a channel icon, otherwise to `accent`. */
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = typeof icon === 'string' ? icon : 'accent',
  size = 36,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}
