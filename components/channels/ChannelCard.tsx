import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel, ChannelState } from '@/domain/models/channel';
import type { ChannelType } from '@/domain/models/common';
import { formatAddress } from '@/domain/rules/addresses';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Tone } from '@/lib/tokens';

import { ChannelActivity } from './ChannelActivity';
import { ChannelNextStep } from './ChannelNextStep';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATE_TONES: Record<ChannelState, Tone> = {
  not_connected: 'neutral',
  pending: 'warning',
  connected: 'accent',
  error: 'error',
};

interface ChannelCardProps {
  channelType: ChannelType;
  /** Undefined for a channel that was never set up. */
  channel: Channel | undefined;
  onOpen: () => void;
}

export function ChannelCard({ channelType, channel, onOpen }: ChannelCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const state = channel?.state ?? 'not_connected';
  const title = t(`common.channel.${channelType}`);
  const stateLabel = t(`channels.state.${state}`);
  const subtitle =
    channel === undefined || state === 'not_connected'
      ? t(`channels.purpose.${channelType}`)
      : formatAddress(channel.address);
  const badge = <Badge label={stateLabel} tone={STATE_TONES[state]} />;

  return (
    <Card>
      <Touchable
        aria-label={[title, stateLabel, subtitle].join(', ')}
        onPress={() => onOpen()}
        className="gap-3 p-4"
      >
        <View className="flex-row items-center gap-3">
          <IconTile icon={channelType} size={44} />
          <View className="flex-1 items-start">
            <Text variant="message" weight="semibold">
              {title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
            {isNarrow && <View className="mt-1.5">{badge}</View>}
          </View>
          {!isNarrow && badge}
        </View>
        {channel?.state === 'connected' && <ChannelActivity channel={channel} />}
      </Touchable>
      {state !== 'connected' && (
        <View className="-mt-1 gap-3 px-4 pb-4">
          <ChannelNextStep channelType={channelType} channel={channel} onPress={onOpen} />
        </View>
      )}
    </Card>
  );
}
