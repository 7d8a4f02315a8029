import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@/domain/models/channel';
import { formatAddress } from '@/domain/rules/addresses';
import { usePhoneSetupForm } from '@/hooks/calls/usePhoneSetupForm';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DisconnectChannelButton } from '../channels/DisconnectChannelButton';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { OfflineNotice } from '../ui/OfflineNotice';
import { SagePanel } from '../ui/SagePanel';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';

export function PhoneSetupForm({ channel }: { channel: Channel | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, submit, allowLeaving, isPending, error } = usePhoneSetupForm(channel);
  const state =
    channel?.state === 'connected' || channel?.state === 'pending'
      ? channel.state
      : 'not_connected';
  const unbreakableNumber = formatAddress(channel?.address ?? '').replaceAll(' ', '\u00A0');
  const isSetUp = state !== 'not_connected';

  return (
    <ScrollContent>
      <SagePanel aria-live="polite">
        <Text role="heading" variant="heading" color="on-panel">
          {t(`calls.setup.status.${state}.title`)}
        </Text>
        <Text color="on-panel-muted" className="mt-1.5">
          {t(`calls.setup.status.${state}.message`, {
            number: unbreakableNumber,
          })}
        </Text>
      </SagePanel>
      <FormTextField
        control={form.control}
        name="number"
        icon="phone"
        label={t('calls.setup.number')}
        hint={t('calls.setup.numberHint')}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <OfflineNotice />
      <ErrorBanner error={error} onRetry={submit} />
      <Button
        label={t(isSetUp ? 'calls.setup.save' : 'calls.setup.connect')}
        isLoading={isPending}
        disabled={!isOnline || (isSetUp && !form.formState.isDirty)}
        onPress={submit}
      />
      {isSetUp && <DisconnectChannelButton channelType="phone" onDisconnected={allowLeaving} />}
    </ScrollContent>
  );
}
