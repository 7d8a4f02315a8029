import type { ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCallStore } from '@/stores/callStore';
import { useSheetStore } from '@/stores/sheetStore';
import { useToastStore } from '@/stores/toastStore';

import { useIsTablet } from './useIsTablet';

const TAB_BAR_CLEARANCE = 80;
const HEADER_CLEARANCE = 116;
const CALL_BAR_HEIGHT = 56;
const LIST_PANE_STYLE: ViewStyle = { left: 0, width: '45%', maxWidth: 390 };

/**
 * Above the tab bar while that is uncovered. Otherwise below the tallest header, since the bottom
 * then holds the newest message, the keyboard, a sheet or the call's controls.
 */
export function useToastPosition(): ViewStyle {
  const { top, bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isTabBarVisible = useToastStore((state) => state.isTabBarVisible);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);
  const call = useCallStore((state) => state.call);
  const isTabBarCovered = isKeyboardVisible || hasOpenSheet || call?.isMinimized === false;

  if (isTabBarVisible && !isTabBarCovered) {
    return { bottom: bottom + TAB_BAR_CLEARANCE, ...(isTablet && LIST_PANE_STYLE) };
  }
  return { top: top + HEADER_CLEARANCE + (call?.isMinimized ? CALL_BAR_HEIGHT : 0) };
}
