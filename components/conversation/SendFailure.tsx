import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextChannelType } from '@/domain/models/common';
import type { SendError } from '@/domain/models/message';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface SendFailureProps {
  error: SendError;
  channel: TextChannelType | null;
  /** Chips for what the agent can do about it. */
  children: ReactNode;
}

export function SendFailure({ error, channel, children }: SendFailureProps): ReactElement {
  const { t } = useTranslation();
  const reason = t(`sendErrors.${error}`, {
    provider: channel && t(`conversation.provider.${channel}`),
  });

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View role="alert" className="max-w-[88%] flex-row items-center gap-1 py-1">
        <Icon icon={CircleAlert} size={13} color="error" />
        <Text variant="label" weight="regular" color="error" className="shrink">
          {error === 'delivery_unconfirmed' ? reason : t('conversation.notSent', { reason })}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-x-2">{children}</View>
    </View>
  );
}
