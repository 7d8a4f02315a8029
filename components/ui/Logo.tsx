import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** A speech bubble holding three lines that narrow into one. It stands on a `SagePanel`. */
export function Logo({ size = 44 }: { size?: number }): ReactElement {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M14 6h20a11 11 0 0 1 11 11v14a11 11 0 0 1-11 11H6a3 3 0 0 1-3-3V17A11 11 0 0 1 14 6Z"
        fill={colors['on-panel']}
      />
      <Path
        d="M13 16h22M17 24h14M21.5 32h5"
        stroke={colors.panel}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
