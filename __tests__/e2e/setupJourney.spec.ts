import { expect, test } from '@playwright/test';

import { buildMailAccount } from '@/dev/seed/connectEmailChannel';
import { createMailbox, listSentMails } from '@/dev/simulators/mail/mailSimulatorClient';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';

import { createUniqueEmail } from '../support/backend/accounts';
import { CUSTOMER_NUMBER } from '../support/customers';
import { sendReply } from '../support/e2e/conversation';
import { submitEmailSetup } from '../support/e2e/emailSetup';
import { createAccount } from '../support/e2e/signUp';
import { completeWhatsappSetup } from '../support/e2e/whatsappSetup';

test('a shop signs up, connects its channels and invites an agent, who answers a customer', async ({
  page,
  browser,
}) => {
  test.slow();
  const mailAccount = buildMailAccount(await createMailbox());
  const agentEmail = createUniqueEmail();

  await test.step('the owner creates an account and a workspace', async () => {
    await page.goto('/');
    await createAccount(page, createUniqueEmail());
    await page.getByRole('button', { name: 'Create a workspace' }).click();
    await page.getByLabel('Shop name').fill('Keramik Lena');
    await page.getByLabel('Your name').fill('Lena Roth');
    await page.getByRole('button', { name: 'Create workspace' }).click();
    await expect(page.getByText('0 of 3 channels connected')).toBeVisible();
  });

  const whatsappAccount = await test.step('the owner connects WhatsApp', async () => {
    await page.getByRole('button', { name: 'Connect WhatsApp' }).click();
    return completeWhatsappSetup(page);
  });

  await test.step('the owner connects e-mail', async () => {
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await submitEmailSetup(page, mailAccount);
    await expect(page.getByText('2 of 3 channels connected')).toBeVisible();
  });

  await test.step('the owner invites an agent', async () => {
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Team/ }).click();
    await page.getByRole('button', { name: 'Invite a colleague' }).click();
    await page.getByRole('textbox', { name: 'E-mail' }).fill(agentEmail);
    await page.getByRole('button', { name: 'Send invite' }).click();
    await expect(page.getByText(`Invite sent to ${agentEmail}`)).toBeVisible();
  });

  const agentPage = await browser.newPage();

  await test.step('the agent joins through the link in the invite mail', async () => {
    const [inviteMail] = await listSentMails(mailAccount.address);
    const [, linkPath] = /tresen:\/(\/\S+)/.exec(inviteMail.text);
    await agentPage.goto(linkPath);
    await createAccount(agentPage, agentEmail);
    await agentPage.getByLabel('Your name').fill('Sofia Marino');
    await agentPage.getByRole('button', { name: 'Join team' }).click();
    await expect(agentPage.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  });

  await test.step('the agent answers a customer', async () => {
    const question = 'Is the blue vase in stock?';
    await whatsappSimulator.sendAsCustomer(whatsappAccount, {
      from: CUSTOMER_NUMBER,
      text: question,
    });
    await agentPage.getByText(question).click();
    await sendReply(agentPage, 'Yes, it ships today.');
    await expect
      .poll(() => whatsappSimulator.listSentMessages(whatsappAccount))
      .toMatchObject([{ text: 'Yes, it ships today.' }]);
  });

  await agentPage.close();
});
