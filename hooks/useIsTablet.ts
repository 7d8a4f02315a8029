import { Dimensions, useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/lib/tokens';

/** A phone in landscape is as wide as a tablet, but too low for two panes. */
const TABLET_MIN_HEIGHT = 500;

export function useIsTablet(): boolean {
  // The screen's height, because the window's shrinks with the keyboard.
  return (
    useWindowDimensions().width >= TABLET_MIN_WIDTH &&
    Dimensions.get('screen').height >= TABLET_MIN_HEIGHT
  );
}
