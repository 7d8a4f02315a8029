import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { LOGO_BUBBLE_PATH, LOGO_LINES_PATH } from '@/lib/logoPaths';

/** The logo, in the colors for a `SagePanel`. */
export function Logo({ size = 44 }: { size?: number }): ReactElement {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={LOGO_BUBBLE_PATH} fill={colors['on-panel']} />
      <Path d={LOGO_LINES_PATH} stroke={colors.panel} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
