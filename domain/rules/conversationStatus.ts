import type { Conversation, ConversationStatus } from '../models/conversation';

/** The fields that change when an agent sets `status`. */
export function getStatusChanges(status: ConversationStatus, now: number): Partial<Conversation> {
  switch (status) {
    case 'open':
      return { status };
    case 'pending':
      return { status, failedMessageIds: [] };
    case 'closed':
      return { status, failedMessageIds: [], firstUnansweredAt: null, lastAnsweredAt: now };
  }
}
