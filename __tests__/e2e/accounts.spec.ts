import { expect, test } from '@playwright/test';

import { connectPhoneChannel } from '@/dev/seed/connectPhoneChannel';
import { getWorkspacePath } from '@/domain/paths';

import { callables, listCallableNames } from '../support/backend/callableAccess';
import { buildRefusal, callFunction } from '../support/backend/callables';
import { createTestWorkspace } from '../support/backend/workspaces';
import { signIn, submitSignIn } from '../support/e2e/app';
import { createDirectClient } from '../support/e2e/directRequests';

test('acceptance 1: an empty inbox links to Channel Setup', async ({ page }) => {
  const workspace = await createTestWorkspace();

  await signIn(page, workspace.admin);

  await expect(page.getByText('No conversations yet — connect a channel')).toBeVisible();
  await page.getByRole('button', { name: 'Open Channel Setup' }).click();
  await expect(page.getByRole('heading', { name: 'Channel Setup' })).toBeVisible();
});

test('acceptance 10: a canceled workspace shows only Subscription Required', async ({ page }) => {
  const workspace = await createTestWorkspace({
    subscriptionStatus: 'canceled',
    subscriptionEndsAt: Date.parse('2026-03-31T12:00:00Z'),
  });

  await page.goto('/');
  await submitSignIn(page, workspace.admin.email);

  await expect(page.getByRole('heading', { name: 'Subscription required' })).toBeVisible();
  await expect(page.getByText('Cancelled')).toBeVisible();
  await expect(page.getByText('End date: 31 March 2026')).toBeVisible();
  await expect(page.getByText('An admin manages the plan outside the app.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Recheck', /^Sign out/, 'Delete account']);
  await expect(page.getByRole('tab').or(page.getByRole('link'))).toHaveCount(0);
});

test('acceptance 11: Channel Setup is hidden from an agent, also by link', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await signIn(page, workspace.agent);

  await page.goto('/channels');

  await expect(page.getByText('Ask an admin to connect')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByText(/Channel Setup|Team|Templates|Subscription/)).toHaveCount(0);
});

test("acceptance 11: the rules refuse an agent's direct write to a channel", async ({
  request,
}) => {
  const workspace = await createTestWorkspace();
  await connectPhoneChannel(workspace.id);
  const client = await createDirectClient(request, workspace.agent);
  const channelPath = getWorkspacePath(workspace.id, 'channels', 'phone');

  const response = await client.writeDocument(channelPath, { state: { stringValue: 'pending' } });

  expect(response.status()).toBe(403);
  expect(await (await client.readDocument(channelPath)).json()).toMatchObject({
    fields: { state: { stringValue: 'connected' } },
  });
});

test("acceptance 11: the admin callables refuse an agent's direct request", async ({ request }) => {
  const { agent } = await createTestWorkspace();
  const client = await createDirectClient(request, agent);
  const expectedError = buildRefusal('admin_required');

  const response = await client.callFunction('connectEmailChannel', {});

  expect(await response.json()).toMatchObject({ error: expectedError });
  // The emulator starts a process for each function, so the full list runs in this one.
  for (const name of listCallableNames('admin')) {
    await expect(callFunction(callables[name], agent, {}), name).rejects.toMatchObject(
      expectedError,
    );
  }
});
