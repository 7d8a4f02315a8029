import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { playHaptic } from '@/lib/haptics';
import { TONES, type Tone } from '@/lib/tokens';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'switch';
  /** A selected chip is filled with `tone`; any other is outlined. */
  isSelected?: boolean;
  tone?: Tone;
  icon?: IconSource;
  leading?: ReactNode;
  hasMenu?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  tone = 'accent',
  icon,
  leading,
  hasMenu = false,
  disabled,
}: ChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? TONES[tone].foreground : 'text';
  const backgroundColor = colors[isSelected ? TONES[tone].background : 'surface'];

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={handlePress}
      className="min-h-touch min-w-touch shrink justify-center"
    >
      <View
        className={`min-h-8 flex-row items-center gap-1.5 rounded-full border pr-3 ${leading ? 'pl-1' : 'pl-3'}`}
        style={{ backgroundColor, borderColor: isSelected ? backgroundColor : colors.border }}
      >
        {leading}
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="control" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
