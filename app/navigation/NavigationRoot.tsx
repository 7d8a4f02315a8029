import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { clearInitialURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MemberContext } from '@/providers/MemberContext';
import { setPendingRoutes, usePendingRouteStore } from '@/stores/pendingRouteStore';
import { useSheetStore } from '@/stores/sheetStore';

import { createLinking } from './linking';
import type { StackParamList } from './stack';

interface NavigationRootProps {
  /** The route beneath one that a link or the previous stage of the session opens. */
  homeRouteName?: keyof StackParamList;
  children: ReactNode;
}

function getPendingState(homeRouteName: string): InitialState | undefined {
  const { pendingRoutes } = usePendingRouteStore.getState();
  return pendingRoutes === null
    ? undefined
    : { routes: [{ name: homeRouteName }, ...pendingRoutes] };
}

function handleReady(): void {
  setPendingRoutes(null);
  clearInitialURL();
  hideSplashScreen();
}

/** Sheets render at this level, so they see every context that is provided above it. */
export function NavigationRoot({
  homeRouteName = 'Tabs',
  children,
}: NavigationRootProps): ReactElement {
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);
  const { surface } = useColors();
  const [initialState] = useState(() => getPendingState(homeRouteName));
  const isAdmin = use(MemberContext)?.agent.role === 'admin';
  const linking = useMemo(() => createLinking(homeRouteName, isAdmin), [homeRouteName, isAdmin]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } }),
    [surface],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={handleReady}
    >
      <BottomSheetModalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
