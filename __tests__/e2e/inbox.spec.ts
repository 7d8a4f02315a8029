import { expect, test } from '@playwright/test';
import { subHours } from 'date-fns/subHours';

import { createWhatsappTemplate } from '@/dev/seed/connectWhatsappChannel';
import { listSentMails } from '@/dev/simulators/mail/mailSimulatorClient';
import { phoneSimulator } from '@/dev/simulators/phone/phoneSimulator';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';

import { createPhoneWorkspace, listCallLogs } from '../support/backend/calls';
import { createEmailWorkspace } from '../support/backend/email';
import { listContacts, listConversations } from '../support/backend/records';
import { createWhatsappWorkspace, receiveWhatsapp } from '../support/backend/whatsapp';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../support/customers';
import { signIn } from '../support/e2e/app';
import {
  CUSTOMER_ROW,
  getReplyField,
  getTimeline,
  openConversation,
  sendReply,
} from '../support/e2e/conversation';
import { receiveEmail } from '../support/e2e/inboundEmail';

test('acceptance 4: a WhatsApp message from an unknown number appears live', async ({ page }) => {
  const workspace = await createWhatsappWorkspace();
  await signIn(page, workspace.agent);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await receiveWhatsapp(workspace);

  await expect(page.getByRole('button', { name: CUSTOMER_ROW })).toHaveAccessibleName(
    /1 unread, WhatsApp, Where is my order\?/,
  );
  await expect(page.getByRole('radio', { name: 'Open' })).toBeChecked();
  expect(await listContacts(workspace)).toMatchObject([{ name: CUSTOMER_NUMBER }]);
});

test('acceptance 5: a reply shows sent, delivered and read', async ({ page }) => {
  const workspace = await createWhatsappWorkspace();
  await receiveWhatsapp(workspace);
  await signIn(page, workspace.agent);
  await openConversation(page);

  await sendReply(page, 'It ships today.');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  const [{ providerMessageId, text }] = await whatsappSimulator.listSentMessages(workspace.account);
  expect(text).toBe('It ships today.');

  await whatsappSimulator.emitStatus(workspace.account, { providerMessageId, status: 'delivered' });
  await expect(page.getByText(/· Delivered$/)).toBeVisible();

  await whatsappSimulator.emitStatus(workspace.account, { providerMessageId, status: 'read' });
  await expect(page.getByText(/· Read$/)).toBeVisible();
});

test('acceptance 6: after 25 hours only approved templates can be chosen', async ({ page }) => {
  const workspace = await createWhatsappWorkspace();
  await createWhatsappTemplate(workspace.id, workspace.account, { name: 'Follow-up' });
  await createWhatsappTemplate(workspace.id, workspace.account, {
    name: 'In review',
    approval: 'pending',
  });
  await receiveWhatsapp(workspace, {
    profileName: 'Mara',
    sentAt: subHours(Date.now(), 25).getTime(),
  });
  await signIn(page, workspace.agent);
  await openConversation(page);

  await expect(page.getByText(/Mara last wrote more than 24 hours ago/)).toBeVisible();
  await expect(getReplyField(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'Choose a template' }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /Hi Mara/ })).toHaveText([
    /^Follow-up/,
  ]);
  await page.getByRole('button', { name: /^Follow-up/ }).click();
  await page.getByRole('button', { name: 'Send template' }).click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await whatsappSimulator.listSentMessages(workspace.account)).toMatchObject([
    { type: 'template' },
  ]);
});

test('acceptance 7: an e-mail reopens a closed conversation', async ({ page }) => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  await signIn(page, workspace.agent);
  await openConversation(page, CUSTOMER_EMAIL);
  await page.getByRole('button', { name: 'Close conversation' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await expect.poll(() => listConversations(workspace)).toMatchObject([{ status: 'closed' }]);

  await receiveEmail(workspace, { text: 'One more question' });

  await openConversation(page, CUSTOMER_EMAIL);
  await expect(page.getByRole('button', { name: 'Status: Open' })).toBeVisible();
  await expect(getTimeline(page).getByText('One more question')).toBeVisible();
});

test('acceptance 9: an unanswered call is logged as missed in an open conversation', async ({
  page,
}) => {
  const workspace = await createPhoneWorkspace();
  await signIn(page, workspace.agent);

  const { callId } = await phoneSimulator.callShop({
    shopNumber: workspace.shopNumber,
    customerNumber: CUSTOMER_NUMBER,
  });
  await phoneSimulator.hangUp(callId);

  await openConversation(page, /1 unread, Phone, Missed call/);
  await expect(getTimeline(page).getByText('Missed call')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Status: Open' })).toBeVisible();
  expect(await listCallLogs(workspace)).toMatchObject([{ outcome: 'missed' }]);
});

test('a reply to an e-mail reaches the customer in the same thread', async ({ page }) => {
  const workspace = await createEmailWorkspace();
  const messageId = await receiveEmail(workspace, { subject: 'Order 10517' });
  await signIn(page, workspace.agent);
  await openConversation(page, CUSTOMER_EMAIL);

  await sendReply(page, 'It ships today.');

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await listSentMails(workspace.address)).toMatchObject([
    { subject: 'Re: Order 10517', text: 'It ships today.', inReplyTo: messageId },
  ]);
});

test('a refused reply is sent by Retry', async ({ page }) => {
  const workspace = await createWhatsappWorkspace();
  await receiveWhatsapp(workspace);
  await whatsappSimulator.injectFault(workspace.account, { errorCode: 131026 });
  await signIn(page, workspace.agent);
  await openConversation(page);
  await sendReply(page, 'It ships today.');

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(getTimeline(page).getByText('It ships today.')).toHaveCount(1);
});
