import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from './Logo';

/** The logo as on the app's icon. */
export function LogoTile({ size }: { size: number }): ReactElement {
  return (
    <View className="bg-panel" style={{ padding: size * 0.2, borderRadius: size * 0.28 }}>
      <Logo size={size * 0.6} />
    </View>
  );
}
