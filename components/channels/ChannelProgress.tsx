import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel } from '@/domain/models/channel';
import { channelTypeSchema } from '@/domain/models/common';

import { SagePanel } from '../ui/SagePanel';
import { Text } from '../ui/Text';

export function ChannelProgress({ channels }: { channels: Channel[] }): ReactElement {
  const { t } = useTranslation();
  const channelTypes = channelTypeSchema.options;
  const connectedCount = channels.filter(({ state }) => state === 'connected').length;

  return (
    <SagePanel>
      <Text variant="heading" color="on-panel">
        {t('channels.progress', { connectedCount, channelCount: channelTypes.length })}
      </Text>
      <Text color="on-panel-muted" className="mt-0.5">
        {t('channels.tagline')}
      </Text>
      <View aria-hidden className="mt-3 flex-row gap-1.5">
        {channelTypes.map((channelType, index) => (
          <View
            key={channelType}
            className={`h-1.5 flex-1 rounded-full ${index < connectedCount ? 'bg-on-panel' : 'bg-panel-chip'}`}
          />
        ))}
      </View>
    </SagePanel>
  );
}
