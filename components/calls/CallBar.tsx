import { StatusBar } from 'expo-status-bar';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCallControls } from '@/hooks/calls/useCallControls';
import { useCallParty } from '@/hooks/calls/useCallParty';
import { useCallStatusText } from '@/hooks/calls/useCallStatusText';
import { formatContactName } from '@/lib/formatNames';
import { updateCall, type Call } from '@/stores/callStore';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The minimized call. */
export function CallBar({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const name = formatContactName(useCallParty(call));
  const statusText = useCallStatusText(call);
  const { hangUp } = useCallControls(call);

  return (
    <View className="bg-panel" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <StatusBar style="light" />
      <View className="flex-row items-center gap-2 pr-3.5">
        <Touchable
          aria-label={t('calls.returnToCall', { name })}
          onPress={() => updateCall({ isMinimized: false })}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-1.5 pl-4"
        >
          <Icon icon={call.isMuted ? MicOff : PhoneCall} color="on-panel" />
          <View className="flex-1">
            <Text weight="semibold" color="on-panel" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="on-panel-muted" numberOfLines={1}>
              {call.isMuted ? `${statusText} · ${t('calls.muted')}` : statusText}
            </Text>
          </View>
        </Touchable>
        <IconButton
          variant="destructive"
          icon={PhoneOff}
          label={t('calls.hangUp')}
          onPress={hangUp}
        />
      </View>
    </View>
  );
}
