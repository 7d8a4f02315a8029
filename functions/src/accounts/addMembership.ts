import { AppError } from '@/domain/errors';
import type { Agent } from '@/domain/models/agent';
import { normalizeEmail } from '@/domain/rules/addresses';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { User } from '../core/authorization';
import { getAgents } from '../core/collections';
import { addGuardedUpdate, findDocument } from '../core/documents';

export function requireEmail(user: User): string {
  if (user.email === null) {
    throw new AppError('permission_denied', `User ${user.uid} has no e-mail address`);
  }
  return normalizeEmail(user.email);
}

/** Adds the user's one agent record, in place of the record of a team that removed them. */
export async function addMembership(
  batch: WriteBatch,
  user: User,
  fields: Pick<Agent, 'workspaceId' | 'role' | 'displayName' | 'locale'>,
): Promise<void> {
  const reference = getAgents().doc(user.uid);
  const previousAgent = await findDocument(reference);
  if (previousAgent?.data.active) {
    throw new AppError('already_member', `User ${user.uid} already has an active agent record`);
  }
  const agent: Agent = {
    ...fields,
    id: user.uid,
    authUid: user.uid,
    email: requireEmail(user),
    active: true,
    pushEnabled: true,
  };
  if (previousAgent === null) {
    batch.create(reference, agent);
  } else {
    addGuardedUpdate(batch, previousAgent, agent);
  }
}
