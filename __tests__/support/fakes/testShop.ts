import { buildAgent, buildChannel, buildWorkspace } from '@/dev/seed/builders';
import type { Agent } from '@/domain/models/agent';
import { channelTypeSchema } from '@/domain/models/common';
import type { Workspace } from '@/domain/models/workspace';
import { getAgentPath, getWorkspacePath } from '@/domain/paths';

import { createTestServices } from './testServices';

export const WORKSPACE_ID = 'nordlicht';
export const TEST_PASSWORD = 'correct-password';

interface ShopOptions {
  workspace?: Partial<Workspace>;
  agent?: Partial<Agent>;
  isSignedIn?: boolean;
}

/** An in-memory workspace with connected channels, the signed-in agent Jonas and his colleague Sofia. */
export function createTestShop(options: ShopOptions = {}, services = createTestServices()) {
  const workspace = buildWorkspace({ id: WORKSPACE_ID, ...options.workspace });
  const agent = buildAgent({ id: 'jonas', workspaceId: WORKSPACE_ID, ...options.agent });
  const colleague = buildAgent({
    id: 'sofia',
    workspaceId: WORKSPACE_ID,
    displayName: 'Sofia Marino',
  });
  const user = { uid: agent.id, email: agent.email };

  /** Writes `data` as the server would, to a collection beneath the workspace. */
  function putDocument<T extends { id: string }>(collectionPath: string, data: T): T {
    services.documents.put(getWorkspacePath(WORKSPACE_ID, collectionPath, data.id), data);
    return data;
  }

  function patchDocument(documentPath: string, changes: object) {
    services.documents.patch(getWorkspacePath(WORKSPACE_ID, documentPath), changes);
  }

  services.documents.put(getWorkspacePath(WORKSPACE_ID), workspace);
  services.documents.put(getAgentPath(agent.id), agent);
  services.documents.put(getAgentPath(colleague.id), colleague);
  for (const type of channelTypeSchema.options) {
    putDocument('channels', buildChannel({ type, workspaceId: WORKSPACE_ID }));
  }
  services.auth.accounts.push({ ...user, password: TEST_PASSWORD });
  services.auth.setUser(options.isSignedIn === false ? null : user);

  return { services, workspace, agent, colleague, putDocument, patchDocument };
}

export type TestShop = ReturnType<typeof createTestShop>;
