import { expect } from '@playwright/test';
import { getUnixTime } from 'date-fns/getUnixTime';

import { listCallLogs } from '../support/backend/calls';
import { CUSTOMER_NUMBER } from '../support/customers';
import { expectCallLogs, test } from '../support/interop/callTest';
import type { AgentPhone } from '../support/interop/openAgentPhone';
import type { CustomerPhone } from '../support/interop/startCustomerPhone';
import { AGENT_TONE_HZ, CUSTOMER_TONE_HZ } from '../support/interop/tones';
import { waitUntil } from '../support/waitUntil';

const HAS_ENDED = { endedAt: expect.any(Number) };

async function connectOutboundCall(app: AgentPhone, customer: CustomerPhone) {
  await app.dial(CUSTOMER_NUMBER);
  await customer.waitForEvent('CALL_INCOMING');
  customer.answer();
  return app.waitForEvent('connected');
}

function expectTones(phone: AgentPhone | CustomerPhone, expectedTones: number[]) {
  return waitUntil(async () => expect(await phone.listHeardTones()).toEqual(expectedTones));
}

async function expectAudioInBothDirections(app: AgentPhone, customer: CustomerPhone) {
  await expectTones(app, [CUSTOMER_TONE_HZ]);
  await expectTones(customer, [AGENT_TONE_HZ]);
}

test.beforeEach(({ startGateway }) => startGateway());

test('an outbound call carries audio both ways and leaves one log', async ({
  workspace,
  customer,
  openApp,
}) => {
  const app = await openApp(workspace.agent);
  await app.waitForRegisterStatus();

  const dialedAt = performance.now();
  const connectedEvent = await connectOutboundCall(app, customer);
  await expectAudioInBothDirections(app, customer);
  console.log(`Dial to audio: ${Math.round(performance.now() - dialedAt)} ms`);
  await app.hangUp();

  await customer.waitForEvent('CALL_CLOSED');
  expect(await app.countOpenMicrophones()).toBe(0);
  await expectCallLogs(workspace, [
    {
      ...HAS_ENDED,
      direction: 'outbound',
      outcome: 'answered',
      fromNumber: workspace.shopNumber,
      toNumber: CUSTOMER_NUMBER,
      agentId: workspace.agent.id,
      providerCallId: connectedEvent?.type === 'connected' && connectedEvent.callId,
    },
  ]);
});

test('a REFER within a call is refused', async ({ workspace, customer, openApp }) => {
  const app = await openApp(workspace.agent);
  await connectOutboundCall(app, customer);

  // The app has no transfer, so its BYE is rewritten.
  const response = await app.page.evaluate(
    () =>
      new Promise((resolve) => {
        const sendFrame = Reflect.get(WebSocket.prototype, 'send');
        WebSocket.prototype.send = function (frame: string) {
          this.addEventListener('message', ({ data }) => {
            if (/CSeq: \d+ REFER/.test(data)) {
              resolve(data);
            }
          });
          sendFrame.call(this, frame.replaceAll('BYE', 'REFER'));
        };
        window.device.port.hangUp();
      }),
  );

  expect(response).toContain('SIP/2.0 405');
});

test('mute silences the agent until it is switched off', async ({
  workspace,
  customer,
  openApp,
}) => {
  const app = await openApp(workspace.agent);
  await connectOutboundCall(app, customer);
  await expectAudioInBothDirections(app, customer);

  await app.setMuted(true);
  await waitUntil(() => expect(customer.measureSilenceMs()).toBeGreaterThan(500));
  await app.setMuted(false);

  await expectTones(customer, [AGENT_TONE_HZ]);
});

test('an inbound call rings on all agents, and the one who answers has audio', async ({
  workspace,
  customer,
  openApp,
}) => {
  const [app, otherApp] = await Promise.all([openApp(workspace.agent), openApp(workspace.admin)]);
  await Promise.all([app.waitForRegisterStatus(), otherApp.waitForRegisterStatus()]);

  customer.dial(workspace.shopNumber);
  expect(await app.waitForEvent('incoming')).toMatchObject({ number: CUSTOMER_NUMBER });
  await otherApp.waitForEvent('incoming');
  await app.answer();

  expect(await otherApp.waitForEvent('ended')).toMatchObject({ reason: 'hung_up' });
  await expectAudioInBothDirections(app, customer);
  customer.hangUp();
  expect(await app.waitForEvent('ended')).toMatchObject({ reason: 'hung_up' });
  await expectCallLogs(workspace, [
    { ...HAS_ENDED, direction: 'inbound', outcome: 'answered', agentId: workspace.agent.id },
  ]);
});

test('of two simultaneous answers, one gets the call', async ({ workspace, customer, openApp }) => {
  const apps = await Promise.all([openApp(workspace.agent), openApp(workspace.admin)]);
  customer.dial(workspace.shopNumber);
  await Promise.all(apps.map((app) => app.waitForEvent('incoming')));

  await Promise.all(apps.map((app) => app.answer()));

  const events = await Promise.all(apps.map((app) => app.waitForEvent('connected', 'ended')));
  expect(events.map((event) => event?.type).sort()).toEqual(['connected', 'ended']);
  await expectAudioInBothDirections(apps[events[0]?.type === 'connected' ? 0 : 1], customer);
});

test('an agent who opens the app picks up a call that a colleague declined', async ({
  workspace,
  customer,
  openApp,
}) => {
  const decliningApp = await openApp(workspace.admin);
  customer.dial(workspace.shopNumber);
  await decliningApp.waitForEvent('incoming');
  await decliningApp.hangUp();

  const app = await openApp(workspace.agent);
  await app.waitForEvent('incoming');
  await app.answer();

  await expectAudioInBothDirections(app, customer);
  await app.hangUp();
  await customer.waitForEvent('CALL_CLOSED');
});

for (const direction of ['outbound', 'inbound']) {
  test(`audio returns after the trunk has put an ${direction} call on hold`, async ({
    workspace,
    customer,
    openApp,
  }) => {
    const app = await openApp(workspace.agent);
    if (direction === 'outbound') {
      await connectOutboundCall(app, customer);
    } else {
      customer.dial(workspace.shopNumber);
      await app.waitForEvent('incoming');
      await app.answer();
    }
    await expectAudioInBothDirections(app, customer);

    customer.hold();
    await app.waitForAcknowledgement();
    await expectTones(app, []);
    customer.resume();

    // The customer's phone stops recording at a hold, so only this direction can be checked.
    await expectTones(app, [CUSTOMER_TONE_HZ]);
  });
}

test('a call that nobody answers is missed', async ({ workspace, customer }) => {
  customer.dial(workspace.shopNumber);
  await customer.waitForEvent('CALL_RINGING');

  customer.hangUp();

  await expectCallLogs(workspace, [
    { direction: 'inbound', outcome: 'missed', fromNumber: CUSTOMER_NUMBER },
  ]);
});

test('a busy customer is reported as busy', async ({ workspace, customer, openApp }) => {
  const app = await openApp(workspace.agent);
  await app.dial(CUSTOMER_NUMBER);
  await app.waitForEvent('ringing');

  customer.hangUp();

  expect(await app.waitForEvent('ended')).toMatchObject({ reason: 'busy' });
  await expectCallLogs(workspace, [{ direction: 'outbound', outcome: 'missed', sipStatus: 486 }]);
});

test('hanging up before the answer stops the ringing', async ({ workspace, customer, openApp }) => {
  const app = await openApp(workspace.agent);
  await app.dial(CUSTOMER_NUMBER);
  await app.waitForEvent('ringing');

  await app.hangUp();

  await customer.waitForEvent('CALL_CLOSED');
  await expectCallLogs(workspace, [{ outcome: 'missed', sipStatus: 487 }]);
});

test('the gateway ends the call of an app that has crashed', async ({
  workspace,
  customer,
  openApp,
}) => {
  const app = await openApp(workspace.agent);
  const dialedAtSec = getUnixTime(Date.now());
  await connectOutboundCall(app, customer);
  const connectedAtSec = getUnixTime(Date.now());
  await expectAudioInBothDirections(app, customer);
  const crashedAtSec = getUnixTime(Date.now());

  await app.page.close();

  await customer.waitForEvent('CALL_CLOSED');
  await expectCallLogs(workspace, [{ ...HAS_ENDED, outcome: 'answered' }]);
  const [{ durationSec }] = await listCallLogs(workspace);
  expect(durationSec).toBeGreaterThanOrEqual(crashedAtSec - connectedAtSec);
  expect(durationSec).toBeLessThanOrEqual(getUnixTime(Date.now()) - dialedAtSec);
});

test('a denied microphone places no call', async ({ workspace, openApp }) => {
  const app = await openApp(workspace.agent);
  await app.denyMicrophone();

  await app.dial(CUSTOMER_NUMBER);

  expect(await app.waitForEvent('ended')).toMatchObject({ reason: 'microphone_denied' });
  await expectCallLogs(workspace, []);
});
