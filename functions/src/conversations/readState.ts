import {
  markConversationReadContract,
  markConversationUnreadContract,
} from '@/domain/callables/conversations';

import { updateConversation } from './conversationDocuments';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';

export const markConversationRead = defineCallable({
  contract: markConversationReadContract,
  authorize: requireMember,
  handle: async ({ workspace }, { conversationId, lastSeenEntryId }) => {
    await updateConversation(workspace.id, conversationId, ({ unreadCount, lastUnreadEntryId }) =>
      unreadCount > 0 && lastUnreadEntryId === lastSeenEntryId ? { unreadCount: 0 } : {},
    );
    return {};
  },
});

export const markConversationUnread = defineCallable({
  contract: markConversationUnreadContract,
  authorize: requireMember,
  handle: async ({ workspace }, { conversationId }) => {
    await updateConversation(workspace.id, conversationId, ({ unreadCount }) =>
      unreadCount === 0 ? { unreadCount: 1 } : {},
    );
    return {};
  },
});
