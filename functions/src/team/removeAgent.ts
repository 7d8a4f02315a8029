import { removeAgentContract } from '@/domain/callables/team';
import type { Agent } from '@/domain/models/agent';

import { clearAgentData } from './clearAgentData';
import { addAdminRevocation, requireTeamDocument } from './teamDocuments';
import { requireAdmin } from '../core/authorization';
import { getAgents } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { addGuardedUpdate, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

/** The record stays, which is how the agent's device learns of the removal. */
async function deactivateAgent(workspaceId: string, agentId: string): Promise<Agent> {
  const agent = await requireTeamDocument(workspaceId, getAgents().doc(agentId));
  const batch = firestore.batch();
  await addAdminRevocation(batch, agent.data);
  addGuardedUpdate(batch, agent, { active: false });
  await batch.commit();
  return agent.data;
}

export const removeAgent = defineCallable({
  contract: removeAgentContract,
  authorize: requireAdmin,
  options: { timeoutSeconds: 540 },
  handle: async ({ workspace }, { agentId }) => {
    await clearAgentData(await retryOnConflict(() => deactivateAgent(workspace.id, agentId)));
    return {};
  },
});
