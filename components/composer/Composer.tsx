import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ComposerOptions } from '@/hooks/composer/useComposer';
import { useStoredDrafts } from '@/hooks/composer/useStoredDrafts';

import { ComposerForm } from './ComposerForm';
import { ReplyingNotice } from './ReplyingNotice';
import { ErrorBanner } from '../ui/ErrorBanner';

export function Composer({
  details,
  initialRecipient,
}: Omit<ComposerOptions, 'storedDrafts'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const draftsQuery = useStoredDrafts(details.conversation.id);

  return (
    <View className="shrink border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <ReplyingNotice conversationId={details.conversation.id} />
      <View className="min-h-[116px] shrink gap-1 px-3.5 pb-3 pt-1">
        <ErrorBanner error={draftsQuery.error} onRetry={() => void draftsQuery.refetch()} />
        {draftsQuery.data && (
          <ComposerForm
            details={details}
            storedDrafts={draftsQuery.data}
            initialRecipient={initialRecipient}
          />
        )}
      </View>
    </View>
  );
}
