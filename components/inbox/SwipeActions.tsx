import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RowAction } from '@/hooks/inbox/useRowActions';
import { useColors } from '@/hooks/useColors';
import { TONES } from '@/lib/tokens';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const SWIPE_ACTION_WIDTH = 86;

interface SwipeActionsProps {
  actions: RowAction[];
  onSelect: (action: RowAction) => void;
}

/** The buttons behind a row. Screen readers get the same actions from the row itself. */
export function SwipeActions({ actions, onSelect }: SwipeActionsProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden className="flex-row">
      {actions.map((action) => {
        const { foreground, background } = TONES[action.tone];
        return (
          <Touchable
            key={action.name}
            tabIndex={-1}
            onPress={() => onSelect(action)}
            className="items-center justify-center gap-1 px-1"
            style={{ width: SWIPE_ACTION_WIDTH, backgroundColor: colors[background] }}
          >
            <Icon icon={action.icon} color={foreground} />
            <Text variant="label" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {action.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
