import { randomUUID } from 'node:crypto';

import type { Agent } from '@/domain/models/agent';
import type { Template } from '@/domain/models/template';
import type { Workspace } from '@/domain/models/workspace';
import { getAgents, getTemplates, getWorkspaces } from '@/functions/src/core/collections';
import { adminApp } from '@/functions/src/core/firebaseAdmin';
import { getAuth } from 'firebase-admin/auth';

import { buildAgent, buildTemplate, buildWorkspace } from './builders';

/** The password of every account that the seed and the tests create. */
export const DEV_PASSWORD = 'tresen-demo';

export async function createWorkspace(fields: Partial<Workspace> = {}): Promise<Workspace> {
  const workspace = buildWorkspace({ id: randomUUID(), ...fields });
  await getWorkspaces().doc(workspace.id).create(workspace);
  return workspace;
}

/** Creates an Auth account and its agent record. */
export async function createAgent(
  workspaceId: string,
  fields: Partial<Agent> = {},
): Promise<Agent> {
  const agent = buildAgent({ id: randomUUID(), workspaceId, ...fields });
  await Promise.all([
    getAuth(adminApp).createUser({ uid: agent.id, email: agent.email, password: DEV_PASSWORD }),
    getAgents().doc(agent.id).create(agent),
  ]);
  return agent;
}

export async function createTemplate(
  workspaceId: string,
  fields: Partial<Template> = {},
): Promise<Template> {
  const template = buildTemplate({ id: randomUUID(), workspaceId, ...fields });
  await getTemplates(workspaceId).doc(template.id).create(template);
  return template;
}
