import type { MessageContent } from '@/domain/models/message';
import type { Sender } from '@/domain/rules/routing';

import type { StatusUpdate } from '../../../messages/applyStatusUpdate';
import type { AttemptReference } from '../callbackData';

export type WhatsappSender = Sender & { channel: 'whatsapp' };

interface MediaReference {
  mediaId: string;
  mimeType: string;
  fileName: string;
}

export interface ParsedContent {
  body: string;
  content: MessageContent | null;
  media: MediaReference | null;
}

interface CustomerEvent {
  /** The shop's number that received the event. */
  phoneNumberId: string | null;
  providerMessageId: string;
  sender: WhatsappSender;
  sentAt: number;
}

export interface MessageEvent extends CustomerEvent, ParsedContent {
  type: 'message';
  isCustomerRequest: boolean;
  /** The message that this one quotes, edits or revokes. */
  quotedProviderMessageId: string | null;
  /** The advertisement or product from which the customer started to write. */
  referralText: string | null;
  /** The sender's new number or user id, when the message announces that change. */
  changedSender: WhatsappSender | null;
}

export interface ReactionEvent extends CustomerEvent {
  type: 'reaction';
  targetProviderMessageId: string;
  /** Empty when the customer removes the reaction. */
  emoji: string;
}

export interface StatusEvent {
  type: 'status';
  phoneNumberId: string | null;
  providerMessageId: string;
  recipient: WhatsappSender | null;
  status: StatusUpdate['status'];
  errorCode: number | null;
  attempt: AttemptReference | null;
}

export interface TemplateEvent {
  type: 'template';
  accountId: string | null;
  providerTemplateId: string;
  providerTemplateName: string | null;
  eventName: string | null;
  /** Meta's explanation, which only the webhook carries. */
  rejectionReason: string | null;
}

interface UnusableEvent {
  type: 'unusable';
  /** Names fields only, never their values, so that it can be logged. */
  reason: string;
}

export type UsableEvent = MessageEvent | ReactionEvent | StatusEvent | TemplateEvent;
export type WebhookEvent = UsableEvent | UnusableEvent;
