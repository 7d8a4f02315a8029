import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@/domain/models/channel';
import { OTHER_MAIL_PROVIDER } from '@/domain/rules/mailProviders';
import { useEmailSetup } from '@/hooks/emailSetup/useEmailSetup';
import { useMailProvider } from '@/hooks/emailSetup/useMailProvider';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MailboxStep } from './MailboxStep';
import { PasswordStep } from './PasswordStep';
import { ProviderStep } from './ProviderStep';
import { ServerStep } from './ServerStep';
import { DisconnectChannelButton } from '../channels/DisconnectChannelButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { IntroPanel } from '../ui/IntroPanel';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScrollContent } from '../ui/ScrollContent';

export function EmailSetupForm({ channel }: { channel: Channel | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setup = useEmailSetup(channel);
  const { form, hasStoredPassword, submit, isPending } = setup;
  const { provider, selectProvider, suggestProvider } = useMailProvider(
    form,
    channel?.emailSettings,
  );
  const submitAction = hasStoredPassword ? 'save' : 'connect';

  return (
    <ScrollContent>
      <OfflineNotice />
      {channel?.lastError && (
        <Banner tone="error" message={t(`channels.error.${channel.lastError}`)} />
      )}
      {!hasStoredPassword && (
        <IntroPanel
          icon="email"
          title={t('channels.emailSetup.heading')}
          message={t('channels.emailSetup.intro')}
        />
      )}
      {channel?.state === 'connected' && (
        <IntroPanel
          icon="email"
          title={t('channels.emailSetup.connectedHeading')}
          message={t('channels.ready.email')}
        />
      )}
      <MailboxStep form={form} onAddressEntered={suggestProvider} />
      <ProviderStep selectedProvider={provider} onSelect={selectProvider} />
      {provider !== null && provider.login !== 'unsupported' && (
        <>
          <PasswordStep
            form={form}
            login={provider.login}
            hasStoredPassword={hasStoredPassword}
            onSubmit={provider === OTHER_MAIL_PROVIDER ? () => form.setFocus('imap.host') : submit}
          />
          {provider === OTHER_MAIL_PROVIDER || setup.areServersExpanded ? (
            <ServerStep form={form} onSubmit={submit} />
          ) : (
            <Button
              variant="link"
              label={t('channels.emailSetup.showServers')}
              onPress={setup.expandServers}
            />
          )}
          <ErrorBanner error={setup.error} onRetry={submit} />
          <Button
            label={t(`channels.emailSetup.${isPending ? 'testing' : submitAction}`)}
            onPress={submit}
            isLoading={isPending}
            disabled={!isOnline}
          />
        </>
      )}
      {hasStoredPassword && (
        <DisconnectChannelButton channelType="email" onDisconnected={setup.allowLeaving} />
      )}
    </ScrollContent>
  );
}
