import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { TFunction } from 'i18next';

import type { Conversation } from '@/domain/models/conversation';
import { createSnippet } from '@/domain/rules/conversationSummary';
import { getWhatsappWindowEnd } from '@/domain/rules/whatsappWindow';
import { formatListTime } from '@/lib/formatDates';
import { formatShortDuration } from '@/lib/formatDuration';
import { formatEntryPreview } from '@/lib/formatEntryPreview';
import { formatAgentFirstName, formatContactName, getProfileNameHint } from '@/lib/formatNames';
import type { ColorName } from '@/lib/tokens';
import type { InboxRow } from '@/services/cache/inbox';

const WINDOW_WARNING_MS = hoursToMilliseconds(4);

export interface RowContext {
  t: TFunction;
  now: number;
  agentId: string;
  agentNames: Map<string | null, string>;
  isOrderedByWait: boolean;
  /** A search mixes statuses, so its rows name theirs. */
  showsStatus: boolean;
}

interface Snippet {
  prefix: { text: string; color: ColorName } | null;
  text: string;
  color: ColorName;
}

/** Everything that a row shows, as plain values. A row renders again only when these change. */
export interface RowDescription {
  name: string;
  profileName: string | null;
  time: string;
  snippet: Snippet;
  assigneeName: string | null;
  isWaiting: boolean;
  /** Whether `time` is how long the customer has waited. */
  showsWait: boolean;
  windowWarning: string | null;
  status: string | null;
}

function describeSnippet(row: InboxRow, { t, agentId, agentNames }: RowContext): Snippet {
  const { lastEntry, unreadCount, failedMessageIds } = row.conversation;
  const entryText = lastEntry === null ? '' : formatEntryPreview(lastEntry);
  const color = unreadCount > 0 ? 'text' : 'muted';

  if (failedMessageIds.length > 0 || row.hasRefusedSend) {
    return { prefix: null, text: t('inbox.row.notSent'), color: 'error' };
  }
  if (row.draftText !== null && unreadCount === 0) {
    return {
      prefix: { text: t('inbox.row.draft'), color: 'warning' },
      text: createSnippet(row.draftText) || t('attachments.attachment'),
      color,
    };
  }
  if (row.outboxText !== null) {
    return {
      prefix: { text: t('conversation.messageStatus.queued'), color },
      text: createSnippet(row.outboxText) || t('attachments.attachment'),
      color,
    };
  }
  if (lastEntry?.kind === 'call_missed' && lastEntry.direction === 'inbound') {
    return { prefix: null, text: entryText, color: 'error' };
  }
  const authorId = lastEntry?.channel === 'phone' ? null : (lastEntry?.authorAgentId ?? null);
  const authorName = authorId === agentId ? t('inbox.row.you') : agentNames.get(authorId);
  return {
    prefix: authorName === undefined ? null : { text: formatAgentFirstName(authorName), color },
    text: entryText,
    color,
  };
}

function describeWindowWarning(conversation: Conversation, { t, now }: RowContext): string | null {
  const sender = conversation.lastInboundSender;
  if (conversation.firstUnansweredAt === null || sender?.channel !== 'whatsapp') {
    return null;
  }
  const remainingMs = (getWhatsappWindowEnd(conversation, sender.address) ?? 0) - now;
  const isAboutToEnd = remainingMs >= 0 && remainingMs < WINDOW_WARNING_MS;
  return isAboutToEnd
    ? t('inbox.row.windowRemaining', { duration: formatShortDuration(remainingMs) })
    : null;
}

export function describeInboxRow(row: InboxRow, context: RowContext): RowDescription {
  const { conversation, contact } = row;
  const { firstUnansweredAt, status, unreadCount } = conversation;
  // With `unreadCount` 0, only `time` indicates that the customer waits.
  const showsWait = firstUnansweredAt !== null && (context.isOrderedByWait || unreadCount === 0);
  return {
    name: formatContactName(contact, conversation.channels[0]),
    profileName: getProfileNameHint(contact),
    time: showsWait
      ? formatShortDuration(context.now - firstUnansweredAt)
      : formatListTime(conversation.lastMessageAt, context.now),
    snippet: describeSnippet(row, context),
    assigneeName: context.agentNames.get(conversation.assigneeId) ?? null,
    isWaiting: firstUnansweredAt !== null,
    showsWait,
    windowWarning: describeWindowWarning(conversation, context),
    status: context.showsStatus && status !== 'open' ? context.t(`common.status.${status}`) : null,
  };
}

/** What a screen reader says for the row. */
export function formatRowLabel(
  description: RowDescription,
  conversation: Conversation,
  t: TFunction,
): string {
  const { name, profileName, snippet, time, assigneeName } = description;
  const { unreadCount, lastEntry } = conversation;
  return [
    name,
    profileName,
    unreadCount > 0 && t('inbox.row.unread', { count: unreadCount }),
    lastEntry && t(`common.channel.${lastEntry.channel}`),
    snippet.prefix ? `${snippet.prefix.text}: ${snippet.text}` : snippet.text,
    time,
    description.status,
    description.isWaiting && t('inbox.row.waiting'),
    description.windowWarning,
    assigneeName === null
      ? t('conversation.unassigned')
      : t('conversation.assignedTo', { name: assigneeName }),
  ]
    .filter(Boolean)
    .join(', ');
}
