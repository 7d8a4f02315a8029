import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  neutral: { className: 'bg-canvas', color: 'text' },
  surface: { className: 'bg-surface', color: 'text' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  solid: { className: 'bg-accent', color: 'on-accent' },
  destructive: { className: 'bg-error', color: 'surface' },
  panel: { className: 'bg-panel-chip', color: 'on-panel' },
  plain: { className: 'bg-transparent', color: 'muted' },
} as const;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  disabled,
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="size-11 items-center justify-center"
    >
      <View className={`size-10 items-center justify-center rounded-full ${className}`}>
        <Icon icon={icon} color={color} />
      </View>
    </Touchable>
  );
}
