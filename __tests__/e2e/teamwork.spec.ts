import { expect, test } from '@playwright/test';

import { createWhatsappWorkspace, receiveWhatsapp } from '../support/backend/whatsapp';
import { signIn } from '../support/e2e/app';
import {
  CUSTOMER_ROW,
  getReplyField,
  getTimeline,
  openConversation,
  sendReply,
} from '../support/e2e/conversation';

test("two agents see each other's typing, reply and closing live", async ({ page, browser }) => {
  const workspace = await createWhatsappWorkspace();
  await receiveWhatsapp(workspace);
  const tabletPage = await browser.newPage({ viewport: { width: 1024, height: 768 } });
  await Promise.all([signIn(page, workspace.agent), signIn(tabletPage, workspace.admin)]);
  await Promise.all([openConversation(page), openConversation(tabletPage)]);

  await getReplyField(page).fill('It ships');
  await expect(tabletPage.getByText('Sofia is replying')).toBeVisible();

  await sendReply(page, 'It ships today.');
  await expect(getTimeline(tabletPage).getByText('It ships today.')).toBeVisible();
  await expect(tabletPage.getByRole('button', { name: 'Assignee: Sofia' })).toBeVisible();
  await expect(tabletPage.getByText('Sofia is replying')).toBeHidden();

  await tabletPage.getByRole('button', { name: 'Close conversation' }).click();
  await expect(page.getByRole('button', { name: 'Status: Closed' })).toBeVisible();
  await tabletPage.close();
});

test('a swipe takes a conversation', async ({ page }) => {
  const workspace = await createWhatsappWorkspace();
  await receiveWhatsapp(workspace);
  await signIn(page, workspace.agent);
  const row = page.getByRole('button', { name: CUSTOMER_ROW });

  await row.dragTo(row, {
    sourcePosition: { x: 340, y: 30 },
    targetPosition: { x: 40, y: 30 },
    steps: 10,
  });
  await page.getByText('Take', { exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Mine, 1' })).toBeVisible();
});
