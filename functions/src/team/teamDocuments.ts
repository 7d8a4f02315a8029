import { AppError } from '@/domain/errors';
import type { Agent } from '@/domain/models/agent';
import { isActiveAdmin } from '@/domain/rules/teamRoles';
import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

import { queryWorkspaceInvites } from './inviteDocuments';
import { getAgents } from '../core/collections';
import { addGuard, findDocument, toStoredDocument, type StoredDocument } from '../core/documents';

/** Agents and invites are top-level, so their paths do not confine them to the caller's workspace. */
export async function requireTeamDocument<T extends { workspaceId: string }>(
  workspaceId: string,
  reference: DocumentReference<T>,
): Promise<StoredDocument<T>> {
  const document = await findDocument(reference);
  if (document === null || document.data.workspaceId !== workspaceId) {
    throw new AppError('not_found', `Workspace ${workspaceId} has no document ${reference.path}`);
  }
  return document;
}

export async function listActiveAgents(workspaceId: string): Promise<StoredDocument<Agent>[]> {
  const agents = await getAgents().where('workspaceId', '==', workspaceId).get();
  return agents.docs
    .flatMap((snapshot) => toStoredDocument(snapshot) ?? [])
    .filter(({ data }) => data.active);
}

export async function addQueryDeletes<T>(batch: WriteBatch, query: Query<T>): Promise<void> {
  const result = await query.get();
  result.forEach((snapshot) => batch.delete(snapshot.ref));
}

/**
 * Completes a batch that demotes, removes or deletes `agent`, or throws `last_admin`. It guards on
 * another admin, so two admins cannot demote each other at once. It also revokes the invites that
 * `agent` issued, whose codes would let them back in.
 */
export async function addAdminRevocation(batch: WriteBatch, agent: Agent): Promise<void> {
  if (!isActiveAdmin(agent)) {
    return;
  }
  const team = await listActiveAgents(agent.workspaceId);
  const otherAdmin = team.find(({ data }) => data.id !== agent.id && isActiveAdmin(data));
  if (otherAdmin === undefined) {
    throw new AppError('last_admin', `Agent ${agent.id} is the last admin of ${agent.workspaceId}`);
  }
  addGuard(batch, otherAdmin);
  await addQueryDeletes(
    batch,
    queryWorkspaceInvites(agent.workspaceId).where('issuerAgentId', '==', agent.id),
  );
}
