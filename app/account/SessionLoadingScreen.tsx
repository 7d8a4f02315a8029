import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import { LogoTile } from '@/components/ui/LogoTile';
import { SafeArea } from '@/components/ui/SafeArea';
import { Text } from '@/components/ui/Text';
import { useSessionLoadError } from '@/hooks/session/useSessionLoadError';
import { useSignOut } from '@/hooks/session/useSignOut';

interface SessionLoadingScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** It has no navigator, so a link that opened the app is left for the next stage to handle. */
export function SessionLoadingScreen({ error, onRetry }: SessionLoadingScreenProps): ReactElement {
  const { t } = useTranslation();
  const loadError = useSessionLoadError(error);
  const signOut = useSignOut();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <SafeArea>
      <View className="min-h-row w-full max-w-readable flex-row items-center gap-3 self-center px-4 pt-3">
        <LogoTile size={40} />
        <Text variant="title" numberOfLines={1} className="flex-1">
          {t('common.appName')}
        </Text>
        {loadError !== null && (
          <Button variant="link" label={t('common.signOut.action')} onPress={signOut} />
        )}
      </View>
      {loadError === null ? <ListSkeleton /> : <LoadError error={loadError} onRetry={onRetry} />}
    </SafeArea>
  );
}
