import { expect, type Page } from '@playwright/test';

import { DEV_PASSWORD } from '@/dev/seed/createWorkspace';

export async function submitSignIn(page: Page, email: string, password = DEV_PASSWORD) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signIn(page: Page, agent: { email: string }) {
  await page.goto('/');
  await submitSignIn(page, agent.email);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
