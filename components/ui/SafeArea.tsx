import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen and keeps its content clear of the status bar and of notches at the sides. */
export function SafeArea({ className = 'bg-surface', ...viewProps }: ViewProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${className}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      {...viewProps}
    />
  );
}
