import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '../ui/IconTile';

const CARDS = [
  { channel: 'whatsapp', left: 4, top: 22 },
  { channel: 'email', left: 52, top: 64 },
  { channel: 'phone', left: 20, top: 106 },
] as const;

/** One small message card per channel, on a sage circle. */
export function ChannelsIllustration(): ReactElement {
  return (
    <View aria-hidden className="mb-3 h-[168px] w-[204px] items-center">
      <View className="size-[168px] rounded-full bg-accent-tint" />
      {CARDS.map(({ channel, left, top }) => (
        <View
          key={channel}
          className="absolute h-10 w-[150px] flex-row items-center gap-2 rounded-field border border-border bg-surface px-1.5"
          style={{ left, top }}
        >
          <IconTile icon={channel} size={26} />
          <View className="gap-1.5">
            <View className="h-[5px] w-[52px] rounded-full bg-muted opacity-30" />
            <View className="h-[5px] w-[88px] rounded-full bg-border" />
          </View>
        </View>
      ))}
    </View>
  );
}
