import { createHmac } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

import { createGraphId, type AccountState } from './accounts';
import type { ControlOptions, WebhookDelivery, WhatsappAccount } from './controlContracts';

export function formatTimestamp(epochMs: number): string {
  return String(getUnixTime(epochMs));
}

export function buildMessagesChange(
  account: Pick<WhatsappAccount, 'phoneNumber' | 'phoneNumberId'>,
  items: { contacts?: unknown[]; messages?: unknown[]; statuses?: unknown[] },
): object {
  const metadata = {
    display_phone_number: account.phoneNumber.replace('+', ''),
    phone_number_id: account.phoneNumberId,
  };
  return { field: 'messages', value: { messaging_product: 'whatsapp', metadata, ...items } };
}

export function buildWebhookBody(accountId: string, changes: object[]): string {
  const envelope = { object: 'whatsapp_business_account', entry: [{ id: accountId, changes }] };
  // Meta escapes non-ASCII characters, so a signature over re-serialized JSON does not match.
  return JSON.stringify(envelope).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the HTTP status of the response. */
export async function postSignedBody(
  url: string,
  appSecret: string,
  body: string,
): Promise<number> {
  const signature = createHmac('sha256', appSecret).update(body).digest('hex');
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-hub-signature-256': `sha256=${signature}` },
    body,
  });
  await response.arrayBuffer();
  return response.status;
}

export async function deliverChange(
  account: AccountState,
  change: object,
): Promise<WebhookDelivery> {
  const { accountId, callbackUrl, appSecret, isSubscribed } = account;
  if (callbackUrl === undefined || !isSubscribed) {
    return { webhookStatus: null };
  }
  const body = buildWebhookBody(accountId, [change]);
  return { webhookStatus: await postSignedBody(callbackUrl, appSecret, body) };
}

/** Saves the callback URL if it echoes the challenge. */
export async function verifyWebhook(
  account: AccountState,
  { callbackUrl, verifyToken }: ControlOptions<'verifyWebhook'>,
): Promise<{ isVerified: boolean }> {
  const challenge = createGraphId();
  const query = new URLSearchParams({
    'hub.mode': 'subscribe',
    'hub.verify_token': verifyToken,
    'hub.challenge': challenge,
  });
  const response = await fetch(`${callbackUrl}?${query.toString()}`);
  const isVerified = (await response.text()) === challenge && response.status === 200;
  if (isVerified) {
    account.callbackUrl = callbackUrl;
  }
  return { isVerified };
}
