import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates title and subtitle, for addresses that would otherwise break mid-word. */
  isSingleLine?: boolean;
  icon?: IconSource;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of a choice. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  isSingleLine,
  icon,
  leading,
  trailing,
  onPress,
  isSelected,
  hasChevron,
  isDestructive,
  disabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : undefined} />}
      <View className="flex-1">
        <Text
          weight="medium"
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={isSingleLine ? 1 : 2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={isSingleLine ? 1 : 3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Icon icon={Check} color="accent" />}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );

  if (onPress === undefined) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
