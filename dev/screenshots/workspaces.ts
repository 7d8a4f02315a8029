import type { Workspace } from '@/domain/models/workspace';
import { getAgents } from '@/functions/src/core/collections';

import type { AppDriver } from './AppDriver';
import { createAgent, createWorkspace } from '../seed/createWorkspace';
import { createDemoConversation } from '../seed/demo/createDemoConversation';
import { createDemoWorkspace } from '../seed/demo/createDemoShop';
import {
  DEMO_AGENTS,
  getDemoAgentUid,
  getDemoLogin,
  type DemoAgentId,
} from '../seed/demo/demoScript';
import { OPEN_CONVERSATIONS } from '../seed/demo/openConversations';

export async function openDemoShop(app: AppDriver, agentId: DemoAgentId = 'jonas'): Promise<void> {
  await createDemoWorkspace(app.shop);
  await Promise.all(OPEN_CONVERSATIONS.map((script) => createDemoConversation(app.shop, script)));
  await getAgents().doc(getDemoAgentUid(app.shop, agentId)).update({ locale: app.device.locale });
  await app.signIn(agentId);
  await app.waitForText(/^Mara Keller/);
}

/** Creates a workspace without channels, whose only member is the admin `jonas`. */
export async function createEmptyShop(
  app: AppDriver,
  fields: Partial<Workspace> = {},
): Promise<void> {
  const { id } = await createWorkspace({ id: app.shop.workspaceId, ...fields });
  await createAgent(id, {
    ...DEMO_AGENTS.jonas,
    email: getDemoLogin(app.shop, 'jonas'),
    locale: app.device.locale,
  });
}

export async function openEmptyShop(app: AppDriver): Promise<void> {
  await createEmptyShop(app);
  await app.signIn('jonas');
  await app.waitForText('inbox.title');
}
