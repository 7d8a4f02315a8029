import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { TONES, type Tone } from '@/lib/tokens';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 999;

/** Shows nothing for zero. */
export function CountBadge({
  count,
  tone = 'solid',
}: {
  count: number;
  tone?: Tone;
}): ReactElement | null {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  if (count === 0) {
    return null;
  }
  return (
    <View
      className="min-h-5 min-w-5 items-center justify-center rounded-full px-1.5"
      style={{ backgroundColor: colors[background] }}
    >
      <Text variant="label" color={foreground}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
