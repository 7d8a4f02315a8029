import type { WriteBatch } from 'firebase-admin/firestore';

import type { WhatsappCredentials } from './credentials';
import { getChannels } from '../../core/collections';
import { addChannelSecret } from '../channelSecrets';

/** Adds the channel document and its encrypted credentials to `batch`. */
export function addConnection(
  batch: WriteBatch,
  workspaceId: string,
  address: string,
  credentials: WhatsappCredentials,
): void {
  const { accountId, phoneNumberId, isWebhookVerified } = credentials;
  addChannelSecret(batch, workspaceId, 'whatsapp', credentials);
  batch.set(getChannels(workspaceId).doc('whatsapp'), {
    id: 'whatsapp',
    workspaceId,
    type: 'whatsapp',
    address,
    state: isWebhookVerified ? 'connected' : 'pending',
    lastError: null,
    whatsappSettings: { accountId, phoneNumberId },
  });
}
