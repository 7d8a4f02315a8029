import { setTimeout as sleep } from 'node:timers/promises';

import { milliseconds } from 'date-fns/milliseconds';

import type { AccountState } from './accounts';
import type { ChatMessage, ControlOptions, WebhookDelivery } from './controlContracts';
import { buildMessagesChange, deliverChange, formatTimestamp } from './webhooks';

const WINDOW_MS = milliseconds({ hours: 24 });
const WINDOW_CLOSED_CODE = 131047;
const UNDELIVERABLE_CODE = 131026;

export function emitStatus(
  account: AccountState,
  { providerMessageId, status, errorCode = UNDELIVERABLE_CODE }: ControlOptions<'emitStatus'>,
): Promise<WebhookDelivery> {
  const message = account.messages.get(providerMessageId);
  if (message?.direction !== 'outbound') {
    throw new Error(`Account ${account.accountId} did not send ${providerMessageId}`);
  }
  message.status = status;
  const { customerAddress } = message;
  const report = {
    id: providerMessageId,
    status,
    timestamp: formatTimestamp(Date.now()),
    ...(customerAddress.startsWith('+')
      ? { recipient_id: customerAddress.slice(1) }
      : { recipient_user_id: customerAddress }),
    biz_opaque_callback_data: message.payload.biz_opaque_callback_data,
    ...(status === 'failed' && { errors: [{ code: errorCode, title: 'Message failed' }] }),
  };
  return deliverChange(account, buildMessagesChange(account, { statuses: [report] }));
}

/** Seeded conversations predate the simulator, so it refuses only a window that it saw end. */
function isOutsideWindow(account: AccountState, message: ChatMessage): boolean {
  const lastMessageAt = account.lastCustomerMessageAt.get(message.customerAddress) ?? Date.now();
  return message.type !== 'template' && message.createdAt - lastMessageAt > WINDOW_MS;
}

/** WhatsApp accepts free text outside the window, and reports the failure by webhook. */
export async function emitAutomaticStatuses(
  account: AccountState,
  message: ChatMessage,
): Promise<void> {
  const { providerMessageId } = message;
  if (isOutsideWindow(account, message)) {
    const errorCode = WINDOW_CLOSED_CODE;
    await emitStatus(account, { providerMessageId, status: 'failed', errorCode });
    return;
  }
  for (const status of account.autoStatuses) {
    await sleep(account.autoDelayMs);
    await emitStatus(account, { providerMessageId, status });
  }
}
