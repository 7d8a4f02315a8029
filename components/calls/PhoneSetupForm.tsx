import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@/domain/models/channel';
import { formatAddress } from '@/domain/rules/addresses';
import { usePhoneSetupForm } from '@/hooks/calls/usePhoneSetupForm';
import { useMember } from '@/hooks/session/useMember';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShareText } from '@/hooks/useShareText';

import { DisconnectChannelButton } from '../channels/DisconnectChannelButton';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { IntroPanel } from '../ui/IntroPanel';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScrollContent } from '../ui/ScrollContent';

export function PhoneSetupForm({ channel }: { channel: Channel | undefined }): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useMember();
  const shareText = useShareText();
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
      <IntroPanel
        icon="phone"
        title={t(`calls.setup.status.${state}.title`)}
        message={t(`calls.setup.status.${state}.message`, { number: unbreakableNumber })}
      />
      {state === 'pending' && (
        <Button
          icon={Share}
          label={t('calls.setup.request.action')}
          onPress={() =>
            shareText(
              t('calls.setup.request.text', {
                number: channel?.address,
                shopName: workspace.name,
                workspaceId: workspace.id,
              }),
            )
          }
        />
      )}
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
