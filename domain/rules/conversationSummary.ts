import { startOfSecond } from 'date-fns/startOfSecond';

import { isReplySubject } from './replySubject';
import { getWindowChanges } from './whatsappWindow';
import type { Conversation, EntryPreview } from '../models/conversation';
import type { Message } from '../models/message';

const SNIPPET_LENGTH = 140;
const MAX_THREAD_MESSAGE_IDS = 20;

/** What one message or call contributes to the summary fields of its conversation. */
export interface SummaryEntry {
  preview: EntryPreview;
  createdAt: number;
  /** `request` starts the customer's wait, `answer` ends it. */
  waitEffect: 'request' | 'answer' | 'none';
  /** Set for an inbound message that makes its sender the default recipient. */
  senderAddress?: string;
  emailThread?: { subject: string; messageIds: string[] };
}

export function createSnippet(text: string): string {
  // Slicing code points keeps a surrogate pair whole.
  const characters = Array.from(
    text
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, 2 * SNIPPET_LENGTH),
  );
  return characters.slice(0, SNIPPET_LENGTH).join('');
}

/** A mail's text begins with a greeting, so a customer's new subject comes first. */
function createMessageSnippet({ direction, subject, body, quoteStartIndex }: Message): string {
  const subjectSnippet = createSnippet(subject ?? '');
  const textSnippet = createSnippet(body.slice(0, quoteStartIndex ?? undefined));
  const hasNewSubject =
    direction === 'inbound' && subjectSnippet !== '' && !isReplySubject(subjectSnippet);
  if (hasNewSubject && textSnippet !== '') {
    return createSnippet(`${subjectSnippet} – ${textSnippet}`);
  }
  return textSnippet || subjectSnippet;
}

export function createMessagePreview(message: Message): EntryPreview {
  return {
    id: message.id,
    kind: message.content?.type ?? message.attachments[0]?.kind ?? 'text',
    channel: message.channel,
    direction: message.direction,
    snippet: createMessageSnippet(message),
    authorAgentId: message.authorAgentId,
    storedAt: message.storedAt,
  };
}

function advanceLastEntry(conversation: Conversation, entry: SummaryEntry): Partial<Conversation> {
  const { lastEntry, lastMessageAt } = conversation;
  const isNewest =
    lastEntry === null ||
    entry.createdAt > lastMessageAt ||
    (entry.createdAt === lastMessageAt && entry.preview.storedAt > lastEntry.storedAt);
  return isNewest ? { lastEntry: entry.preview, lastMessageAt: entry.createdAt } : {};
}

function advanceWait(conversation: Conversation, entry: SummaryEntry): Partial<Conversation> {
  const { firstUnansweredAt, lastAnsweredAt, lastEntry, lastMessageAt } = conversation;
  const { storedAt } = entry.preview;
  if (entry.waitEffect === 'none' || storedAt <= (lastAnsweredAt ?? 0)) {
    return {};
  }
  if (entry.waitEffect === 'request') {
    const isFirst = firstUnansweredAt === null || entry.createdAt < firstUnansweredAt;
    return isFirst ? { firstUnansweredAt: entry.createdAt } : {};
  }
  const hasNewerRequest =
    lastEntry?.id === conversation.lastUnreadEntryId && lastEntry.storedAt > storedAt;
  return { lastAnsweredAt: storedAt, firstUnansweredAt: hasNewerRequest ? lastMessageAt : null };
}

function advanceLastSender(conversation: Conversation, entry: SummaryEntry): Partial<Conversation> {
  const { senderAddress: address, createdAt } = entry;
  const { channel } = entry.preview;
  const isNewest = createdAt > (conversation.lastInboundSender?.createdAt ?? 0);
  if (address === undefined || channel === 'phone' || !isNewest) {
    return {};
  }
  return { lastInboundSender: { channel, address, createdAt } };
}

function advanceWindow(conversation: Conversation, entry: SummaryEntry): Partial<Conversation> {
  const { senderAddress } = entry;
  if (senderAddress === undefined || entry.preview.channel !== 'whatsapp') {
    return {};
  }
  // WhatsApp counts the window from its own timestamp, which has whole seconds.
  return getWindowChanges(conversation, senderAddress, startOfSecond(entry.createdAt).getTime());
}

function advanceThread(conversation: Conversation, entry: SummaryEntry): Partial<Conversation> {
  const { emailThread, createdAt } = entry;
  if (emailThread === undefined || createdAt <= (conversation.emailThread?.createdAt ?? 0)) {
    return {};
  }
  const messageIds = emailThread.messageIds.slice(-MAX_THREAD_MESSAGE_IDS);
  return { emailThread: { subject: emailThread.subject, messageIds, createdAt } };
}

/**
 * The summary fields that `entry` changes. Each field only moves forward in time, so entries can
 * be applied in any order and any number of times.
 */
export function getSummaryChanges(
  conversation: Conversation,
  entry: SummaryEntry,
): Partial<Conversation> {
  return {
    ...advanceLastEntry(conversation, entry),
    ...advanceWait(conversation, entry),
    ...advanceLastSender(conversation, entry),
    ...advanceWindow(conversation, entry),
    ...advanceThread(conversation, entry),
  };
}
