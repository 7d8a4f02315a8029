import { randomUUID } from 'expo-crypto';

import {
  assignConversationContract,
  changeConversationStatusContract,
  markConversationReadContract,
  markConversationUnreadContract,
} from '@/domain/callables/conversations';
import type { Conversation, ConversationStatus } from '@/domain/models/conversation';
import { getStatusChanges } from '@/domain/rules/conversationStatus';
import { createKeyedQueues } from '@/lib/keyedQueues';
import { logError } from '@/lib/logError';

import { createConversationStream } from './streams';
import type { SyncContext } from './syncContext';
import { refreshDocuments } from './syncStream';
import type { FunctionsApi } from '../api/functionsApi';
import { addPendingChange, removePendingChange } from '../cache/conversations';

/** Each change is in the cache at once, until the server's version replaces it or the request fails. */
export interface ConversationChanges {
  setStatus: (conversation: Conversation, status: ConversationStatus) => Promise<void>;
  setAssignee: (conversation: Conversation, assigneeId: string | null) => Promise<void>;
  markRead: (conversation: Conversation) => Promise<void>;
  markUnread: (conversation: Conversation) => Promise<void>;
}

export function createConversationChanges(
  context: SyncContext,
  functions: FunctionsApi,
): ConversationChanges {
  // An undo must not overtake the request that it undoes.
  const getQueue = createKeyedQueues();

  async function applyChange(
    { id: conversationId, workspaceId }: Conversation,
    changes: Partial<Conversation>,
    sendRequest: (conversationId: string) => Promise<unknown>,
  ): Promise<void> {
    const change = { id: randomUUID(), conversationId, changes };
    await context.cache.write(['conversations'], (database) => addPendingChange(database, change));
    try {
      await getQueue(conversationId)(sendRequest, conversationId);
      // The response can come before the listener's update, and the row would flip back in between.
      await refreshDocuments(context, createConversationStream(workspaceId), [
        conversationId,
      ]).catch((error: unknown) =>
        logError(`Conversation ${conversationId} was not refreshed`, error),
      );
    } finally {
      await context.cache.write(['conversations'], (database) =>
        removePendingChange(database, change),
      );
    }
  }

  return {
    setStatus: (conversation, status) =>
      applyChange(
        conversation,
        {
          ...getStatusChanges(status, Date.now()),
          lastUnreadEntryId: conversation.lastUnreadEntryId,
        },
        (conversationId) =>
          functions.call(changeConversationStatusContract, {
            conversationId,
            status,
            lastSeenEntryId: conversation.lastUnreadEntryId,
          }),
      ),
    setAssignee: (conversation, assigneeId) =>
      applyChange(conversation, { assigneeId }, (conversationId) =>
        functions.call(assignConversationContract, {
          conversationId,
          assigneeId,
          expectedAssigneeId: conversation.assigneeId,
        }),
      ),
    markRead: (conversation) =>
      applyChange(
        conversation,
        { unreadCount: 0, lastUnreadEntryId: conversation.lastUnreadEntryId },
        (conversationId) =>
          functions.call(markConversationReadContract, {
            conversationId,
            lastSeenEntryId: conversation.lastUnreadEntryId,
          }),
      ),
    markUnread: (conversation) =>
      applyChange(conversation, { unreadCount: 1 }, (conversationId) =>
        functions.call(markConversationUnreadContract, { conversationId }),
      ),
  };
}
