import { z } from 'zod';

import type { CallableContract } from './contract';
import { idSchema } from '../models/common';
import { recipientSchema } from '../models/conversation';
import { messageSchema, messageTemplateSchema } from '../models/message';
import { MAX_ATTACHMENT_COUNT } from '../rules/attachmentLimits';
import { MAX_SUBJECT_LENGTH } from '../rules/sendValidation';

export const MAX_SENDS_PER_MINUTE = 120;

export const MESSAGE_ERROR_CODES = ['send_refused', 'send_rate_exceeded'] as const;

/**
 * Stores a reply and hands it to the provider. Repeating a `messageId` sends nothing and returns
 * the stored message. Invalid content is refused with `send_refused` and the parameter `sendError`.
 * A rule that changed while the message was queued, such as the WhatsApp window, stores it as `failed`.
 */
export const sendMessageContract = {
  name: 'sendMessage',
  requestSchema: z.object({
    messageId: idSchema,
    contactId: idSchema,
    /** An existing conversation, or `getNextConversationId(contact)` to start one. */
    conversationId: idSchema,
    recipient: recipientSchema,
    body: z.string(),
    subject: z.string().max(MAX_SUBJECT_LENGTH).nullable(),
    /** Files that were uploaded before this call. */
    attachmentIds: z.array(idSchema).max(MAX_ATTACHMENT_COUNT.email),
    template: messageTemplateSchema.nullable(),
  }),
  responseSchema: z.object({ message: messageSchema }),
} satisfies CallableContract;

/** Sends a failed message again. Repeating a `failedAttemptNumber` sends nothing. */
export const retryMessageContract = {
  name: 'retryMessage',
  requestSchema: z.object({
    conversationId: idSchema,
    messageId: idSchema,
    failedAttemptNumber: z.int().min(1),
  }),
  responseSchema: z.object({ message: messageSchema }),
} satisfies CallableContract;

export type SendMessageRequest = z.infer<typeof sendMessageContract.requestSchema>;
export type RetryMessageRequest = z.infer<typeof retryMessageContract.requestSchema>;
