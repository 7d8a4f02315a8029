import { FlashList } from '@shopify/flash-list';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecentCalls } from '@/hooks/calls/useRecentCalls';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { useOpenConversation } from '@/hooks/conversation/useOpenConversation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useNow } from '@/hooks/useNow';
import type { CallFilter } from '@/services/cache/calls';
import { selectConversation, type ConversationTarget } from '@/stores/inboxStore';
import { hideActionToast } from '@/stores/toastStore';

import { CallRow } from './CallRow';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { LoadError } from '../ui/LoadError';

/** Otherwise a new call would be inserted above the visible rows. */
const SCROLL_ANCHORING = { disabled: true };

/** Unlike `useOpenConversation`, this stays on the Calls tab. */
function openInDetailPane(target: ConversationTarget): void {
  hideActionToast();
  selectConversation(target);
}

export function CallList({ filter }: { filter: CallFilter }): ReactElement {
  const { t } = useTranslation();
  const hasCallBackLabel = !useIsNarrow() && filter === 'missed';
  const isTablet = useIsTablet();
  const now = useNow();
  const openConversation = useOpenConversation();
  const startCall = useStartCall();
  const { calls, error, retry, hasOlderCalls, isLoadingOlderCalls, loadOlderCalls } =
    useRecentCalls(filter);

  if (calls === null) {
    return error === null ? <ListSkeleton /> : <LoadError error={error} onRetry={retry} />;
  }
  if (calls.length === 0 && !hasOlderCalls) {
    return (
      <EmptyState
        icon={Phone}
        title={t(`calls.list.empty.${filter}.title`)}
        message={t(`calls.list.empty.${filter}.message`)}
      />
    );
  }
  return (
    <FlashList
      key={filter}
      data={calls}
      keyExtractor={({ callLog }) => callLog.id}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      renderItem={({ item }) => (
        <CallRow
          {...item}
          now={now}
          hasCallBackLabel={hasCallBackLabel}
          onOpen={isTablet ? openInDetailPane : openConversation}
          onCall={startCall}
        />
      )}
      ListFooterComponent={
        <View className="px-4 pb-8 pt-3">
          {hasOlderCalls && (
            <Button
              variant="link"
              label={t('calls.list.showOlder')}
              isLoading={isLoadingOlderCalls}
              onPress={loadOlderCalls}
            />
          )}
        </View>
      }
    />
  );
}
