import type { Agent } from '@/domain/models/agent';

import { getAgents, getChannels, getWorkspaces } from '../core/collections';
import { addGuardedUpdate, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { deleteDeviceTokens } from '../team/clearAgentData';
import { queryWorkspaceInvites } from '../team/inviteDocuments';
import { addQueryDeletes, listActiveAgents } from '../team/teamDocuments';

/** After this, no invite, provider event or other agent adds data to the workspace. */
async function revokeWorkspaceAccess({ id: adminId, workspaceId }: Agent): Promise<void> {
  const team = await listActiveAgents(workspaceId);
  const batch = firestore.batch();
  for (const agent of team.filter(({ data }) => data.id !== adminId)) {
    addGuardedUpdate(batch, agent, { active: false });
  }
  await Promise.all([
    addQueryDeletes(batch, queryWorkspaceInvites(workspaceId)),
    addQueryDeletes(batch, getChannels(workspaceId)),
    addQueryDeletes(
      batch,
      firestore.collection('phoneNumbers').where('workspaceId', '==', workspaceId),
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
  for (const collection of await workspaceReference.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await firestore.batch().delete(workspaceReference).delete(getAgents().doc(lastAdmin.id)).commit();
}
