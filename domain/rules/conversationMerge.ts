import type { Conversation, ConversationStatus } from '../models/conversation';

function combineStatuses(conversations: Conversation[]): ConversationStatus {
  const statuses = conversations.map(({ status }) => status);
  if (statuses.includes('open')) {
    return 'open';
  }
  return statuses.includes('pending') ? 'pending' : 'closed';
}

/** The assignee of a closed conversation does not take over one that is still being worked on. */
function pickAssigneeId(conversations: Conversation[]): string | null {
  const nonClosed = conversations.filter(({ status }) => status !== 'closed');
  const candidates = nonClosed.length > 0 ? nonClosed : conversations;
  return candidates.find(({ assigneeId }) => assigneeId !== null)?.assigneeId ?? null;
}

/** Prefers an unread entry, so that an agent who has seen only the other timeline cannot close over it. */
function pickLastUnreadEntryId(older: Conversation, newer: Conversation): string | null {
  const isOnlyOlderUnread = older.unreadCount > 0 && newer.unreadCount === 0;
  const [preferred, other] = isOnlyOlderUnread ? [older, newer] : [newer, older];
  return preferred.lastUnreadEntryId ?? other.lastUnreadEntryId;
}

function combineNullable<T>(
  first: T | null,
  second: T | null,
  combine: (first: T, second: T) => T,
): T | null {
  return first === null || second === null ? (first ?? second) : combine(first, second);
}

function pickNewest<T extends { createdAt: number }>(first: T, second: T): T {
  return first.createdAt >= second.createdAt ? first : second;
}

export function combineWindows(
  conversations: Conversation[],
): Conversation['lastInboundWhatsappAt'] {
  const entries = conversations.flatMap((conversation) =>
    Object.entries(conversation.lastInboundWhatsappAt),
  );
  return Object.fromEntries(
    entries.sort(([, firstTime], [, secondTime]) => firstTime - secondTime),
  );
}

/** `survivor` with the timeline and the summary fields of `removed` joined to its own. */
export function combineConversations(survivor: Conversation, removed: Conversation): Conversation {
  const conversations = [survivor, removed];
  const [older, newer] =
    removed.lastMessageAt > survivor.lastMessageAt ? [survivor, removed] : [removed, survivor];

  return {
    ...survivor,
    status: combineStatuses(conversations),
    assigneeId: pickAssigneeId(conversations),
    unreadCount: older.unreadCount + newer.unreadCount,
    channels: [...new Set([...older.channels, ...newer.channels])],
    lastEntry: newer.lastEntry ?? older.lastEntry,
    lastMessageAt: newer.lastMessageAt,
    lastUnreadEntryId: pickLastUnreadEntryId(older, newer),
    lastInboundSender: combineNullable(
      newer.lastInboundSender,
      older.lastInboundSender,
      pickNewest,
    ),
    lastInboundWhatsappAt: combineWindows(conversations),
    emailThread: combineNullable(newer.emailThread, older.emailThread, pickNewest),
    firstUnansweredAt: combineNullable(newer.firstUnansweredAt, older.firstUnansweredAt, Math.min),
    lastAnsweredAt: combineNullable(newer.lastAnsweredAt, older.lastAnsweredAt, Math.max),
    failedMessageIds: [...older.failedMessageIds, ...newer.failedMessageIds],
    mergedConversationIds: [
      ...survivor.mergedConversationIds,
      removed.id,
      ...removed.mergedConversationIds,
    ],
  };
}
