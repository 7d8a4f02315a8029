import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { channelTypeSchema } from '@/domain/models/common';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { SagePanel } from '../ui/SagePanel';
import { Text } from '../ui/Text';

export function BrandPanel(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();

  return (
    <SagePanel className="rounded-b-panel" style={{ paddingTop: top }}>
      {useIsFocused() && <StatusBar style="light" />}
      <View className="w-full max-w-readable gap-5 self-center px-6 pb-9 pt-14">
        <View className="flex-row items-center gap-3">
          <Logo />
          <Text variant="title" color="on-panel" style={{ fontSize: 30, lineHeight: 40 }}>
            {t('common.appName')}
          </Text>
        </View>
        <Text variant="subtitle" weight="medium" color="on-panel" className="max-w-[340px]">
          {t('signIn.tagline')}
        </Text>
        {!isNarrow && (
          <View className="flex-row flex-wrap gap-2">
            {channelTypeSchema.options.map((channel) => (
              <View
                key={channel}
                className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-panel-chip px-3"
              >
                <Icon icon={channel} size={14} color="on-panel" />
                <Text variant="control" color="on-panel">
                  {t(`common.channel.${channel}`)}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </SagePanel>
  );
}
