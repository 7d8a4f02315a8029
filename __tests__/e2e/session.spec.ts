import { expect, test } from '@playwright/test';

import { createTestWorkspace } from '../support/backend/workspaces';
import { signIn } from '../support/e2e/app';

test('the session survives a restart', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await signIn(page, workspace.agent);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});
