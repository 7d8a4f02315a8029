import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ComposerOptions } from '@/hooks/composer/useComposer';
import { useDraftLoader } from '@/hooks/composer/useDraftLoader';

import { ComposerForm } from './ComposerForm';
import { ReplyingNotice } from './ReplyingNotice';
import { ErrorBanner } from '../ui/ErrorBanner';

export function Composer({ details, initialRecipient }: ComposerOptions): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const draftsQuery = useDraftLoader(details);

  return (
    <View className="shrink border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <ReplyingNotice conversationId={details.conversation.id} />
      <View className="min-h-[116px] shrink gap-1 px-3.5 pb-3 pt-1">
        <ErrorBanner error={draftsQuery.error} onRetry={() => void draftsQuery.refetch()} />
        {draftsQuery.isSuccess && (
          <ComposerForm
            details={details}

            initialRecipient={initialRecipient}
          />
        )}
      </View>
    </View>
  );
}
