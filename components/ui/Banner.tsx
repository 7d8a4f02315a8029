import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { TONES, type Tone } from '@/lib/tokens';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'warning',
  icon = CircleAlert,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(message);

  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-field px-3"
      style={{ backgroundColor: colors[background] }}
    >
      <View className="max-w-full grow flex-row items-center gap-2.5 py-2.5">
        <Icon icon={icon} size={18} color={foreground} />
        <Text variant="control" weight="regular" color={foreground} className="shrink">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="-my-1 min-h-touch min-w-touch justify-center"
        >
          <Text variant="control" weight="semibold" color={foreground} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
