import { expect, type Page } from '@playwright/test';

import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';

/** Completes both steps of the open WhatsApp setup screen for a new simulated account, which it returns. */
export async function completeWhatsappSetup(page: Page) {
  const account = await whatsappSimulator.registerAccount();
  await page.getByLabel('Phone number ID').fill(account.phoneNumberId);
  await page.getByLabel('WhatsApp Business account ID').fill(account.accountId);
  await page.getByLabel('App secret').fill(account.appSecret);
  await page.getByLabel('Access token').fill(account.accessToken);
  await page.getByRole('button', { name: 'Test and connect' }).click();

  await whatsappSimulator.verifyWebhook(account, {
    callbackUrl: await page.getByText(/\/whatsappWebhook\//).innerText(),
    verifyToken: await page.getByText(/^[0-9a-f]{32}$/).innerText(),
  });
  await expect(page.getByText('WhatsApp messages to this number arrive')).toBeVisible();
  return account;
}
