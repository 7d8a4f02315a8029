import { expect } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';

import { createSipCredential } from '@/functions/src/channels/phone/issueSipCredential';

import { createPhoneWorkspace, type PhoneWorkspace } from '../support/backend/calls';
import { CUSTOMER_NUMBER } from '../support/customers';
import { test } from '../support/interop/callTest';

function createExpiredCredential({ shopNumber, agent }: PhoneWorkspace) {
  return createSipCredential(shopNumber, agent.id, subMinutes(Date.now(), 6).getTime());
}

test('an expired credential is refused', async ({ startGateway, workspace, openApp }) => {
  await startGateway();

  const app = await openApp(workspace.agent, () => createExpiredCredential(workspace));

  expect(await app.waitForRegisterStatus()).toBe(401);
});

test('a renewed credential replaces an expired one', async ({
  startGateway,
  workspace,
  trunk,
  openApp,
}) => {
  await startGateway();
  const firstCredentials = [{ ...createExpiredCredential(workspace), lifetimeSec: 4 }];
  const app = await openApp(workspace.agent, (credential) => firstCredentials.pop() ?? credential);

  await app.dial(CUSTOMER_NUMBER);

  expect(await trunk.waitForMessage(/^INVITE/)).toContain(`INVITE sip:${CUSTOMER_NUMBER}@`);
});

test("another workspace's number is refused", async ({ startGateway, workspace, openApp }) => {
  await startGateway();
  const { shopNumber: otherNumber } = await createPhoneWorkspace();

  const app = await openApp(workspace.agent, (credential) => ({
    ...credential,
    uri: credential.uri.replace(workspace.shopNumber, otherNumber),
  }));

  expect(await app.waitForRegisterStatus()).toBe(403);
});

test('premium-rate and foreign numbers are refused by default', async ({
  startGateway,
  workspace,
  trunk,
  openApp,
}) => {
  await startGateway();
  const app = await openApp(workspace.agent);

  for (const number of ['+499001234567', '+436641234567']) {
    await app.dial(number);
    expect(await app.waitForEvent('ended')).toMatchObject({ reason: 'not_allowed' });
  }

  expect(trunk.messages).toEqual([]);
});

for (const limitName of ['MAX_CALLS_PER_MINUTE', 'MAX_CONCURRENT_CALLS']) {
  test(`a call past ${limitName} is refused`, async ({
    startGateway,
    workspace,
    trunk,
    openApp,
  }) => {
    await startGateway({ [limitName]: 1 });
    const [app, otherApp] = await Promise.all([openApp(workspace.agent), openApp(workspace.admin)]);
    await otherApp.dial(CUSTOMER_NUMBER);
    await trunk.waitForMessage(/^INVITE/);

    await app.dial(CUSTOMER_NUMBER);

    expect(await app.waitForEvent('ended')).toMatchObject({ reason: 'rate_limited' });
  });
}

test('a call from outside TRUNK_NETWORKS gets no reply', async ({
  startGateway,
  workspace,
  trunk,
  openApp,
}) => {
  await startGateway({ TRUNK_NETWORKS: '127.0.9.0/24' });

  trunk.sendRequest('INVITE', CUSTOMER_NUMBER, workspace.shopNumber);

  // A later exchange shows that the gateway has had time to reply.
  await (await openApp(workspace.agent)).waitForRegisterStatus();
  expect(trunk.messages).toEqual([]);
});
