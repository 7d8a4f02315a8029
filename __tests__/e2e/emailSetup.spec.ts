import { expect, test } from '@playwright/test';

import { buildMailAccount } from '@/dev/seed/connectEmailChannel';
import { createMailbox } from '@/dev/simulators/mail/mailSimulatorClient';

import { createTestWorkspace } from '../support/backend/workspaces';
import { signIn } from '../support/e2e/app';
import { submitEmailSetup } from '../support/e2e/emailSetup';
import { receiveEmail } from '../support/e2e/inboundEmail';

test('an admin corrects a wrong password, connects the mailbox and receives a mail', async ({
  page,
}) => {
  const workspace = await createTestWorkspace();
  const account = buildMailAccount(await createMailbox());
  await signIn(page, workspace.admin);
  await page.getByRole('button', { name: 'Open Channel Setup' }).click();

  await submitEmailSetup(page, { ...account, password: 'mistyped' });
  await expect(
    page.getByText(/IMAP server .* did not accept the user name or password/),
  ).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Test and connect' }).click();
  await expect(page.getByText('1 of 3 channels connected')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await receiveEmail(
    { ...workspace, address: account.address },
    { text: 'Do you ship to Austria?' },
  );
  await expect(page.getByText('Do you ship to Austria?')).toBeVisible();
});
