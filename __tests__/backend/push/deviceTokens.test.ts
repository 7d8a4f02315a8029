import { deleteDeviceToken } from '@/functions/src/push';

import { callFunction } from '../../support/backend/callables';
import { listTokens, registerDevice } from '../../support/backend/push';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { waitUntil } from '../../support/waitUntil';

it('moves a token to the agent of another workspace who registers it', async () => {
  const [first, second] = await Promise.all([createTestWorkspace(), createTestWorkspace()]);
  const tabletToken = await registerDevice(first.agent);
  const token = await registerDevice(first.agent);

  await registerDevice(second.agent, { token });

  await waitUntil(async () => expect(await listTokens(first.agent)).toEqual([tabletToken]));
  expect(await listTokens(second.agent)).toEqual([token]);
});

it("deletes only the caller's token, also behind a closed gate", async () => {
  const { agent, admin } = await createTestWorkspace({ subscriptionStatus: 'canceled' });
  const [ownToken, otherToken] = [await registerDevice(agent), await registerDevice(admin)];

  await callFunction(deleteDeviceToken, agent, { tokenId: ownToken });
  await callFunction(deleteDeviceToken, agent, { tokenId: otherToken });

  expect(await listTokens(agent)).toEqual([]);
  expect(await listTokens(admin)).toEqual([otherToken]);
});
