import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel, ChannelError } from '@/domain/models/channel';
import type { ChannelType } from '@/domain/models/common';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const ERROR_ACTIONS: Partial<Record<ChannelError, 'updatePassword' | 'updateToken'>> = {
  imap_authentication_failed: 'updatePassword',
  smtp_authentication_failed: 'updatePassword',
  whatsapp_token_invalid: 'updateToken',
  whatsapp_permission_missing: 'updateToken',
};

interface ChannelNextStepProps {
  channelType: ChannelType;
  channel: Channel | undefined;
  onPress: () => void;
}

/** What keeps a channel from being connected, and the button that leads on. */
export function ChannelNextStep({
  channelType,
  channel,
  onPress,
}: ChannelNextStepProps): ReactElement {
  const { t } = useTranslation();

  if (channel?.state === 'error') {
    const { lastError } = channel;
    const action = (lastError && ERROR_ACTIONS[lastError]) ?? 'checkSettings';
    return (
      <>
        {lastError && <Banner tone="error" message={t(`channels.error.${lastError}`)} />}
        <Button label={t(`channels.action.${action}`)} onPress={onPress} />
      </>
    );
  }
  if (channel?.state === 'pending') {
    return (
      <>
        <Banner icon={Clock} message={t(`channels.pending.${channelType}`)} />
        <Button variant="secondary" label={t('channels.action.continueSetup')} onPress={onPress} />
      </>
    );
  }
  return (
    <Button variant="secondary" label={t(`channels.connect.${channelType}`)} onPress={onPress} />
  );
}
