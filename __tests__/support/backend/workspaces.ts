import { createAgent, createWorkspace } from '@/dev/seed/createWorkspace';
import type { Workspace } from '@/domain/models/workspace';

/** A workspace without channels, with the admin Jonas Weber and the agent Sofia Marino. */
export async function createTestWorkspace(fields: Partial<Workspace> = {}) {
  const workspace = await createWorkspace(fields);
  const [admin, agent] = await Promise.all([
    createAgent(workspace.id, { role: 'admin', displayName: 'Jonas Weber' }),
    createAgent(workspace.id, { role: 'agent', displayName: 'Sofia Marino' }),
  ]);
  return { ...workspace, admin, agent };
}

export type TestWorkspace = Awaited<ReturnType<typeof createTestWorkspace>>;
