import { createContext } from 'react';

import type { Conversation, ConversationStatus } from '@/domain/models/conversation';

/** Each action shows at once and rolls back if refused. It returns false if it could not start. */
export interface ConversationActions {
  changeStatus: (conversation: Conversation, status: ConversationStatus) => boolean;
  assignAgent: (
    conversation: Conversation,
    assignee: { id: string; displayName: string } | null,
  ) => boolean;
  markUnread: (conversation: Conversation) => boolean;
  markRead: (conversation: Conversation) => boolean;
  /** Like `markRead`, for opening a conversation: a failure is not the agent's concern. */
  markSeen: (conversation: Conversation) => void;
}

export const ConversationActionsContext = createContext<ConversationActions | null>(null);
