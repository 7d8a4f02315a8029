import { randomUUID } from 'node:crypto';

import { createMessageEvent } from '@/functions/src/routing/messageEvent';
import { routeInboundEvent } from '@/functions/src/routing/routeInboundEvent';

import { buildSender, CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../customers';

interface MessageOptions {
  channel?: 'whatsapp' | 'email';
  address?: string | null;
  providerUserId?: string;
  profileName?: string;
  providerId?: string;
  body?: string;
  subject?: string;
  sentAt?: number;
  isCustomerRequest?: boolean;
}

/** Routes an inbound message without a provider. For tests whose subject is not the channel itself. */
export function routeMessage(workspace: { id: string }, options: MessageOptions = {}) {
  const {
    channel = 'whatsapp',
    address = channel === 'email' ? CUSTOMER_EMAIL : CUSTOMER_NUMBER,
    providerUserId = null,
    profileName = null,
    providerId = `<${randomUUID()}@example.test>`,
    body = 'Where is my order?',
    subject = channel === 'email' ? 'Order 10517' : null,
    sentAt = Date.now(),
    isCustomerRequest = true,
  } = options;
  const event = createMessageEvent({
    providerId,
    sender: { ...buildSender({ address, providerUserId, profileName }), channel },
    sentAt,
    isCustomerRequest,
    fields: { body, subject, providerMessageId: providerId },
    emailThread: subject === null ? undefined : { subject, messageIds: [providerId] },
  });
  return routeInboundEvent(workspace.id, event);
}
