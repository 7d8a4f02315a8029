import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAgentFirstName } from '@/lib/formatNames';
import { playHaptic } from '@/lib/haptics';
import { logError } from '@/lib/logError';
import type { ConversationActions } from '@/providers/ConversationActionsContext';
import {
  createConversationChanges,
  type ConversationChanges,
} from '@/services/sync/conversationChanges';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { useServices } from '../useServices';

type Change = (changes: ConversationChanges) => Promise<void>;

/** Creates the value of `ConversationActionsContext`: the changes, with their feedback and undo. */
export function useConversationActionsValue(): ConversationActions {
  const { t } = useTranslation();
  const { cache, documents, functions } = useServices();
  const changesRef = useRef<ConversationChanges>(null);

  useEffect(() => {
    const controller = new AbortController();
    changesRef.current = createConversationChanges(
      { cache, documents, signal: controller.signal },
      functions,
    );
    return () => controller.abort();
  }, [cache, documents, functions]);

  return useMemo(() => {
    function startChange(
      applyChange: Change,
      feedback?: { message: string; undoChange: Change },
    ): boolean {
      if (changesRef.current === null || !useConnectivityStore.getState().isOnline) {
        showToast({ message: t('common.needsConnection'), tone: 'warning' });
        return false;
      }
      playHaptic('selection');
      applyChange(changesRef.current).catch(showErrorToast);
      if (feedback !== undefined) {
        const action = { label: t('common.undo'), onPress: () => startChange(feedback.undoChange) };
        showToast({ message: feedback.message, action });
      }
      return true;
    }

    return {
      changeStatus: (conversation, status) =>
        startChange((changes) => changes.setStatus(conversation, status), {
          message: t(`conversation.statusChanged.${status}`),
          undoChange: (changes) => changes.setStatus(conversation, conversation.status),
        }),
      assignAgent(conversation, assignee) {
        const assigneeId = assignee?.id ?? null;
        return startChange((changes) => changes.setAssignee(conversation, assigneeId), {
          message: assignee
            ? t('conversation.assignedTo', { name: formatAgentFirstName(assignee.displayName) })
            : t('conversation.assignmentRemoved'),
          undoChange: (changes) =>
            changes.setAssignee({ ...conversation, assigneeId }, conversation.assigneeId),
        });
      },
      markUnread: (conversation) =>
        startChange((changes) => changes.markUnread(conversation), {
          message: t('conversation.markedUnread'),
          undoChange: (changes) => changes.markRead(conversation),
        }),
      markRead: (conversation) => startChange((changes) => changes.markRead(conversation)),
      markSeen(conversation) {
        changesRef.current
          ?.markRead(conversation)
          .catch((error: unknown) =>
            logError(`Conversation ${conversation.id} was not marked read`, error),
          );
      },
    };
  }, [t]);
}
