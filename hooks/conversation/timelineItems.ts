import { isSameDay } from 'date-fns/isSameDay';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { Agent } from '@/domain/models/agent';
import { buildMessage } from '@/domain/models/message';
import type { OutboxRow } from '@/services/cache/outbox';
import type { Timeline, TimelineEntry } from '@/services/cache/timeline';

const GROUP_GAP_MS = minutesToMilliseconds(5);

export interface TimelineItem {
  entry: TimelineEntry;
  /** Set while the entry exists only in the outbox. */
  outboxRow: OutboxRow | null;
  isFirstOfDay: boolean;
  /** Only the last message of a group shows the channel, time and status that they share. */
  isLastOfGroup: boolean;
}

function toTimelineEntry({ item, refusal }: OutboxRow, author: Agent): TimelineEntry {
  const { id, conversationId, body, createdAt } = item;
  const fields = { id, conversationId, body, createdAt, authorName: author.displayName };
  if (item.type === 'note') {
    return { type: 'note', createdAt, data: { ...fields, agentId: author.id } };
  }
  const message = buildMessage({
    ...fields,
    ...item.recipient,
    workspaceId: author.workspaceId,
    direction: 'outbound',
    subject: item.subject,
    template: item.template,
    attachments: item.attachments,
    authorAgentId: author.id,
    status: refusal === null ? 'queued' : 'failed',
    error: refusal,
  });
  return { type: 'message', createdAt, data: message };
}

function isSameGroup(entry: TimelineEntry, nextEntry: TimelineEntry | undefined): boolean {
  if (entry.type !== 'message' || nextEntry?.type !== 'message') {
    return false;
  }
  const [message, nextMessage] = [entry.data, nextEntry.data];
  const hasOwnAction = message.status === 'failed' || message.status === 'queued';
  return (
    !hasOwnAction &&
    message.status === nextMessage.status &&
    message.channel === nextMessage.channel &&
    message.authorAgentId === nextMessage.authorAgentId &&
    nextMessage.createdAt - message.createdAt < GROUP_GAP_MS &&
    isSameDay(message.createdAt, nextMessage.createdAt)
  );
}

/** The stored entries, then whatever still waits in the outbox. */
export function createTimelineItems(
  timeline: Pick<Timeline, 'entries' | 'outboxRows'>,
  author: Agent,
): TimelineItem[] {
  const storedIds = new Set(timeline.entries.map((entry) => entry.data.id));
  const unsentRows = timeline.outboxRows.filter((row) => !storedIds.has(row.item.id));
  const entries = [...timeline.entries, ...unsentRows.map((row) => toTimelineEntry(row, author))];

  return entries.map((entry, index) => ({
    entry,
    outboxRow: unsentRows[index - timeline.entries.length] ?? null,
    isFirstOfDay: !isSameDay(entry.createdAt, entries[index - 1]?.createdAt ?? 0),
    isLastOfGroup: !isSameGroup(entry, entries[index + 1]),
  }));
}
