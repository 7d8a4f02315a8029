import { createProviderMessageId } from '@/dev/simulators/whatsapp/accounts';
import { formatTimestamp } from '@/dev/simulators/whatsapp/webhooks';

export const CUSTOMER_WA_ID = '4915100000001';
export const CUSTOMER_USER_ID = 'DE.20000000000000000001';

/** An element of a webhook's `messages`. */
export function buildMessageItem(fields: Record<string, unknown> = {}) {
  return {
    id: createProviderMessageId(),
    from: CUSTOMER_WA_ID,
    timestamp: formatTimestamp(Date.now()),
    ...fields,
  };
}

export function buildTextItem(body: string, fields: Record<string, unknown> = {}) {
  return buildMessageItem({ type: 'text', text: { body }, ...fields });
}
