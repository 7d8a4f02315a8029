import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '@/domain/errors';
import type { LoadedContact } from '@/hooks/contacts/useLoadedContact';

import { EmptyState } from '../ui/EmptyState';
import { LoadError } from '../ui/LoadError';
import { Skeleton } from '../ui/Skeleton';

/** Takes the place of a contact that is loading, could not be loaded or was deleted. */
export function ContactFallback({ contact, error, retry }: LoadedContact): ReactElement {
  const { t } = useTranslation();

  if (contact !== null || getErrorCode(error) === 'not_found') {
    return (
      <EmptyState
        icon={UserRoundX}
        tone="neutral"
        title={t('contacts.deleted.title')}
        message={t('contacts.deleted.message')}
      />
    );
  }
  if (error !== null) {
    return <LoadError error={error} onRetry={retry} />;
  }
  return (
    <Skeleton>
      <View className="w-full max-w-readable gap-4 self-center px-4">
        <View className="h-[100px] rounded-card bg-border" />
        <View className="h-3.5 w-1/4 rounded-full bg-border" />
        <View className="h-44 rounded-card bg-border" />
      </View>
    </Skeleton>
  );
}
