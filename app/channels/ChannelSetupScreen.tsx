import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChannelCard } from '@/components/channels/ChannelCard';
import { ChannelProgress } from '@/components/channels/ChannelProgress';
import { ChannelsLoader } from '@/components/channels/ChannelsLoader';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { channelTypeSchema } from '@/domain/models/common';

import type { ScreenProps } from '../navigation/stack';

const SETUP_ROUTES = {
  whatsapp: 'WhatsappSetup',
  email: 'EmailSetup',
  phone: 'PhoneSetup',
} as const;

export function ChannelSetupScreen({ navigation }: ScreenProps<'ChannelSetup'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('channels.title')} background="canvas">
      <ChannelsLoader>
        {(channels) => (
          <ScrollContent>
            <OfflineNotice />
            <View className="gap-3">
              <ChannelProgress channels={channels} />
              {channelTypeSchema.options.map((channelType) => (
                <ChannelCard
                  key={channelType}
                  channelType={channelType}
                  channel={channels.find(({ type }) => type === channelType)}
                  onOpen={() => navigation.navigate(SETUP_ROUTES[channelType])}
                />
              ))}
            </View>
          </ScrollContent>
        )}
      </ChannelsLoader>
    </Screen>
  );
}
