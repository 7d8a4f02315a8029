import { expect } from '@playwright/test';

import { CUSTOMER_NUMBER } from '../support/customers';
import { expectCallLogs, test } from '../support/interop/callTest';
import {
  computeDigestResponse,
  DIGEST_CHALLENGE,
  type ScriptedTrunk,
} from '../support/interop/startScriptedTrunk';

const TRUNK_ACCOUNT = { TRUNK_USERNAME: 'shop', TRUNK_PASSWORD: `it's "$ecret"` };

/** Challenges the gateway's request, checks the digest of its second one, and returns that. */
async function expectAuthenticatedRequest(trunk: ScriptedTrunk, method: string) {
  const firstRequest = await trunk.waitForMessage(new RegExp(`^${method}`));
  trunk.sendResponse(firstRequest, '401 Unauthorized', [DIGEST_CHALLENGE]);
  const request = await trunk.waitForMessage(new RegExp(`^${method}.*Authorization`, 's'));
  const { TRUNK_USERNAME, TRUNK_PASSWORD } = TRUNK_ACCOUNT;
  expect(request).toContain(computeDigestResponse(request, TRUNK_USERNAME, TRUNK_PASSWORD));
  return request;
}

test('the gateway registers at the trunk', async ({ startGateway, trunk, ports }) => {
  await startGateway(TRUNK_ACCOUNT);

  const request = await expectAuthenticatedRequest(trunk, 'REGISTER');

  expect(request).toContain(`Contact: <sip:tresen@127.0.0.1:${ports.gatewaySip}>`);
});

test("an outbound call answers the trunk's challenge and shows the shop's number", async ({
  startGateway,
  workspace,
  trunk,
  openApp,
}) => {
  await startGateway(TRUNK_ACCOUNT);
  const app = await openApp(workspace.agent);

  await app.dial(CUSTOMER_NUMBER);

  const request = await expectAuthenticatedRequest(trunk, 'INVITE');
  expect(request).toContain(`P-Asserted-Identity: <sip:${workspace.shopNumber}@`);
  expect(request.match(/^m=audio \d+ \S+/gm)).toEqual([expect.stringContaining(' RTP/AVP')]);
  trunk.sendResponse(request, '404 Not Found');
  expect(await app.waitForEvent('ended')).toMatchObject({ reason: 'invalid_number' });
  await expectCallLogs(workspace, [{ outcome: 'failed', sipStatus: 404 }]);
});

test('the gateway answers an OPTIONS ping', async ({ startGateway, trunk }) => {
  await startGateway();

  trunk.sendRequest('OPTIONS', 'ping', 'tresen');

  expect(await trunk.waitForMessage(/OPTIONS/)).toContain('SIP/2.0 200');
});

const CALLER_IDS = [
  { callerId: '015100000001', headers: [], expectedNumber: CUSTOMER_NUMBER },
  { callerId: '004915100000001', headers: [], expectedNumber: CUSTOMER_NUMBER },
  { callerId: '4915100000001', headers: ['Privacy: none'], expectedNumber: CUSTOMER_NUMBER },
  { callerId: 'anonymous', headers: [], expectedNumber: null },
  { callerId: CUSTOMER_NUMBER, headers: ['Privacy: id'], expectedNumber: null },
];

test('national and withheld caller ids are normalized', async ({
  startGateway,
  workspace,
  trunk,
  openApp,
}) => {
  await startGateway();
  const app = await openApp(workspace.agent);

  for (const { callerId, headers, expectedNumber } of CALLER_IDS) {
    trunk.sendRequest('INVITE', callerId, workspace.shopNumber.replace('+49', '0'), headers);
    expect(await app.waitForEvent('incoming')).toMatchObject({ number: expectedNumber });
    await app.hangUp();
  }
});

test('an inbound call is missed after the ring timeout', async ({
  startGateway,
  workspace,
  customer,
}) => {
  await startGateway({ RING_TIMEOUT_MS: 1000 });

  customer.dial(workspace.shopNumber);

  await customer.waitForEvent('CALL_CLOSED');
  await expectCallLogs(workspace, [{ direction: 'inbound', outcome: 'missed' }]);
});

test('an outbound call gets no answer after the ring timeout', async ({
  startGateway,
  workspace,
  customer,
  openApp,
}) => {
  await startGateway({ RING_TIMEOUT_MS: 3000 });
  const app = await openApp(workspace.agent);

  await app.dial(CUSTOMER_NUMBER);

  expect(await app.waitForEvent('ended')).toMatchObject({ reason: 'no_answer' });
  await customer.waitForEvent('CALL_CLOSED');
  await expectCallLogs(workspace, [{ direction: 'outbound', outcome: 'missed' }]);
});

test('events that the webhook refused are delivered after a restart', async ({
  startGateway,
  workspace,
  trunk,
}) => {
  const gateway = await startGateway({ CALL_EVENT_SECRET: 'wrong-secret' });
  trunk.sendRequest('INVITE', CUSTOMER_NUMBER, workspace.shopNumber);
  await expect.poll(gateway.getOutput).toContain('failed with status 401');
  await gateway.stop();

  await startGateway();

  await expectCallLogs(workspace, [{ fromNumber: CUSTOMER_NUMBER }]);
});
