import { changeAgentRoleContract } from '@/domain/callables/team';

import { addAdminRevocation, requireTeamDocument } from './teamDocuments';
import { requireAdmin } from '../core/authorization';
import { getAgents } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { addGuardedUpdate, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

export const changeAgentRole = defineCallable({
  contract: changeAgentRoleContract,
  authorize: requireAdmin,
  handle: ({ workspace }, { agentId, role }) =>
    retryOnConflict(async () => {
      const agent = await requireTeamDocument(workspace.id, getAgents().doc(agentId));
      if (agent.data.role !== role) {
        const batch = firestore.batch();
        await addAdminRevocation(batch, agent.data);
        addGuardedUpdate(batch, agent, { role });
        await batch.commit();
      }
      return {};
    }),
});
