import type { Agent } from '@/domain/models/agent';
import { getDeviceTokensPath } from '@/domain/models/push';
import { getWorkspacePath } from '@/domain/paths';

import { getConversations } from '../core/collections';
import { addGuardedUpdate, retryOnConflict, toStoredDocument } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

export const UNASSIGN_PAGE_SIZE = 200;

/** Returns the number of conversations that it unassigned. */
async function unassignConversationPage(agent: Agent): Promise<number> {
  const page = await getConversations(agent.workspaceId)
    .where('assigneeId', '==', agent.id)
    .limit(UNASSIGN_PAGE_SIZE)
    .get();
  const batch = firestore.batch();
  for (const conversation of page.docs.flatMap((snapshot) => toStoredDocument(snapshot) ?? [])) {
    addGuardedUpdate(batch, conversation, { assigneeId: null });
  }
  await batch.commit();
  return page.size;
}

/** Closed conversations are included, because the customer's next message reopens them. */
async function unassignConversations(agent: Agent): Promise<void> {
  let unassignedCount: number;
  do {
    unassignedCount = await retryOnConflict(() => unassignConversationPage(agent));
  } while (unassignedCount === UNASSIGN_PAGE_SIZE);
}

export function deleteDeviceTokens(agentId: string): Promise<void> {
  return firestore.recursiveDelete(firestore.collection(getDeviceTokensPath(agentId)));
}

/** Deletes the agent's push tokens and presence, and unassigns their conversations. Idempotent. */
export async function clearAgentData(agent: Agent): Promise<void> {
  await Promise.all([
    deleteDeviceTokens(agent.id),
    firestore.doc(getWorkspacePath(agent.workspaceId, 'presence', agent.id)).delete(),
    unassignConversations(agent),
  ]);
}
