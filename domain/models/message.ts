import { z } from 'zod';

import { attachmentSchema } from './attachment';
import { directionSchema, epochMsSchema, idSchema, textChannelTypeSchema } from './common';

export const messageStatusSchema = z.enum([
  'queued',
  'sent',
  'delivered',
  'read',
  'failed',
  'received',
]);

/** Why an outbound message was refused or failed. `locales/<locale>/sendErrors.json` holds the texts. */
export const sendErrorSchema = z.enum([
  'body_empty',
  'body_too_long',
  'subject_required',
  'channel_unavailable',
  'recipient_unknown',
  'window_closed',
  'template_unavailable',
  'template_parameters_invalid',
  'attachment_too_large',
  'attachment_rejected',
  'provider_unreachable',
  'provider_rejected',
  'rate_limited',
  'recipient_unreachable',
  'recipient_opted_out',
  'mailbox_full',
  'delivery_unconfirmed',
  'contact_deleted',
  'request_refused',
]);

/** Inbound content other than text and files. */
export const messageContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('location'),
    latitude: z.number(),
    longitude: z.number(),
    name: z.string().nullable(),
    address: z.string().nullable(),
  }),
  z.object({
    type: z.literal('contact_card'),
    cards: z.array(
      z.object({ name: z.string(), phones: z.array(z.string()), emails: z.array(z.string()) }),
    ),
  }),
  /** One translated line, followed by `body` where the provider gives details. */
  z.object({
    type: z.literal('notice'),
    noticeType: z.enum([
      'order',
      'edited',
      'revoked',
      'number_changed',
      'reaction',
      'form_response',
      'unsupported',
      'email_too_large',
      'email_unreadable',
      'email_undeliverable',
      'email_empty',
    ]),
  }),
]);

export const messageTemplateSchema = z.object({
  id: idSchema,
  name: z.string().max(512),
  /** Values by placeholder name. */
  parameters: z.record(z.string(), z.string()),
});

export const messageSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  conversationId: idSchema,
  channel: textChannelTypeSchema,
  direction: directionSchema,
  /** The customer's identity address; null for an e-mail without a sender. */
  address: z.string().nullable(),
  body: z.string(),
  subject: z.string().nullable(),
  /** The Message-IDs that an outbound e-mail answers, oldest first. */
  emailReferences: z.array(z.string()),
  attachments: z.array(attachmentSchema),
  content: messageContentSchema.nullable(),
  /** Index in `body` at which the trailing quote of an e-mail starts. */
  quoteStartIndex: z.number().nullable(),
  /** The WhatsApp message that this one answers. Null fields: that message is not stored. */
  quotedMessage: z.object({ id: idSchema.nullable(), snippet: z.string().nullable() }).nullable(),
  /** The customer's reaction. An empty `emoji` records a removal. */
  reaction: z.object({ emoji: z.string(), createdAt: epochMsSchema }).nullable(),
  /** Set when the message was sent as an approved WhatsApp template. */
  template: messageTemplateSchema.nullable(),
  isAutoReply: z.boolean(),
  authorAgentId: idSchema.nullable(),
  authorName: z.string().nullable(),
  providerMessageId: z.string().nullable(),
  status: messageStatusSchema,
  error: sendErrorSchema.nullable(),
  /** Starts at 1 and rises with each Retry. Status updates of earlier attempts are ignored. */
  attemptNumber: z.number(),
  /** Provider time of an inbound message; server time of an outbound one. */
  createdAt: epochMsSchema,
  /** Arrival time on the server. It orders messages whose `createdAt` is equal. */
  storedAt: epochMsSchema,
});

export type MessageStatus = z.infer<typeof messageStatusSchema>;
export type SendError = z.infer<typeof sendErrorSchema>;
export type MessageContent = z.infer<typeof messageContentSchema>;
export type MessageTemplate = z.infer<typeof messageTemplateSchema>;
export type Message = z.infer<typeof messageSchema>;

type RequiredMessageField =
  'id' | 'workspaceId' | 'conversationId' | 'channel' | 'direction' | 'address' | 'createdAt';

export function buildMessage(
  fields: Pick<Message, RequiredMessageField> & Partial<Message>,
): Message {
  return {
    body: '',
    subject: null,
    emailReferences: [],
    attachments: [],
    content: null,
    quoteStartIndex: null,
    quotedMessage: null,
    reaction: null,
    template: null,
    isAutoReply: false,
    authorAgentId: null,
    authorName: null,
    providerMessageId: null,
    status: fields.direction === 'inbound' ? 'received' : 'queued',
    error: null,
    attemptNumber: 1,
    storedAt: fields.createdAt,
    ...fields,
  };
}
