import { createHmac, randomUUID } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

import { FUNCTION_SECRETS } from '@/dev/backend/environment';
import { generateShopNumber } from '@/dev/seed/connectPhoneChannel';
import { createAgent } from '@/dev/seed/createWorkspace';
import { connectPhone, issueSipCredential, logCall } from '@/functions/src/channels/phone';
import { assignNumber, releaseNumber } from '@/functions/src/channels/phone/phoneNumbers';
import { getChannels } from '@/functions/src/core/collections';

import { buildRefusal, callFunction } from '../../support/backend/callables';
import { createPhoneWorkspace, listCallLogs } from '../../support/backend/calls';
import { routeMessage } from '../../support/backend/inbound';
import { runOperatorCommand } from '../../support/backend/operator';
import { listConversations, listDocuments } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';

it.each(Object.entries({ connectPhone, issueSipCredential, logCall }))(
  '%s refuses a signed-out caller, a removed agent and a closed gate',
  async (_name, callable) => {
    const workspace = await createTestWorkspace({ subscriptionStatus: 'canceled' });
    const removedAdmin = await createAgent(workspace.id, { role: 'admin', active: false });
    const callers = {
      unauthenticated: null,
      not_a_member: removedAdmin,
      subscription_required: workspace.admin,
    };

    for (const [expectedCode, caller] of Object.entries(callers)) {
      await expect(callFunction(callable, caller, {})).rejects.toMatchObject(
        buildRefusal(expectedCode),
      );
    }
  },
);

describe('connectPhone', () => {
  it('keeps a typed national number pending until the operator assigns it', async () => {
    const workspace = await createTestWorkspace();
    const number = generateShopNumber();

    await callFunction(connectPhone, workspace.admin, {
      number: number.replace('+4930', '030 / '),
    });
    expect(await listDocuments(getChannels(workspace.id))).toMatchObject([{ state: 'pending' }]);

    await runOperatorCommand('assignNumber', { workspace: workspace.admin.email, number });

    expect(await listDocuments(getChannels(workspace.id))).toMatchObject([
      { address: number, state: 'connected' },
    ]);
  });

  it("gives no access to another workspace's number", async () => {
    const [{ shopNumber }, workspace] = await Promise.all([
      createPhoneWorkspace(),
      createTestWorkspace(),
    ]);

    await callFunction(connectPhone, workspace.admin, { number: shopNumber });

    await expect(assignNumber(workspace.id, shopNumber)).rejects.toThrow('Release it first');
    await expect(callFunction(issueSipCredential, workspace.admin, {})).rejects.toMatchObject(
      buildRefusal('channel_not_connected'),
    );
  });

  it('returns to pending when the operator releases the number', async () => {
    const workspace = await createPhoneWorkspace();

    await releaseNumber(workspace.shopNumber);

    expect(await listDocuments(getChannels(workspace.id))).toMatchObject([{ state: 'pending' }]);
  });

  it.each([
    { role: 'agent', number: '+49300000100', expectedCode: 'admin_required' },
    { role: 'admin', number: 'call us', expectedCode: 'invalid_phone' },
    { role: 'admin', number: 30, expectedCode: 'invalid_request' },
  ])('refuses with $expectedCode', async ({ role, number, expectedCode }) => {
    const workspace = await createTestWorkspace();

    await expect(callFunction(connectPhone, workspace[role], { number })).rejects.toMatchObject(
      buildRefusal(expectedCode),
    );
  });
});

it('issues a five-minute SIP credential that names the number and the agent', async () => {
  const workspace = await createPhoneWorkspace();

  const requestedAtSec = getUnixTime(Date.now());

  const { username, password } = await callFunction(issueSipCredential, workspace.agent, {});

  const [expiry, ...subject] = username.split(':');
  expect(subject).toEqual([workspace.shopNumber, workspace.agent.id]);
  expect(Number(expiry)).toBeGreaterThanOrEqual(requestedAtSec + 300);
  expect(Number(expiry)).toBeLessThanOrEqual(getUnixTime(Date.now()) + 300);
  expect(password).toBe(
    createHmac('sha256', FUNCTION_SECRETS.SIP_CREDENTIAL_SECRET).update(username).digest('base64'),
  );
});

describe('logCall', () => {
  async function buildRequest(workspace: { id: string }) {
    const { contactId } = await routeMessage(workspace, { channel: 'email' });
    return {
      callId: randomUUID(),
      contactId,
      direction: 'inbound',
      startedAt: Date.now(),
      durationSec: 180,
      summary: ' Wants size 39. ',
    };
  }

  it('stores a repeated request once and ends the wait', async () => {
    const workspace = await createTestWorkspace();
    const request = await buildRequest(workspace);

    await callFunction(logCall, workspace.agent, request);
    await callFunction(logCall, workspace.agent, request);

    expect(await listCallLogs(workspace)).toMatchObject([
      {
        outcome: 'answered',
        durationSec: 180,
        summary: 'Wants size 39.',
        agentId: workspace.agent.id,
      },
    ]);
    expect(await listConversations(workspace)).toMatchObject([
      { firstUnansweredAt: null, channels: ['email', 'phone'] },
    ]);
  });

  it("refuses another workspace's contact", async () => {
    const [workspace, otherWorkspace] = await Promise.all([
      createTestWorkspace(),
      createTestWorkspace(),
    ]);
    const request = await buildRequest(otherWorkspace);

    await expect(callFunction(logCall, workspace.agent, request)).rejects.toMatchObject(
      buildRefusal('not_found'),
    );
  });
});
