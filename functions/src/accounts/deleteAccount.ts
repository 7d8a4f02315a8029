import { deleteAccountContract } from '@/domain/callables/accounts';
import { AppError } from '@/domain/errors';
import type { Agent } from '@/domain/models/agent';
import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';
import { isLastAdmin } from '@/domain/rules/teamRoles';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { deleteWorkspace } from './deleteWorkspace';
import { requireUser, type User } from '../core/authorization';
import { getAgents, getWorkspaces } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { findDocument, requireDocument, retryOnConflict } from '../core/documents';
import { adminApp, firestore } from '../core/firebaseAdmin';
import { clearAgentData } from '../team/clearAgentData';
import { addAdminRevocation, listActiveAgents } from '../team/teamDocuments';

const MAX_SIGN_IN_AGE_MS = minutesToMilliseconds(5);

const userNotFoundErrorSchema = z.object({ code: z.literal('auth/user-not-found') });

async function assertRecentSignIn({ uid, signedInAt }: User): Promise<void> {
  await getAuth(adminApp)
    .getUser(uid)
    .catch((error: unknown) => {
      // An ID token stays valid for up to an hour after its account is deleted.
      throw userNotFoundErrorSchema.safeParse(error).success
        ? new AppError('unauthenticated', `User ${uid} does not exist`)
        : error;
    });
  const isRecent = Date.now() - signedInAt <= MAX_SIGN_IN_AGE_MS;
  if (!isRecent) {
    throw new AppError(
      'reauthentication_required',
      `The session of user ${uid} is older than MAX_SIGN_IN_AGE_MS (${MAX_SIGN_IN_AGE_MS})`,
    );
  }
}

/** Behind a closed gate no role can be changed, so a successor is required only while it is open. */
async function assertWorkspaceDeletable(
  lastAdmin: Agent,
  memberCount: number,
  isConfirmed: boolean,
): Promise<void> {
  const { data: workspace } = await requireDocument(getWorkspaces().doc(lastAdmin.workspaceId));
  if (memberCount > 1 && isSubscriptionGateOpen(workspace, Date.now())) {
    throw new AppError('successor_required', `Workspace ${workspace.id} would have no admin`);
  }
  if (!isConfirmed) {
    throw new AppError(
      'workspace_deletion_unconfirmed',
      `Deleting agent ${lastAdmin.id} requires isWorkspaceDeletionConfirmed`,
      { shopName: workspace.name },
    );
  }
}

async function deleteMembership(uid: string, isWorkspaceDeletionConfirmed: boolean): Promise<void> {
  const agent = await findDocument(getAgents().doc(uid));
  if (agent === null) {
    return;
  }
  const team = (await listActiveAgents(agent.data.workspaceId)).map(({ data }) => data);
  if (isLastAdmin(agent.data, team)) {
    await assertWorkspaceDeletable(agent.data, team.length, isWorkspaceDeletionConfirmed);
    await deleteWorkspace(agent.data);
    return;
  }
  await clearAgentData(agent.data);
  const batch = firestore.batch().delete(agent.reference, { lastUpdateTime: agent.updateTime });
  await addAdminRevocation(batch, agent.data);
  await batch.commit();
}

export const deleteAccount = defineCallable({
  contract: deleteAccountContract,
  authorize: requireUser,
  options: { timeoutSeconds: 3600 },
  handle: async (user, { isWorkspaceDeletionConfirmed }) => {
    await assertRecentSignIn(user);
    await retryOnConflict(() => deleteMembership(user.uid, isWorkspaceDeletionConfirmed));
    await getAuth(adminApp).deleteUser(user.uid);
    return {};
  },
});
