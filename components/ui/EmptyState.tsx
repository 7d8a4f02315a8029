import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { TONES, type Tone } from '@/lib/tokens';

import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconSource;
  tone?: Tone;
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-3 px-8 pb-12 pt-6"
    >
      {illustration}
      {icon && (
        <View
          className="mb-2 size-24 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[background] }}
        >
          <Icon icon={icon} size={38} color={foreground} />
        </View>
      )}
      <Text role="heading" variant="heading" className="max-w-64 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} className="mt-2 min-w-48" />}
    </ScrollView>
  );
}
