import { updateWorkspace } from '@/functions/src/accounts';
import { getWorkspaces } from '@/functions/src/core/collections';

import { callFunction } from '../../support/backend/callables';
import { createTestWorkspace } from '../../support/backend/workspaces';

it('changes only the name and the country, whatever else the request names', async () => {
  const workspace = await createTestWorkspace();
  const reference = getWorkspaces().doc(workspace.id);
  const initialData = (await reference.get()).data();
  const changes = { name: 'Keramik Lena', defaultCountry: 'AT' };

  await callFunction(updateWorkspace, workspace.admin, { ...changes, subscriptionEndsAt: 1 });

  expect((await reference.get()).data()).toEqual({ ...initialData, ...changes });
});
