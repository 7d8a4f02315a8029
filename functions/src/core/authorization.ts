import { AppError } from '@/domain/errors';
import type { Agent } from '@/domain/models/agent';
import type { Workspace } from '@/domain/models/workspace';
import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { DecodedIdToken } from 'firebase-admin/auth';

import { getAgents, getWorkspaces } from './collections';
import { findDocument, requireDocument } from './documents';

export interface User {
  uid: string;
  email: string | null;
  /** When the session that issued the ID token last authenticated. */
  signedInAt: number;
}

/** An active agent of a workspace whose subscription gate is open. */
export interface Member {
  agent: Agent;
  workspace: Workspace;
}

export function toUser(uid: string, token: DecodedIdToken): User {
  return { uid, email: token.email ?? null, signedInAt: secondsToMilliseconds(token.auth_time) };
}

export function requireUser(user: User | null): User {
  if (user === null) {
    throw new AppError('unauthenticated', 'The request carries no valid ID token');
  }
  return user;
}

export async function requireMember(user: User | null): Promise<Member> {
  const { uid } = requireUser(user);
  const agent = (await findDocument(getAgents().doc(uid)))?.data;
  if (agent?.active !== true) {
    throw new AppError('not_a_member', `User ${uid} has no active agent record`);
  }
  const { data: workspace } = await requireDocument(getWorkspaces().doc(agent.workspaceId));
  if (!isSubscriptionGateOpen(workspace, Date.now())) {
    throw new AppError('subscription_required', `Subscription gate of ${workspace.id} is closed`);
  }
  return { agent, workspace };
}

export async function requireAdmin(user: User | null): Promise<Member> {
  const member = await requireMember(user);
  if (member.agent.role !== 'admin') {
    throw new AppError('admin_required', `Agent ${member.agent.id} has role ${member.agent.role}`);
  }
  return member;
}
