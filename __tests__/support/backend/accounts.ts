import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { getLoopbackUrl } from '@/dev/backend/addresses';
import { DEV_PASSWORD } from '@/dev/seed/createWorkspace';
import type { Role } from '@/domain/models/agent';
import { getAgents } from '@/functions/src/core/collections';
import { adminApp } from '@/functions/src/core/firebaseAdmin';
import { inviteAgent } from '@/functions/src/team';
import { queryWorkspaceInvites } from '@/functions/src/team/inviteDocuments';

import { callFunction } from './callables';
import { listDocuments } from './records';
import type { TestWorkspace } from './workspaces';

const SIGN_IN_URL = `${getLoopbackUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;

export function createUniqueEmail() {
  return `lena-${randomUUID().slice(0, 8)}@nordlicht.example`;
}

/** An Auth account without an agent record. */
export async function createTestUser() {
  const email = createUniqueEmail();
  const { uid } = await getAuth(adminApp).createUser({ email, password: DEV_PASSWORD });
  return { id: uid, email };
}

export async function getAgent(user: { id: string }) {
  return (await getAgents().doc(user.id).get()).data();
}

export function listInvites(workspace: { id: string }) {
  return listDocuments(queryWorkspaceInvites(workspace.id));
}

/** A new account, and the invite that the workspace's admin issued for it. */
export async function createInvitedUser(workspace: TestWorkspace, role: Role = 'agent') {
  const user = await createTestUser();
  const { code } = await callFunction(inviteAgent, workspace.admin, { email: user.email, role });
  const invite = (await listInvites(workspace)).find(({ email }) => email === user.email);
  return { user, code, invite };
}

export async function fetchIdToken({ email }: { email: string }): Promise<string> {
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: DEV_PASSWORD, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}
