import { z } from 'zod';

import {
  channelTypeSchema,
  directionSchema,
  epochMsSchema,
  idSchema,
  textChannelTypeSchema,
} from './common';

export const conversationStatusSchema = z.enum(['open', 'pending', 'closed']);

/** Where a reply goes. */
export const recipientSchema = z.object({
  channel: textChannelTypeSchema,
  address: z.string().min(1).max(320),
});

/** What an inbox row shows of the newest message or call. */
export const entryPreviewSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'text',
    'image',
    'video',
    'audio',
    'document',
    'location',
    'contact_card',
    'notice',
    'call_answered',
    'call_missed',
    'call_failed',
    'call_in_progress',
  ]),
  channel: channelTypeSchema,
  direction: directionSchema,
  snippet: z.string(),
  authorAgentId: idSchema.nullable(),
  /** Arrival time on the server. It orders entries whose provider timestamps are equal. */
  storedAt: epochMsSchema,
});

/** The newest e-mail of a conversation, from which a reply takes its subject and threading headers. */
export const emailThreadSchema = z.object({
  subject: z.string(),
  /** The Message-IDs of the thread, oldest first. The last one is the newest e-mail's own. */
  messageIds: z.array(z.string()),
  createdAt: epochMsSchema,
});

export const conversationSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  contactId: idSchema,
  status: conversationStatusSchema,
  assigneeId: idSchema.nullable(),
  unreadCount: z.number(),
  channels: z.array(channelTypeSchema),
  lastEntry: entryPreviewSchema.nullable(),
  lastMessageAt: epochMsSchema,
  /** The entry that last raised `unreadCount`. Close and mark-read name it as `lastSeenEntryId`. */
  lastUnreadEntryId: idSchema.nullable(),
  /** The sender of the newest inbound message. */
  lastInboundSender: recipientSchema.extend({ createdAt: epochMsSchema }).nullable(),
  /** Provider time of the newest inbound WhatsApp message, by identity address. */
  lastInboundWhatsappAt: z.record(z.string(), epochMsSchema),
  emailThread: emailThreadSchema.nullable(),
  firstUnansweredAt: epochMsSchema.nullable(),
  /** Server time of the newest reply, answered call or closing. */
  lastAnsweredAt: epochMsSchema.nullable(),
  /** Failed outbound messages, until they are retried or the conversation leaves `open`. */
  failedMessageIds: z.array(idSchema),
  /** Conversations that a contact merge joined to this one. The timeline includes their entries. */
  mergedConversationIds: z.array(idSchema),
  mergedIntoId: idSchema.nullable(),
  createdAt: epochMsSchema,
  deletedAt: epochMsSchema.nullable(),
});

export type ConversationStatus = z.infer<typeof conversationStatusSchema>;
export type Recipient = z.infer<typeof recipientSchema>;
export type EntryPreview = z.infer<typeof entryPreviewSchema>;
export type EmailThread = z.infer<typeof emailThreadSchema>;
export type Conversation = z.infer<typeof conversationSchema>;

export function buildConversation(
  fields: Pick<Conversation, 'id' | 'workspaceId' | 'contactId' | 'createdAt'> &
    Partial<Conversation>,
): Conversation {
  return {
    status: 'open',
    assigneeId: null,
    unreadCount: 0,
    channels: [],
    lastEntry: null,
    lastMessageAt: fields.createdAt,
    lastUnreadEntryId: null,
    lastInboundSender: null,
    lastInboundWhatsappAt: {},
    emailThread: null,
    firstUnansweredAt: null,
    lastAnsweredAt: null,
    failedMessageIds: [],
    mergedConversationIds: [],
    mergedIntoId: null,
    deletedAt: null,
    ...fields,
  };
}

export function listTimelineConversationIds(conversation: Conversation): string[] {
  return [conversation.id, ...conversation.mergedConversationIds];
}
