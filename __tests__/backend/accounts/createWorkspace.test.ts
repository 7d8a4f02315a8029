import { addDays } from 'date-fns/addDays';

import { createAgent } from '@/dev/seed/createWorkspace';
import { createWorkspace } from '@/functions/src/accounts';
import { getWorkspaces } from '@/functions/src/core/collections';

import { createTestUser, getAgent } from '../../support/backend/accounts';
import { buildRefusal, callFunction } from '../../support/backend/callables';
import { listDocuments } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';

const REQUEST = {
  name: ' Keramik Lena ',
  displayName: 'Lena Roth',
  defaultLocale: 'de',
  defaultCountry: 'AT',
};

async function getUserWorkspace(user) {
  const { workspaceId } = await getAgent(user);
  return (await getWorkspaces().doc(workspaceId).get()).data();
}

it('starts a trial of 14 days, whatever subscription the request names', async () => {
  const user = await createTestUser();

  await callFunction(createWorkspace, user, { ...REQUEST, subscriptionStatus: 'active' });

  const workspace = await getUserWorkspace(user);
  expect(workspace).toMatchObject({
    name: 'Keramik Lena',
    defaultLocale: 'de',
    defaultCountry: 'AT',
    subscriptionStatus: 'trial',
    subscriptionEndsAt: addDays(workspace.createdAt, 14).getTime(),
  });
});

it('makes the caller its admin', async () => {
  const user = await createTestUser();

  await callFunction(createWorkspace, user, REQUEST);

  expect(await getAgent(user)).toMatchObject({
    authUid: user.id,
    email: user.email,
    displayName: 'Lena Roth',
    role: 'admin',
    active: true,
    locale: 'de',
  });
});

it('refuses a second workspace for one account', async () => {
  const { agent } = await createTestWorkspace();

  await expect(callFunction(createWorkspace, agent, REQUEST)).rejects.toMatchObject(
    buildRefusal('already_member'),
  );
  expect(await getAgent(agent)).toEqual(agent);
});

it('creates one workspace for concurrent requests', async () => {
  const user = await createTestUser();
  const request = { ...REQUEST, name: user.id };

  await Promise.allSettled([1, 2, 3].map(() => callFunction(createWorkspace, user, request)));

  expect(await listDocuments(getWorkspaces().where('name', '==', user.id))).toEqual([
    await getUserWorkspace(user),
  ]);
});

it('lets a removed agent start a workspace', async () => {
  const workspace = await createTestWorkspace();
  const removedAgent = await createAgent(workspace.id, { active: false });

  await callFunction(createWorkspace, removedAgent, REQUEST);

  expect(await getAgent(removedAgent)).toMatchObject({ active: true, role: 'admin' });
  expect(await getUserWorkspace(removedAgent)).toMatchObject({ name: 'Keramik Lena' });
});

it.each([
  { name: '  ' },
  { displayName: 'x'.repeat(81) },
  { defaultLocale: 'fr' },
  { defaultCountry: 'XX' },
])('refuses %j', async (changes) => {
  const user = await createTestUser();

  await expect(
    callFunction(createWorkspace, user, { ...REQUEST, ...changes }),
  ).rejects.toMatchObject(buildRefusal('invalid_request'));
});
