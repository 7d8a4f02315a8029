import { assignConversationContract } from '@/domain/callables/conversations';
import { AppError } from '@/domain/errors';

import { updateConversation } from './conversationDocuments';
import { requireMember } from '../core/authorization';
import { getAgents } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { findDocument } from '../core/documents';

async function assertAssignable(workspaceId: string, assigneeId: string): Promise<void> {
  const assignee = (await findDocument(getAgents().doc(assigneeId)))?.data;
  if (assignee?.workspaceId !== workspaceId || !assignee.active) {
    throw new AppError('assignee_inactive', `Agent ${assigneeId} is not active in ${workspaceId}`);
  }
}

export const assignConversation = defineCallable({
  contract: assignConversationContract,
  authorize: requireMember,
  handle: async ({ workspace }, { conversationId, assigneeId, expectedAssigneeId }) => {
    if (assigneeId !== null) {
      await assertAssignable(workspace.id, assigneeId);
    }
    const conversation = await updateConversation(workspace.id, conversationId, (current) =>
      current.assigneeId === null || current.assigneeId === expectedAssigneeId
        ? { assigneeId }
        : {},
    );
    if (conversation.assigneeId !== null && conversation.assigneeId !== assigneeId) {
      const otherAgent = await findDocument(getAgents().doc(conversation.assigneeId));
      throw new AppError(
        'assignee_changed',
        `Conversation ${conversationId} is assigned to ${conversation.assigneeId}`,
        { name: otherAgent?.data.displayName ?? '' },
      );
    }
    return {};
  },
});
