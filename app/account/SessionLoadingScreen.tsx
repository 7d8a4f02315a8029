import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadError } from '@/components/ui/LoadError';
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
      <View className="min-h-row flex-row items-center justify-between px-4 pt-3">
        <Text variant="title">{t('common.appName')}</Text>
        {loadError !== null && (
          <Button variant="link" label={t('common.signOut.action')} onPress={signOut} />
        )}
      </View>
      {loadError === null ? <ListSkeleton /> : <LoadError error={loadError} onRetry={onRetry} />}
    </SafeArea>
  );
}
