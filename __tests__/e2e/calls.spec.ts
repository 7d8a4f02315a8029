import { expect, test } from '@playwright/test';

import { phoneSimulator } from '@/dev/simulators/phone/phoneSimulator';

import { createPhoneWorkspace, listCallLogs } from '../support/backend/calls';
import { CUSTOMER_NUMBER } from '../support/customers';
import { signIn } from '../support/e2e/app';

test('an agent answers a call, saves its summary and calls back', async ({ page }) => {
  const workspace = await createPhoneWorkspace();
  const { shopNumber, agent } = workspace;
  await signIn(page, agent);

  await phoneSimulator.callShop({ shopNumber, customerNumber: CUSTOMER_NUMBER });
  await page.getByRole('button', { name: 'Answer' }).click();
  await expect(page.getByText(/Connected · /)).toBeVisible();
  await page.getByRole('button', { name: 'Hang up' }).click();
  await page.getByRole('textbox', { name: 'Summary (optional)' }).fill('Wants size 39.');
  await expect(page.getByText(/Sofia answered/)).toBeVisible();
  await page.getByRole('button', { name: 'Save summary' }).click();

  await page.getByRole('tab', { name: 'Calls' }).click();
  await page.getByRole('button', { name: /Call back/ }).click();
  await expect(page.getByText('Ringing…')).toBeVisible();
  for (const { callId } of await phoneSimulator.listActiveCalls(shopNumber)) {
    await phoneSimulator.actAsCustomer(callId, 'busy');
  }

  await expect(page.getByRole('dialog', { name: 'Call' }).getByText('Line busy')).toBeVisible();
  await expect
    .poll(() => listCallLogs(workspace))
    .toMatchObject([
      { direction: 'inbound', outcome: 'answered', agentId: agent.id, summary: 'Wants size 39.' },
      { direction: 'outbound', outcome: 'missed', agentId: agent.id },
    ]);
});
