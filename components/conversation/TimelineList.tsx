import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import type { Contact } from '@/domain/models/contact';
import type { TimelineState } from '@/hooks/conversation/useTimeline';
import type { TimelineScroll } from '@/hooks/conversation/useTimelineScroll';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/lib/formatDates';

import { TimelineRow } from './TimelineRow';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

function OlderEntriesNotice({ hasOlderItems }: { hasOlderItems: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();

  return (
    <View className="h-10 items-center justify-center px-4">
      {hasOlderItems && isOnline && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      )}
      {hasOlderItems && !isOnline && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t('conversation.olderEntriesOffline')}
        </Text>
      )}
    </View>
  );
}

export interface TimelineListProps {
  timeline: TimelineState;
  scroll: TimelineScroll;
  contact: Contact;
}

export function TimelineList({ timeline, scroll, contact }: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { listRef, shownItems, isScrolledUp, newItemCount, handleScroll, scrollToNewest } = scroll;

  return (
    <View role="log" aria-label={t('conversation.timeline')} className="flex-1">
      <FlatList
        ref={listRef}
        inverted
        data={shownItems}
        keyExtractor={({ entry }) => `${entry.type}:${entry.data.id}`}
        renderItem={({ item }) => (
          <TimelineRow
            item={item}
            dayLabel={item.isFirstOfDay ? formatDay(item.entry.createdAt, now) : null}
            contact={contact}
          />
        )}
        ListFooterComponent={<OlderEntriesNotice hasOlderItems={timeline.hasOlderItems} />}
        onEndReached={timeline.loadOlderItems}
        onEndReachedThreshold={2}
        windowSize={7}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isScrolledUp && (
        <View className="absolute bottom-1 self-center">
          <Chip
            icon={ArrowDown}
            isSelected={newItemCount > 0}
            tone="solid"
            label={
              newItemCount > 0
                ? t('conversation.newMessages', { count: newItemCount })
                : t('conversation.toNewest')
            }
            onPress={scrollToNewest}
          />
        </View>
      )}
    </View>
  );
}
