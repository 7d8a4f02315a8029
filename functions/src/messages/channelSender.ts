import type { ChannelError } from '@/domain/models/channel';
import type { ContactIdentity } from '@/domain/models/contact';
import type { Message, SendError } from '@/domain/models/message';
import type { Template } from '@/domain/models/template';

export interface SendAttempt {
  /** Stored as `queued`. Providers echo its `id` and `attemptNumber` in their status reports. */
  message: Message;
  identity: ContactIdentity;
  template: Template | null;
}

export type SendResult =
  | { outcome: 'accepted'; providerMessageId: string }
  /** The provider certainly did not take the message, and may take it a little later. */
  | { outcome: 'transient'; error: SendError }
  /** Also for an unknown outcome, as `delivery_unconfirmed`: sending again could duplicate. */
  | { outcome: 'failed'; error: SendError; channelError?: ChannelError };

export type SendFailure = Exclude<SendResult, { outcome: 'accepted' }>;

/** Makes one request to the provider. */
export type ChannelSender = (attempt: SendAttempt) => Promise<SendResult>;
