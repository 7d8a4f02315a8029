import type { TextChannelType } from '@/domain/models/common';
import { buildMessage, type Message } from '@/domain/models/message';
import { createMessagePreview, type SummaryEntry } from '@/domain/rules/conversationSummary';
import type { Sender } from '@/domain/rules/routing';
import { endOfSecond } from 'date-fns/endOfSecond';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { InboundEvent } from './inboundEvent';
import { getMessages } from '../core/collections';

type InboundMessageField =
  | 'body'
  | 'subject'
  | 'attachments'
  | 'content'
  | 'quoteStartIndex'
  | 'quotedMessage'
  | 'isAutoReply'
  | 'providerMessageId';

/** A WhatsApp message or e-mail, as its channel's parser yields it. */
export interface InboundMessage {
  providerId: string;
  sender: Sender & { channel: TextChannelType };
  /** The provider's timestamp. */
  sentAt: number;
  /** False for auto-replies and system notices: they neither reopen, count as unread nor open a window. */
  isCustomerRequest: boolean;
  fields: Partial<Pick<Message, InboundMessageField>>;
  emailThread?: SummaryEntry['emailThread'];
  /** Adds documents that must be stored in the same commit, such as a media download job. */
  addWrites?: (batch: WriteBatch, message: Message) => void;
}

export function createMessageEvent(inbound: InboundMessage): InboundEvent {
  return {
    providerId: inbound.providerId,
    sender: inbound.sender,
    buildEntry: ({ workspaceId, conversationId, entryId, storedAt, senderAddress }) => {
      const message = buildMessage({
        ...inbound.fields,
        id: entryId,
        workspaceId,
        conversationId,
        channel: inbound.sender.channel,
        direction: 'inbound',
        address: senderAddress,
        // Providers report whole seconds. The latest time that fits keeps a quick answer below the
        // reply that it answers, and a wrong clock out of the future.
        createdAt: Math.min(endOfSecond(inbound.sentAt).getTime(), storedAt),
        storedAt,
      });
      return {
        summary: {
          preview: createMessagePreview(message),
          createdAt: message.createdAt,
          waitEffect: inbound.isCustomerRequest ? 'request' : 'none',
          senderAddress: inbound.isCustomerRequest ? (senderAddress ?? undefined) : undefined,
          emailThread: inbound.emailThread,
        },
        addWrites: (batch) => {
          batch.create(getMessages(workspaceId, conversationId).doc(entryId), message);
          inbound.addWrites?.(batch, message);
        },
      };
    },
  };
}
