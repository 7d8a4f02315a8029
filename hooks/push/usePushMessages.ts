import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent } from 'react';

import type { PushMessage } from '@/domain/models/push';
import { logError } from '@/lib/logError';

import { useVisibleConversationId } from './useVisibleConversationId';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useMember } from '../session/useMember';
import { useIsAppActive } from '../useIsAppActive';
import { useServices } from '../useServices';

/** Opens tapped notifications, and suppresses those whose content is already on screen. */
export function usePushMessages(): void {
  const { push } = useServices();
  const { agent } = useMember();
  const isAppActive = useIsAppActive();
  const visibleConversationId = useVisibleConversationId();
  const openConversation = useOpenConversation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  // In the foreground, a call rings in the app itself.
  const shouldShow = useEffectEvent(
    ({ type, agentId, conversationId }: PushMessage) =>
      type === 'message' && agentId === agent.id && conversationId !== visibleConversationId,
  );
  const handleTap = useEffectEvent(({ agentId, contactId, conversationId }: PushMessage) => {
    if (agentId === agent.id) {
      dismissSheets();
      openConversation({ contactId, conversationId });
    }
  });

  useEffect(() => push.onMessage((message) => shouldShow(message)), [push]);
  useEffect(() => push.onTap((message) => handleTap(message)), [push]);
  useEffect(() => {
    if (isAppActive && visibleConversationId !== null) {
      push
        .dismissNotification(visibleConversationId)
        .catch((error) => logError('Dismissing a notification failed', error));
    }
  }, [push, isAppActive, visibleConversationId]);
}
