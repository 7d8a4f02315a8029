import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Conversation } from '@/domain/models/conversation';
import { useCallStore } from '@/stores/callStore';

import { useConversationActions } from './useConversationActions';
import type { TimelineScroll } from './useTimelineScroll';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/** The conversation's document can reach the device before the entry that it announces. */
function isNewestEntryShown(
  { lastEntry, lastUnreadEntryId }: Conversation,
  scroll: TimelineScroll,
): boolean {
  return (
    scroll.newItemCount === 0 &&
    scroll.shownItems.some(({ entry }) =>
      [lastUnreadEntryId, lastEntry?.id].includes(entry.data.id),
    )
  );
}

/** Resets `unreadCount` whenever the newest entry is in the timeline and the timeline is visible. */
export function useMarkSeen(
  conversation: Conversation,
  scroll: TimelineScroll,
): { hasUnseenEntry: boolean } {
  const { markSeen } = useConversationActions();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isCoveredByCall = useCallStore((state) => state.call?.isMinimized === false);
  const isShown = isNewestEntryShown(conversation, scroll);
  const canMarkSeen = isShown && !isCoveredByCall && isFocused && isAppActive && isOnline;

  const markSeenIfUnread = useEffectEvent(() => {
    if (conversation.unreadCount > 0) {
      markSeen(conversation);
    }
  });

  useEffect(() => {
    if (canMarkSeen) {
      markSeenIfUnread();
    }
  }, [canMarkSeen, conversation.lastUnreadEntryId]);

  return { hasUnseenEntry: conversation.unreadCount > 0 && !isShown };
}
