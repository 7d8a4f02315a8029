import { setTimeout as sleep } from 'node:timers/promises';

import type { ContactIdentity } from '@/domain/models/contact';
import type { Message } from '@/domain/models/message';
import { findContextError, type SendContext } from '@/domain/rules/sendValidation';
import * as logger from 'firebase-functions/logger';

import { applyStatusUpdate } from './applyStatusUpdate';
import type { ChannelSender, SendAttempt, SendResult } from './channelSender';
import { reportChannelError } from '../channels/channelState';
import { sendEmailMessage } from '../channels/email/sendEmailMessage';
import { sendWhatsappMessage } from '../channels/whatsapp/sendWhatsappMessage';
import type { Receipt } from '../routing/receipts';

/** The sum exceeds WhatsApp's limit of one message per recipient in six seconds. */
const RETRY_DELAYS_MS = [500, 2000, 4000];

const CHANNEL_SENDERS: Record<Message['channel'], ChannelSender> = {
  whatsapp: sendWhatsappMessage,
  email: sendEmailMessage,
};

/** A send holds up to 25 MB of attachments, several times over while it encodes them. */
export const SEND_OPTIONS = { memory: '2GiB', concurrency: 12, timeoutSeconds: 180 } as const;

async function sendWithBackoff(attempt: SendAttempt): Promise<SendResult> {
  const sendToProvider = CHANNEL_SENDERS[attempt.message.channel];
  let result = await sendToProvider(attempt);
  for (const delayMs of RETRY_DELAYS_MS) {
    if (result.outcome !== 'transient') {
      break;
    }
    await sleep(delayMs);
    result = await sendToProvider(attempt);
  }
  return result;
}

/** A WhatsApp user id stops being its identity's `address` once the number becomes known. */
function findRecipientIdentity(
  message: Message,
  { contact }: SendContext,
): ContactIdentity | undefined {
  const identities = contact.identities.filter(({ channel }) => channel === message.channel);
  return (
    identities.find(({ address }) => address === message.address) ??
    identities.find(({ providerUserIds }) => providerUserIds.some((id) => id === message.address))
  );
}

async function attemptSend(message: Message, context: SendContext): Promise<SendResult> {
  const identity = findRecipientIdentity(message, context);
  const recipient = { channel: message.channel, address: identity?.address ?? '' };
  const contextError = findContextError({ ...message, recipient }, context);
  if (contextError !== null || identity === undefined) {
    return { outcome: 'failed', error: contextError ?? 'recipient_unknown' };
  }
  try {
    return await sendWithBackoff({ message, identity, template: context.template });
  } catch (error) {
    logger.error(`Attempt ${message.attemptNumber} of message ${message.id} threw`, error);
    return { outcome: 'failed', error: 'delivery_unconfirmed' };
  }
}

/**
 * Runs one attempt of a `queued` message and records the result. Only the caller whose commit
 * queued that attempt may call it: that is what keeps the provider from receiving it twice.
 */
export async function deliverMessage(
  message: Message,
  receipt: Receipt,
  context: SendContext,
): Promise<Message> {
  const { workspaceId, attemptNumber } = message;
  const result = await attemptSend(message, context);
  if (result.outcome === 'accepted') {
    const { providerMessageId } = result;
    return applyStatusUpdate(workspaceId, receipt, {
      status: 'sent',
      attemptNumber,
      providerMessageId,
    });
  }
  if (result.outcome === 'failed' && result.channelError !== undefined) {
    await reportChannelError(workspaceId, message.channel, result.channelError);
  }
  return applyStatusUpdate(workspaceId, receipt, {
    status: 'failed',
    attemptNumber,
    error: result.error,
  });
}
