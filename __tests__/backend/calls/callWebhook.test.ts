import { FUNCTION_SECRETS } from '@/dev/backend/environment';
import { CALL_WEBHOOK_URL } from '@/dev/simulators/phone/callEvents';
import { phoneSimulator } from '@/dev/simulators/phone/phoneSimulator';
import { signCallEvent } from '@/functions/src/channels/phone/signatures';

import {
  buildTestCallEvents,
  createPhoneWorkspace,
  listCallLogs,
} from '../../support/backend/calls';
import { listContacts } from '../../support/backend/records';
import { CUSTOMER_NUMBER } from '../../support/customers';

async function postBody(body: string, secret = FUNCTION_SECRETS.CALL_EVENT_SECRET) {
  const headers = { 'Content-Type': 'text/plain', 'X-Signature': signCallEvent(body, secret) };
  return (await fetch(CALL_WEBHOOK_URL, { method: 'POST', headers, body })).status;
}

it('stores a call as missed when the customer hangs up before an answer', async () => {
  const workspace = await createPhoneWorkspace();
  const { shopNumber } = workspace;

  const { callId } = await phoneSimulator.callShop({ shopNumber, customerNumber: CUSTOMER_NUMBER });
  await phoneSimulator.hangUp(callId);

  expect(await listCallLogs(workspace)).toMatchObject([
    {
      outcome: 'missed',
      fromNumber: CUSTOMER_NUMBER,
      toNumber: shopNumber,
      providerCallId: callId,
    },
  ]);
});

it('answers 401 to a wrong signature and stores nothing', async () => {
  const workspace = await createPhoneWorkspace();
  const [ringing] = buildTestCallEvents(workspace);

  expect(await postBody(JSON.stringify(ringing), 'another-secret')).toBe(401);
  expect(await listContacts(workspace)).toEqual([]);
});

it('answers 401 to a request without body and signature', async () => {
  expect((await fetch(CALL_WEBHOOK_URL, { method: 'POST' })).status).toBe(401);
});

it('answers 413 to a body just past 4 MB', async () => {
  expect(await postBody(' '.repeat(4 * 1024 * 1024 + 1))).toBe(413);
});

it('acknowledges signed events that cannot be used, and stores nothing', async () => {
  const workspace = await createPhoneWorkspace();
  const [ringing] = buildTestCallEvents(workspace);
  const invalidFields = [
    { type: 'transferred' },
    { to: '+4930999' },
    { to: 'a/b' },
    { timestamp: 1e18 },
  ];
  const bodies = ['{', ...invalidFields.map((fields) => JSON.stringify({ ...ringing, ...fields }))];

  for (const body of bodies) {
    expect(await postBody(body)).toBe(200);
  }
  expect(await listContacts(workspace)).toEqual([]);
});
