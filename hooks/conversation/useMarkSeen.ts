import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Conversation } from '@/domain/models/conversation';

import { useConversationActions } from './useConversationActions';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/** Resets `unreadCount` when the conversation becomes visible, and for each entry that arrives while it is. */
export function useMarkSeen(conversation: Conversation, isTimelineShown: boolean): void {
  const { markSeen } = useConversationActions();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const canMarkSeen = isTimelineShown && isFocused && isAppActive && isOnline;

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
}
