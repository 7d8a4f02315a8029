import { generateShopNumber } from '@/dev/seed/connectPhoneChannel';
import { connectPhone, issueSipCredential } from '@/functions/src/channels/phone';
import { assignNumber, releaseNumber } from '@/functions/src/channels/phone/phoneNumbers';
import { getChannels } from '@/functions/src/core/collections';

import { buildRefusal, callFunction } from '../../support/backend/callables';
import { createPhoneWorkspace } from '../../support/backend/calls';
import { runOperatorCommand } from '../../support/backend/operator';
import { listDocuments } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';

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
  { number: 'call us', expectedCode: 'invalid_phone' },
  { number: 30, expectedCode: 'invalid_request' },
])('refuses with $expectedCode', async ({ number, expectedCode }) => {
  const workspace = await createTestWorkspace();

  await expect(callFunction(connectPhone, workspace.admin, { number })).rejects.toMatchObject(
    buildRefusal(expectedCode),
  );
});
