import type { Page } from '@playwright/test';

import type { MailAccount } from '@/functions/src/channels/email/mailAccount';

/** From Channel Setup, enters `account` by hand and submits it. */
export async function submitEmailSetup(page: Page, account: MailAccount) {
  await page.getByRole('button', { name: 'Connect a mailbox' }).click();
  await page.getByLabel('E-mail address').fill(account.address);
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByLabel('Incoming server (IMAP)').fill(account.imap.host);
  await page.getByLabel('IMAP port').fill(String(account.imap.port));
  await page.getByLabel('Outgoing server (SMTP)').fill(account.smtp.host);
  await page.getByLabel('SMTP port').fill(String(account.smtp.port));
  await page.getByRole('button', { name: 'Test and connect' }).click();
}
