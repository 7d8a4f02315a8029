import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { CredentialsForm } from '@/components/whatsappSetup/CredentialsForm';
import { WhatsappChannelLoader } from '@/components/whatsappSetup/WhatsappChannelLoader';

import type { ScreenProps } from '../navigation/stack';

export function WhatsappCredentialsScreen({
  navigation,
}: ScreenProps<'WhatsappCredentials'>): ReactElement {
  const { t } = useTranslation();

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('whatsappSetup.credentials')}>
      <WhatsappChannelLoader>
        {(channel) => (
          <ScrollContent>
            <CredentialsForm channel={channel} onSaved={closeScreen} />
          </ScrollContent>
        )}
      </WhatsappChannelLoader>
    </Screen>
  );
}
