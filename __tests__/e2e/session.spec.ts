import { expect, test } from '@playwright/test';

import { createUniqueEmail } from '../support/backend/accounts';
import { routeMessage } from '../support/backend/inbound';
import { createTestWorkspace } from '../support/backend/workspaces';
import { signIn, submitSignIn } from '../support/e2e/app';
import { fillVisibleField } from '../support/e2e/signUp';

test('the session survives a restart, also on a screen without a link', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await signIn(page, workspace.agent);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await expect(page).toHaveURL(/Profile$/);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('another workspace sees nothing of the first after a sign-out', async ({ page }) => {
  const firstWorkspace = await createTestWorkspace();
  const secondWorkspace = await createTestWorkspace({ name: 'Keramik Lena' });
  await routeMessage(firstWorkspace, { body: 'Where are my boots?' });
  await signIn(page, firstWorkspace.agent);
  await expect(page.getByText('Where are my boots?')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, secondWorkspace.agent.email);

  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(page.getByText(/Where are my boots|Nordlicht Shoes/)).toHaveCount(0);
});

test('a password reset does not reveal that an address has no account', async ({ page }) => {
  await page.goto('/');

  await fillVisibleField(page, 'E-mail', createUniqueEmail());
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();

  await expect(page.getByRole('heading', { name: 'Check your mailbox' })).toBeVisible();
});
