import { expect, type Page } from '@playwright/test';

/** The inbox row of the customer with `CUSTOMER_NUMBER`, while the contact is named after it. */
export const CUSTOMER_ROW = /^\+49 1510 0000001/;

export function getTimeline(page: Page) {
  return page.getByRole('log', { name: 'Timeline' });
}

export function getReplyField(page: Page) {
  return page.getByRole('textbox', { name: 'Reply', exact: true });
}

export async function openConversation(page: Page, rowName: string | RegExp = CUSTOMER_ROW) {
  await page.getByRole('button', { name: rowName }).click();
  await expect(getTimeline(page)).toBeVisible();
}

export async function sendReply(page: Page, text: string) {
  await getReplyField(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
