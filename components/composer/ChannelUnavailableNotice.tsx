import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChannelState } from '@/domain/models/channel';
import type { TextChannelType } from '@/domain/models/common';
import { useMember } from '@/hooks/session/useMember';

import { Banner } from '../ui/Banner';

export function ChannelUnavailableNotice({
  channel,
  state,
}: {
  channel: TextChannelType;
  state: ChannelState;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMember().agent.role === 'admin';
  const cause = t(state === 'error' ? 'composer.channelError' : 'composer.channelNotConnected', {
    channel: t(`common.channel.${channel}`),
  });

  return (
    <Banner
      tone={state === 'error' ? 'error' : 'warning'}
      message={isAdmin ? cause : `${cause} ${t('composer.askAdmin')}`}
      action={
        isAdmin
          ? {
              label: t('inbox.openChannelSetup'),
              onPress: () => navigation.navigate('ChannelSetup'),
            }
          : undefined
      }
    />
  );
}
