import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import type { Direction } from '@/domain/models/common';

const SEEK_STEP_SEC = 5;

const CLASS_NAMES = {
  inbound: { track: 'bg-border', progress: 'bg-accent' },
  outbound: { track: 'bg-panel-chip', progress: 'bg-on-panel' },
};

interface SeekBarProps {
  direction: Direction;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({
  direction,
  positionSec,
  durationSec,
  onSeek,
}: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const percent = durationSec > 0 ? (positionSec / durationSec) * 100 : 0;

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    onSeek((nativeEvent.locationX / width) * durationSec);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('attachments.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(positionSec)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(positionSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => durationSec > 0}
      onResponderRelease={seekToTouch}
      className="min-h-touch flex-1 justify-center"
    >
      <View
        className={`h-1 overflow-hidden rounded-full ${CLASS_NAMES[direction].track}`}
        style={{ pointerEvents: 'none' }}
      >
        <View
          className={`h-1 ${CLASS_NAMES[direction].progress}`}
          style={{ width: `${percent}%` }}
        />
      </View>
    </View>
  );
}
