import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { disconnectChannelContract } from '@/domain/callables/channels';
import type { ChannelType } from '@/domain/models/common';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

import { useCallable } from '../useCallable';

interface ChannelDisconnection {
  confirmDisconnect: () => void;
  isPending: boolean;
}

export function useDisconnectChannel(
  channelType: ChannelType,
  onDisconnected?: () => void,
): ChannelDisconnection {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const channel = t(`common.channel.${channelType}`);
  const { mutate, isPending } = useCallable(disconnectChannelContract, {
    onSuccess: () => {
      showToast({ message: t('channels.disconnect.done', { channel }) });
      onDisconnected?.();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  function confirmDisconnect(): void {
    requestConfirmation({
      title: t('channels.disconnect.title', { channel }),
      message: t(`channels.disconnect.message.${channelType}`),
      confirmLabel: t('channels.disconnect.confirm'),
      isDestructive: true,
      onConfirm: () => mutate({ channelType }),
    });
  }

  return { confirmDisconnect, isPending };
}
