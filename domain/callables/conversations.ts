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

/** These changes show before they are confirmed, so a failure must be reported soon. */
const CHANGE_TIMEOUT_MS = 20_000;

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
  timeoutMs: CHANGE_TIMEOUT_MS,
} satisfies CallableContract;

/** Leaving `open` is refused with `unseen_entry` if an entry arrived after `lastSeenEntryId`. */
export const changeConversationStatusContract = {
  name: 'changeConversationStatus',
  requestSchema: seenRequestSchema.extend({ status: conversationStatusSchema }),
  responseSchema: emptySchema,
  timeoutMs: CHANGE_TIMEOUT_MS,
} satisfies CallableContract;

/** Changes nothing if an entry arrived after `lastSeenEntryId`. */
export const markConversationReadContract = {
  name: 'markConversationRead',
  requestSchema: seenRequestSchema,
  responseSchema: emptySchema,
  timeoutMs: CHANGE_TIMEOUT_MS,
} satisfies CallableContract;

export const markConversationUnreadContract = {
  name: 'markConversationUnread',
  requestSchema: conversationRequestSchema,
  responseSchema: emptySchema,
  timeoutMs: CHANGE_TIMEOUT_MS,
} satisfies CallableContract;
