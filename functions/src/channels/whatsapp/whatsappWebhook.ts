import { idSchema } from '@/domain/models/common';
import { onRequest, type Request } from 'firebase-functions/https';
import { z } from 'zod';

import { findWhatsappCredentials } from './credentials';
import { storeEvents } from './inbound/storeEvents';
import { markWebhookVerified } from './markWebhookVerified';
import { PUBLIC_FUNCTIONS_URL } from './parameters';
import { parseWebhook } from './parser/parseWebhook';
import { signWithAppSecret } from './signatures';
import { isSameSecret, MAX_WEBHOOK_BYTES } from '../../core/webhooks';

const verificationQuerySchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

interface WebhookResponse {
  status: number;
  body?: string;
}

/** The URL names the workspace, so a signature can prove only the workspace whose secret made it. */
export function getCallbackUrl(workspaceId: string): string {
  return `${PUBLIC_FUNCTIONS_URL.value().replace(/\/$/, '')}/whatsappWebhook/${workspaceId}`;
}

async function answerVerification(workspaceId: string, request: Request): Promise<WebhookResponse> {
  const { data: query } = verificationQuerySchema.safeParse(request.query);
  if (query === undefined) {
    return { status: 400 };
  }
  const credentials = await findWhatsappCredentials(workspaceId);
  if (credentials === null || !isSameSecret(query['hub.verify_token'], credentials.verifyToken)) {
    return { status: 403 };
  }
  await markWebhookVerified(workspaceId);
  return { status: 200, body: query['hub.challenge'] };
}

async function receiveEvents(workspaceId: string, request: Request): Promise<WebhookResponse> {
  // `rawBody` is undefined for a request without a body.
  const { rawBody = Buffer.alloc(0) } = request;
  if (rawBody.length > MAX_WEBHOOK_BYTES) {
    return { status: 413 };
  }
  const credentials = await findWhatsappCredentials(workspaceId);
  const signature = request.headers['x-hub-signature-256'];
  if (
    credentials === null ||
    !isSameSecret(signature, `sha256=${signWithAppSecret(rawBody, credentials.appSecret)}`)
  ) {
    return { status: 401 };
  }
  // After a reconnection Meta still holds the callback URL, and does not verify it again.
  if (!credentials.isWebhookVerified) {
    await markWebhookVerified(workspaceId);
  }
  const events = parseWebhook(rawBody.toString(), Date.now());
  return { status: (await storeEvents(workspaceId, credentials, events)) ? 200 : 500 };
}

async function handleRequest(request: Request): Promise<WebhookResponse> {
  const { data: workspaceId } = idSchema.safeParse(request.path.split('/').findLast(Boolean));
  if (workspaceId === undefined) {
    return { status: 404 };
  }
  switch (request.method) {
    case 'GET':
      return answerVerification(workspaceId, request);
    case 'POST':
      return receiveEvents(workspaceId, request);
    default:
      return { status: 405 };
  }
}

/** The timeout allows for a full batch of 1,000 items from one customer, which are stored in order. */
export const whatsappWebhook = onRequest({ timeoutSeconds: 300 }, async (request, response) => {
  const { status, body } = await handleRequest(request);
  response.status(status).type('text/plain').send(body);
});
