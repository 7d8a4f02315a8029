import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { idSchema } from '../models/common';
import { conversationStatusSchema } from '../models/conversation';

export const CONVERSATION_ERROR_CODES = [
  'assignee_changed',
  'assignee_inactive',
  'unseen_entry',
  'other_conversation_open',
] as const;

const conversationRequestSchema = z.object({ conversationId: idSchema });

/** `lastSeenEntryId` is the conversation's `lastUnreadEntryId` as the agent saw it. */
const seenRequestSchema = conversationRequestSchema.extend({
  lastSeenEntryId: idSchema.nullable(),
});

/** Refused with `assignee_changed` if an agent other than `expectedAssigneeId` has the conversation. */
export const assignConversationContract = {
  name: 'assignConversation',
  requestSchema: conversationRequestSchema.extend({
    assigneeId: idSchema.nullable(),
    expectedAssigneeId: idSchema.nullable(),
  }),
  responseSchema: emptySchema,
} satisfies CallableContract;

/** Leaving `open` is refused with `unseen_entry` if an entry arrived after `lastSeenEntryId`. */
export const changeConversationStatusContract = {
  name: 'changeConversationStatus',
  requestSchema: seenRequestSchema.extend({ status: conversationStatusSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

/** Changes nothing if an entry arrived after `lastSeenEntryId`. */
export const markConversationReadContract = {
  name: 'markConversationRead',
  requestSchema: seenRequestSchema,
  responseSchema: emptySchema,
} satisfies CallableContract;

export const markConversationUnreadContract = {
  name: 'markConversationUnread',
  requestSchema: conversationRequestSchema,
  responseSchema: emptySchema,
} satisfies CallableContract;
