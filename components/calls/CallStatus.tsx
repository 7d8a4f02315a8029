import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCallStatusText } from '@/hooks/calls/useCallStatusText';
import type { Call } from '@/stores/callStore';

import { Text } from '../ui/Text';

export function CallStatus({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const statusText = useCallStatusText(call);
  const hasEnded = call.failure !== null;

  return (
    <View className={`rounded-full px-3 py-1.5 ${hasEnded ? 'bg-surface' : 'bg-accent-tint'}`}>
      <Text variant="control" weight="semibold" color={hasEnded ? 'muted' : 'accent'}>
        {hasEnded ? t('calls.notConnected') : statusText}
      </Text>
    </View>
  );
}
