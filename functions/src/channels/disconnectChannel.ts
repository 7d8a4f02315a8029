import { disconnectChannelContract } from '@/domain/callables/channels';

import { getChannelSecretReference } from './channelSecrets';
import { requireAdmin } from '../core/authorization';
import { getChannels } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { addUpdate, findDocument } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { getMailboxReference } from './email/polling/mailboxState';

/** The address and settings stay for a later reconnection, as does the operator's number assignment. */
export const disconnectChannel = defineCallable({
  contract: disconnectChannelContract,
  authorize: requireAdmin,
  handle: async ({ workspace }, { channelType }) => {
    const channel = await findDocument(getChannels(workspace.id).doc(channelType));
    if (channel === null) {
      return {};
    }
    const batch = firestore.batch();
    addUpdate(batch, channel.reference, { state: 'not_connected', lastError: null });
    if (channelType !== 'phone') {
      batch.delete(getChannelSecretReference(workspace.id, channelType));
    }
    if (channelType === 'email') {
      batch.delete(getMailboxReference(workspace.id));
    }
    await batch.commit();
    return {};
  },
});
