import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** The green panel with two translucent circles. Text on it uses the `on-panel` colors. */
export function SagePanel({
  className = 'rounded-card p-[18px]',
  children,
  ...viewProps
}: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden bg-panel ${className}`} {...viewProps}>
      <View className="absolute -right-9 -top-12 size-36 rounded-full bg-panel-highlight" />
      <View className="absolute -bottom-24 -left-12 size-36 rounded-full bg-panel-highlight opacity-60" />
      {children}
    </View>
  );
}
