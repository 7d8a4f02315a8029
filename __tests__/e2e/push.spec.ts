import { expect, test } from '@playwright/test';

import { routeMessage } from '../support/backend/inbound';
import { listTokens, waitForPush } from '../support/backend/push';
import { createTestWorkspace } from '../support/backend/workspaces';
import { signIn } from '../support/e2e/app';

test('notifies a signed-in device, and deletes its token on sign-out', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await signIn(page, workspace.agent);
  await expect.poll(() => listTokens(workspace.agent)).toHaveLength(1);
  const [token] = await listTokens(workspace.agent);

  await routeMessage(workspace, { body: 'Hello' });
  expect(await waitForPush(token)).toMatchObject({ text: 'Hello' });

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByLabel('Sign out', { exact: true }).click();

  await expect.poll(() => listTokens(workspace.agent)).toEqual([]);
});
