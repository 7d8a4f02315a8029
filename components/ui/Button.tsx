import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-field bg-accent px-4', color: 'on-accent' },
  secondary: { className: 'min-h-field bg-accent-tint px-4', color: 'accent' },
  destructive: { className: 'min-h-field bg-error-tint px-4', color: 'error' },
  link: { className: 'min-h-touch min-w-touch', color: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { color, className: variantClassName } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-field py-1 ${variantClassName} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={variant === 'link' ? 'body' : 'message'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
