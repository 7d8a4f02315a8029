import { logCall } from '@/functions/src/channels/phone';

import { callFunction } from '../../support/backend/callables';
import { buildLogCallRequest, listCallLogs } from '../../support/backend/calls';
import { routeMessage } from '../../support/backend/inbound';
import { listConversations } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';

let workspace;
let request;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  request = buildLogCallRequest((await routeMessage(workspace, { channel: 'email' })).contactId);
});

it('stores an answered call with its agent and trimmed summary', async () => {
  await callFunction(logCall, workspace.agent, request);

  expect(await listCallLogs(workspace)).toMatchObject([
    {
      outcome: 'answered',
      durationSec: 180,
      summary: 'Wants size 39.',
      agentId: workspace.agent.id,
    },
  ]);
});

it('stores a repeated request once', async () => {
  await callFunction(logCall, workspace.agent, request);
  await callFunction(logCall, workspace.agent, request);

  expect(await listCallLogs(workspace)).toHaveLength(1);
});

it("ends the customer's wait in the open conversation", async () => {
  await callFunction(logCall, workspace.agent, request);

  expect(await listConversations(workspace)).toMatchObject([
    { firstUnansweredAt: null, channels: ['email', 'phone'] },
  ]);
});
