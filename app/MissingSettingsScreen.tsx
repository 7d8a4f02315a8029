import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { LIGHT_COLORS } from '@/lib/tokens';

/** Takes the place of the app in a build that lacks settings. Only whoever built it sees this. */
export function MissingSettingsScreen({ missingNames }: { missingNames: string[] }): ReactElement {
  return (
    <View
      style={{
        flex: 1,
        justifyContent: 'center',
        padding: 24,
        backgroundColor: LIGHT_COLORS.surface,
      }}
    >
      <Text
        style={{ color: LIGHT_COLORS.error }}
      >{`Missing build settings: ${missingNames.join(', ')}. See .env.example.`}</Text>
    </View>
  );
}
