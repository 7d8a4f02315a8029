import { expect, type Page } from '@playwright/test';

import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';

/** Returns the value that matches `pattern`, once its button has put it on the clipboard. */
async function copyValue(page: Page, buttonName: string, pattern: RegExp) {
  const value = await page.getByText(pattern).innerText();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: buttonName }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(value);
  return value;
}

/** Completes both steps of the open WhatsApp setup screen for a new simulated account, which it returns. */
export async function completeWhatsappSetup(page: Page) {
  const account = await whatsappSimulator.registerAccount();
  await page.getByLabel('Phone number ID').fill(account.phoneNumberId);
  await page.getByLabel('WhatsApp Business account ID').fill(account.accountId);
  await page.getByLabel('App secret').fill(account.appSecret);
  await page.getByLabel('Access token').fill(account.accessToken);
  await page.getByRole('button', { name: 'Test and connect' }).click();

  await whatsappSimulator.verifyWebhook(account, {
    callbackUrl: await copyValue(page, 'Copy callback URL', /\/whatsappWebhook\//),
    verifyToken: await copyValue(page, 'Copy verify token', /^[0-9a-f]{32}$/),
  });
  await expect(page.getByText('WhatsApp messages to this number arrive')).toBeVisible();
  return account;
}
