import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { ConnectionDetails } from '@/components/whatsappSetup/ConnectionDetails';
import { CredentialsForm } from '@/components/whatsappSetup/CredentialsForm';
import { SetupStatus } from '@/components/whatsappSetup/SetupStatus';
import { WhatsappChannelLoader } from '@/components/whatsappSetup/WhatsappChannelLoader';

export function WhatsappSetupScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.channel.whatsapp')}>
      <WhatsappChannelLoader>
        {(channel) => (
          // The key starts each step at the top.
          <ScrollContent key={channel?.state}>
            <SetupStatus channel={channel} />
            {channel?.state === 'pending' || channel?.state === 'connected' ? (
              <ConnectionDetails channel={channel} />
            ) : (
              <CredentialsForm channel={channel} />
            )}
          </ScrollContent>
        )}
      </WhatsappChannelLoader>
    </Screen>
  );
}
