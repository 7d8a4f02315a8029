import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneSetupForm } from '@/components/calls/PhoneSetupForm';
import { ChannelsLoader } from '@/components/channels/ChannelsLoader';
import { Screen } from '@/components/ui/Screen';

export function PhoneSetupScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.channel.phone')}>
      <ChannelsLoader>
        {(channels) => <PhoneSetupForm channel={channels.find(({ type }) => type === 'phone')} />}
      </ChannelsLoader>
    </Screen>
  );
}
