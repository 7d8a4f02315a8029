import { randomBytes } from 'node:crypto';

import {
  connectWhatsappChannelContract,
  getWhatsappWebhookContract,
  type WhatsappConnection,
} from '@/domain/callables/whatsappChannel';
import { AppError } from '@/domain/errors';

import { addConnection } from './addConnection';
import { findWhatsappCredentials, requireWhatsappCredentials } from './credentials';
import { subscribeApp } from './graph/accountApi';
import { translateRefusal } from './graph/translateRefusal';
import { testConnection } from './testConnection';
import { getCallbackUrl } from './whatsappWebhook';
import { requireAdmin } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { firestore } from '../../core/firebaseAdmin';
import { refreshTemplates } from '../../templates/syncTemplates';

const VERIFY_TOKEN_BYTES = 16;

async function fillStoredSecrets(
  workspaceId: string,
  request: WhatsappConnection,
): Promise<WhatsappConnection> {
  const storedCredentials = await findWhatsappCredentials(workspaceId);
  const accessToken = request.accessToken || storedCredentials?.accessToken;
  const appSecret = request.appSecret || storedCredentials?.appSecret;
  if (accessToken === undefined || appSecret === undefined) {
    throw new AppError('invalid_request', 'A first connection needs accessToken and appSecret');
  }
  return { ...request, accessToken, appSecret };
}

async function saveConnection(
  workspaceId: string,
  address: string,
  connection: WhatsappConnection,
): Promise<void> {
  // Read again: the webhook may have been verified while the connection was tested.
  const previous = await findWhatsappCredentials(workspaceId);
  const batch = firestore.batch();
  addConnection(batch, workspaceId, address, {
    ...connection,
    verifyToken: previous?.verifyToken ?? randomBytes(VERIFY_TOKEN_BYTES).toString('hex'),
    // The callback URL is a setting of the Meta app, and another secret may mean another app.
    isWebhookVerified: previous?.appSecret === connection.appSecret && previous.isWebhookVerified,
  });
  await batch.commit();
}

export const connectWhatsappChannel = defineCallable({
  contract: connectWhatsappChannelContract,
  authorize: requireAdmin,
  handle: async ({ workspace }, request) => {
    const connection = await fillStoredSecrets(workspace.id, request);
    const address = await testConnection(connection);
    await translateRefusal('whatsapp_subscription_refused', subscribeApp(connection));
    await saveConnection(workspace.id, address, connection);
    await refreshTemplates(workspace.id);
    return {};
  },
});

export const getWhatsappWebhook = defineCallable({
  contract: getWhatsappWebhookContract,
  authorize: requireAdmin,
  handle: async ({ workspace }) => {
    const { verifyToken } = await requireWhatsappCredentials(workspace.id);
    return { callbackUrl: getCallbackUrl(workspace.id), verifyToken };
  },
});
