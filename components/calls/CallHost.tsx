import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCallRegistration } from '@/hooks/calls/useCallRegistration';
import { useCallStore } from '@/stores/callStore';

import { CallBar } from './CallBar';
import { CallOverlay } from './CallOverlay';

/** Shows the current call over the screens, or as a bar above them. The screens stay mounted either way. */
export function CallHost({ children }: { children: ReactNode }): ReactElement {
  useCallRegistration();
  const call = useCallStore((state) => state.call);
  const insets = useSafeAreaInsets();
  const hasBar = call?.isMinimized === true;
  const hasOverlay = call?.isMinimized === false;
  // The bar already fills the space beneath the status bar.
  const screenInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <View className="flex-1">
      {hasBar && <CallBar call={call} />}
      <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {hasOverlay && <CallOverlay call={call} />}
    </View>
  );
}
