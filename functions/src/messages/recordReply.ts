import type { Conversation } from '@/domain/models/conversation';
import type { Message } from '@/domain/models/message';
import {
  createMessagePreview,
  getSummaryChanges,
  type SummaryEntry,
} from '@/domain/rules/conversationSummary';

import { updateConversation } from '../conversations/conversationDocuments';

function summarizeReply(message: Message): SummaryEntry {
  const { subject, emailReferences, providerMessageId, status } = message;
  return {
    preview: createMessagePreview(message),
    createdAt: message.createdAt,
    waitEffect: status === 'queued' || status === 'failed' ? 'none' : 'answer',
    emailThread:
      subject === null || providerMessageId === null
        ? undefined
        : { subject, messageIds: [...emailReferences, providerMessageId] },
  };
}

function getReplyChanges(
  conversation: Conversation,
  message: Message,
  actingAgentId: string | null,
): Partial<Conversation> {
  const summaryChanges = getSummaryChanges(conversation, summarizeReply(message));
  const isAlreadyRecorded = Object.keys(summaryChanges).length === 0;
  if (isAlreadyRecorded) {
    return {};
  }
  return {
    ...summaryChanges,
    channels: [...new Set([...conversation.channels, message.channel])],
    assigneeId: conversation.assigneeId ?? actingAgentId,
  };
}

/**
 * Updates the conversation's row, and assigns an unassigned conversation to `actingAgentId`, the
 * agent who sent or retried the reply. Its author may have been removed since.
 */
export async function recordReply(message: Message, actingAgentId: string | null): Promise<void> {
  await updateConversation(message.workspaceId, message.conversationId, (conversation) =>
    getReplyChanges(conversation, message, actingAgentId),
  );
}
