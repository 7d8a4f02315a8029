import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChannelType } from '@/domain/models/common';
import { useDisconnectChannel } from '@/hooks/channels/useDisconnectChannel';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from '../ui/Button';

interface DisconnectChannelButtonProps {
  channelType: ChannelType;
  /** Runs before the screen closes. A form passes its `allowLeaving`. */
  onDisconnected?: () => void;
}

/** Asks for confirmation, disconnects the channel and goes back. */
export function DisconnectChannelButton({
  channelType,
  onDisconnected,
}: DisconnectChannelButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { confirmDisconnect, isPending } = useDisconnectChannel(channelType, onDisconnected);

  return (
    <Button
      variant="destructive"
      icon={Unplug}
      label={t(`channels.disconnect.action.${channelType}`)}
      onPress={confirmDisconnect}
      isLoading={isPending}
      disabled={!isOnline}
    />
  );
}
