import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useColors } from '@/hooks/useColors';

/** Sheets render at this level, so they see every context that is provided above it. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const { surface } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } }),
    [surface],
  );

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
