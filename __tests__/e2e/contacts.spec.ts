import { expect, test, type Page } from '@playwright/test';

import { createContact } from '../support/backend/contacts';
import { routeMessage } from '../support/backend/inbound';
import { listContacts } from '../support/backend/records';
import { createTestWorkspace } from '../support/backend/workspaces';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../support/customers';
import { getButton, signIn } from '../support/e2e/app';
import { getTimeline } from '../support/e2e/conversation';

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function createWorkspaceWithMara() {
  const workspace = await createTestWorkspace();
  await createContact(workspace, {
    identities: [{ channel: 'whatsapp', address: CUSTOMER_NUMBER }],
  });
  return workspace;
}

test('acceptance 2: an added contact appears in the list with two identities', async ({ page }) => {
  await signIn(page, (await createTestWorkspace()).agent);
  await page.getByRole('tab', { name: 'Contacts' }).click();

  await getButton(page, 'Add contact').click();
  await fillField(page, 'Name', 'Mara Test');
  await fillField(page, 'E-mail address', CUSTOMER_EMAIL);
  await fillField(page, 'WhatsApp number', CUSTOMER_NUMBER);
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^(Message|Write|Call) /)).toHaveText([
    /\+49 1510 0000001/,
    /mara@example\.test/,
  ]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Mara Test.*WhatsApp, E-mail$/)).toBeVisible();
});

test('acceptance 3: a second contact with the same number is rejected', async ({ page }) => {
  const workspace = await createWorkspaceWithMara();
  await signIn(page, workspace.agent);
  await page.getByRole('tab', { name: 'Contacts' }).click();

  await getButton(page, 'New contact').click();
  await fillField(page, 'Name', 'Second Contact');
  await fillField(page, 'WhatsApp number', '0151 00000001');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Already belongs to Mara Test')).toBeVisible();
  expect(await listContacts(workspace)).toHaveLength(1);
  await getButton(page, 'Open').click();
  await expect(page.getByRole('heading', { name: 'Mara Test' })).toBeVisible();
});

test('acceptance 12: a deleted contact and its conversations leave the lists', async ({ page }) => {
  const workspace = await createWorkspaceWithMara();
  await routeMessage(workspace);
  await signIn(page, workspace.agent);
  await getButton(page, /^Mara Test/).click();
  await getButton(page, 'Open contact Mara Test').click();

  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: /^No conversations yet/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByRole('heading', { name: 'No contacts' })).toBeVisible();
});

test('a merge shows WhatsApp and e-mail in one timeline', async ({ page }) => {
  const workspace = await createWorkspaceWithMara();
  await routeMessage(workspace, { body: 'Is size 39 in stock?' });
  await routeMessage(workspace, { channel: 'email', body: 'Please send the invoice.' });
  await signIn(page, workspace.agent);
  await getButton(page, /^Mara Test/).click();
  await getButton(page, 'Open contact Mara Test').click();

  await getButton(page, 'Merge with another contact').click();
  await getButton(page, /^mara@example\.test/).click();
  await getButton(page, 'Merge contacts').click();
  await getButton(page, /on WhatsApp$/).click();

  const timeline = getTimeline(page);
  await expect(timeline.getByText('Is size 39 in stock?')).toBeVisible();
  await expect(timeline.getByText('Please send the invoice.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^(Mara Test|mara@)/)).toHaveCount(1);
});
