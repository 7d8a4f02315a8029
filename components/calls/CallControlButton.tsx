import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const VARIANTS = {
  neutral: { className: 'border-border bg-surface', color: 'text' },
  accent: { className: 'border-accent bg-accent', color: 'on-accent' },
  destructive: { className: 'border-error bg-error', color: 'surface' },
} as const;

interface CallControlButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Makes the button a switch. */
  isOn?: boolean;
  disabled?: boolean;
}

export function CallControlButton({
  icon,
  label,
  onPress,
  isOn,
  variant = isOn ? 'accent' : 'neutral',
  disabled,
}: CallControlButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={handlePress}
      className="w-[100px] items-center gap-2"
    >
      <View className={`size-[68px] items-center justify-center rounded-full border ${className}`}>
        <Icon icon={icon} size={26} color={color} />
      </View>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
