import { findWhatsappCredentials } from './credentials';
import { getChannels } from '../../core/collections';
import { addGuardedUpdate, requireDocument, retryOnConflict } from '../../core/documents';
import { firestore } from '../../core/firebaseAdmin';
import { addChannelSecret } from '../channelSecrets';

/** Moves a `pending` channel to `connected`. */
export function markWebhookVerified(workspaceId: string): Promise<void> {
  return retryOnConflict(async () => {
    // The channel is read first: its guard then also covers an admin's change of the credentials.
    const channel = await requireDocument(getChannels(workspaceId).doc('whatsapp'));
    const credentials = await findWhatsappCredentials(workspaceId);
    if (credentials === null || channel.data.state !== 'pending') {
      return;
    }
    const batch = firestore.batch();
    addGuardedUpdate(batch, channel, { state: 'connected' });
    addChannelSecret(batch, workspaceId, 'whatsapp', { ...credentials, isWebhookVerified: true });
    await batch.commit();
  });
}
