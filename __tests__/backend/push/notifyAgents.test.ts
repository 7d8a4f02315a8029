import { getLoopbackUrl } from '@/dev/backend/addresses';
import { pushSimulator } from '@/dev/simulators/push/pushSimulator';
import type { Workspace } from '@/domain/models/workspace';
import { getAgents, getConversations } from '@/functions/src/core/collections';
import type { NotifiedEntry } from '@/functions/src/push/formatNotification';
import { notifyAgents } from '@/functions/src/push/notifyAgents';

import { routeMessage } from '../../support/backend/inbound';
import { listPushTexts, listTokens, registerDevice } from '../../support/backend/push';
import { createTestWorkspace } from '../../support/backend/workspaces';

/** Both agents have a device. The conversation's first entry causes no notification by itself. */
async function createPushFixture(fields: Partial<Workspace> = {}, profileName = 'Mara Keller') {
  const workspace = await createTestWorkspace(fields);
  const [{ contactId, conversationId }, adminToken, agentToken] = await Promise.all([
    routeMessage(workspace, { isCustomerRequest: false, profileName }),
    registerDevice(workspace.admin, { platform: 'ios' }),
    registerDevice(workspace.agent, { platform: 'android' }),
  ]);
  return {
    ...workspace,
    contactId,
    conversationId,
    adminToken,
    agentToken,
    assignTo: ({ id: assigneeId }) =>
      getConversations(workspace.id).doc(conversationId).update({ assigneeId }),
    notifyEntry: (entry: Partial<NotifiedEntry> = {}) =>
      notifyAgents({
        type: 'message',
        workspaceId: workspace.id,
        conversationId,
        entry: { kind: 'text', channel: 'whatsapp', snippet: 'Hello', ...entry },
      }),
    listTexts: async () => ({
      admin: await listPushTexts(adminToken),
      agent: await listPushTexts(agentToken),
    }),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('recipients', () => {
  it('notifies only the assignee', async () => {
    const fixture = await createPushFixture();
    await fixture.assignTo(fixture.agent);

    await fixture.notifyEntry();

    expect(await fixture.listTexts()).toEqual({ admin: [], agent: ['Hello'] });
  });

  it('notifies nobody when the assignee turned notifications off', async () => {
    const fixture = await createPushFixture();
    await fixture.assignTo(fixture.agent);
    await getAgents().doc(fixture.agent.id).update({ pushEnabled: false });

    await fixture.notifyEntry();

    expect(await fixture.listTexts()).toEqual({ admin: [], agent: [] });
  });

  it.each([{ pushEnabled: false }, { active: false }])(
    'leaves out an agent with %j',
    async (changes) => {
      const fixture = await createPushFixture();
      await getAgents().doc(fixture.agent.id).update(changes);

      await fixture.notifyEntry();

      expect(await fixture.listTexts()).toEqual({ admin: ['Hello'], agent: [] });
    },
  );

  it('notifies nobody behind a closed gate', async () => {
    const fixture = await createPushFixture({ subscriptionStatus: 'trial', subscriptionEndsAt: 1 });

    await fixture.notifyEntry();

    expect(await fixture.listTexts()).toEqual({ admin: [], agent: [] });
  });
});

describe('content', () => {
  it('carries the conversation to the app on both platforms, and collapses by it', async () => {
    const { admin, agent, contactId, conversationId, ...fixture } = await createPushFixture();

    await fixture.notifyEntry();

    for (const [token, agentId] of [
      [fixture.adminToken, admin.id],
      [fixture.agentToken, agent.id],
    ]) {
      expect(await pushSimulator.listDeliveries(token)).toEqual([
        {
          token,
          title: 'Mara Keller',
          text: 'Hello',
          collapseId: conversationId,
          data: { type: 'message', agentId, contactId, conversationId },
        },
      ]);
    }
  });

  it("uses each agent's language", async () => {
    const fixture = await createPushFixture();
    await getAgents().doc(fixture.agent.id).update({ locale: 'de' });

    await fixture.notifyEntry({ kind: 'image', snippet: '' });

    expect(await fixture.listTexts()).toEqual({
      admin: ['Sent a photo'],
      agent: ['Hat ein Foto gesendet'],
    });
  });

  it('fits a sender name of 5,000 characters into the payload', async () => {
    const fixture = await createPushFixture({}, 'ü'.repeat(5000));

    await fixture.notifyEntry();

    expect(await fixture.listTexts()).toEqual({ admin: ['Hello'], agent: ['Hello'] });
  });
});

describe('gateway', () => {
  it('deletes unregistered tokens of both platforms, and keeps the others', async () => {
    const fixture = await createPushFixture();
    const validToken = await registerDevice(fixture.agent);
    await pushSimulator.unregisterToken(fixture.adminToken);
    await pushSimulator.unregisterToken(fixture.agentToken);

    await fixture.notifyEntry();

    expect(await listTokens(fixture.admin)).toEqual([]);
    expect(await listTokens(fixture.agent)).toEqual([validToken]);
  });

  it.each([
    ['unset', { PUSH_GATEWAY_URL: '' }],
    ['failing to connect', { PUSH_GATEWAY_URL: getLoopbackUrl('push').replace('http:', 'https:') }],
    ['refusing the bearer token', { PUSH_GATEWAY_TOKEN: 'wrong' }],
  ])('loses only the notification when it is %s', async (_description, variables) => {
    const fixture = await createPushFixture();
    jest.replaceProperty(process, 'env', { ...process.env, ...variables });

    await fixture.notifyEntry();

    expect(await fixture.listTexts()).toEqual({ admin: [], agent: [] });
    expect(await listTokens(fixture.agent)).toEqual([fixture.agentToken]);
  });
});
