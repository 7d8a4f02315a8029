import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelsLoader } from '@/components/channels/ChannelsLoader';
import { EmailSetupForm } from '@/components/emailSetup/EmailSetupForm';
import { Screen } from '@/components/ui/Screen';

export function EmailSetupScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('channels.emailSetup.title')}>
      <ChannelsLoader>
        {(channels) => <EmailSetupForm channel={channels.find(({ type }) => type === 'email')} />}
      </ChannelsLoader>
    </Screen>
  );
}
