import { createHmac } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

import { FUNCTION_SECRETS } from '@/dev/backend/environment';
import { issueSipCredential } from '@/functions/src/channels/phone';

import { callFunction } from '../../support/backend/callables';
import { createPhoneWorkspace } from '../../support/backend/calls';

let workspace;

beforeEach(async () => {
  workspace = await createPhoneWorkspace();
});

function requestCredential() {
  return callFunction(issueSipCredential, workspace.agent, {});
}

it("names the shop's number and the agent in the user name", async () => {
  const { username } = await requestCredential();

  expect(username.split(':').slice(1)).toEqual([workspace.shopNumber, workspace.agent.id]);
});

it('expires 300 seconds after the request', async () => {
  const requestedAtSec = getUnixTime(Date.now());

  const { username } = await requestCredential();

  const expiresAtSec = Number(username.split(':')[0]);
  expect(expiresAtSec).toBeGreaterThanOrEqual(requestedAtSec + 300);
  expect(expiresAtSec).toBeLessThanOrEqual(getUnixTime(Date.now()) + 300);
});

it('has the HMAC of the user name as its password', async () => {
  const { username, password } = await requestCredential();

  expect(password).toBe(
    createHmac('sha256', FUNCTION_SECRETS.SIP_CREDENTIAL_SECRET).update(username).digest('base64'),
  );
});
