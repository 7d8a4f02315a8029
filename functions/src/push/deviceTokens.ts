import { deleteDeviceTokenContract } from '@/domain/callables/push';
import {
  DEVICE_TOKENS_COLLECTION,
  deviceTokenSchema,
  getDeviceTokensPath,
  type DeviceToken,
} from '@/domain/models/push';
import type { CollectionReference } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { requireUser } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { getCollection, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

export function getDeviceTokens(agentId: string): CollectionReference<DeviceToken> {
  return getCollection(getDeviceTokensPath(agentId), deviceTokenSchema);
}

/** Triggers run in any order, so the newest registration wins and not the one that caused the run. */
async function deleteOlderRegistrations(token: string): Promise<void> {
  const registrations = await firestore
    .collectionGroup(DEVICE_TOKENS_COLLECTION)
    .where('token', '==', token)
    .get();
  const olderRegistrations = [...registrations.docs]
    .sort((first, second) => second.updateTime.valueOf().localeCompare(first.updateTime.valueOf()))
    .slice(1);
  await Promise.all(
    olderRegistrations.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
  );
}

export const claimDeviceToken = onDocumentWritten(
  { document: `${getDeviceTokensPath('{agentId}')}/{tokenId}`, retry: true },
  async (event) => {
    const { data: device } = deviceTokenSchema.safeParse(event.data?.after.data());
    if (device !== undefined) {
      await retryOnConflict(() => deleteOlderRegistrations(device.token));
    }
  },
);

export const deleteDeviceToken = defineCallable({
  contract: deleteDeviceTokenContract,
  authorize: requireUser,
  handle: async ({ uid }, { tokenId }) => {
    await getDeviceTokens(uid).doc(tokenId).delete();
    return {};
  },
});
