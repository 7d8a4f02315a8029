import { expect, test } from '@playwright/test';

import { listTemplates, reviewNewestTemplate } from '../support/backend/templates';
import { createTestWorkspace } from '../support/backend/workspaces';
import { signIn } from '../support/e2e/app';
import { completeWhatsappSetup } from '../support/e2e/whatsappSetup';

test('an admin connects WhatsApp, writes a template and sees it approved', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await signIn(page, workspace.admin);
  await page.getByRole('button', { name: 'Open Channel Setup' }).click();
  await page.getByRole('button', { name: 'Connect WhatsApp' }).click();
  const account = await completeWhatsappSetup(page);

  await page.getByRole('button', { name: /^Templates/ }).click();
  await page.getByRole('button', { name: 'Create a template' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Shipped');
  await page.getByRole('textbox', { name: 'Text' }).pressSequentially('Hi ');
  await page.getByRole('button', { name: 'Insert placeholder: First name' }).click();
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeFocused();
  await page.keyboard.type(', it has shipped.');
  await expect(page.getByText('Hi Mara, it has shipped.')).toBeVisible();
  await page.getByRole('button', { name: 'Submit for review' }).click();

  const card = page.getByRole('button', { name: /^Shipped/ });
  await expect(card).toContainText('In review');
  await reviewNewestTemplate({ ...workspace, account }, { event: 'APPROVED' });
  await expect(card).toContainText('Approved');
  expect(await listTemplates(workspace)).toMatchObject([
    { body: 'Hi {{first_name}}, it has shipped.' },
  ]);
});
