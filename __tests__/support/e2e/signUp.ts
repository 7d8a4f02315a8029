import type { Page } from '@playwright/test';

import { DEV_PASSWORD } from '@/dev/seed/createWorkspace';

/** Screens beneath the current one stay in the page, so a label alone can match several fields. */
export function fillVisibleField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Starts on the sign-in screen, or on that of an invite link. */
export async function createAccount(page: Page, email: string) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('heading', { name: 'Create an account' }).waitFor();
  await fillVisibleField(page, 'E-mail', email);
  await fillVisibleField(page, 'Password', DEV_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}
