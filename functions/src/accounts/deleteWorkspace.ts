import type { Agent } from '@/domain/models/agent';
import { PHONE_NUMBERS_PATH } from '@/domain/paths';

import { getChannelSecretReference } from '../channels/channelSecrets';
import { getMailboxReference } from '../channels/email/polling/mailboxState';
import { getAgents, getChannels, getWorkspaces } from '../core/collections';
import { addGuardedUpdate, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { deleteDeviceTokens } from '../team/clearAgentData';
import { queryWorkspaceInvites } from '../team/inviteDocuments';
import { addQueryDeletes, listActiveAgents } from '../team/teamDocuments';

/** After this, only requests that are already running can add data to the workspace. */
async function revokeWorkspaceAccess({ id: adminId, workspaceId }: Agent): Promise<void> {
  const team = await listActiveAgents(workspaceId);
  const batch = firestore
    .batch()
    .delete(getChannelSecretReference(workspaceId, 'whatsapp'))
    .delete(getChannelSecretReference(workspaceId, 'email'))
    .delete(getMailboxReference(workspaceId));
  for (const agent of team.filter(({ data }) => data.id !== adminId)) {
    addGuardedUpdate(batch, agent, { active: false });
  }
  await Promise.all([
    addQueryDeletes(batch, queryWorkspaceInvites(workspaceId)),
    addQueryDeletes(batch, getChannels(workspaceId)),
    addQueryDeletes(
      batch,
      firestore.collection(PHONE_NUMBERS_PATH).where('workspaceId', '==', workspaceId),
    ),
    ...team.map(({ data }) => deleteDeviceTokens(data.id)),
  ]);
  await batch.commit();
}

/**
 * Deletes the workspace of `lastAdmin` with all its data. The workspace document and the admin's
 * record go last, so that an interrupted deletion can be repeated.
 */
export async function deleteWorkspace(lastAdmin: Agent): Promise<void> {
  await retryOnConflict(() => revokeWorkspaceAccess(lastAdmin));
  const workspaceReference = getWorkspaces().doc(lastAdmin.workspaceId);
  let collections = await workspaceReference.listCollections();
  while (collections.length > 0) {
    for (const collection of collections) {
      await firestore.recursiveDelete(collection);
    }
    collections = await workspaceReference.listCollections();
  }
  await firestore.batch().delete(workspaceReference).delete(getAgents().doc(lastAdmin.id)).commit();
}
