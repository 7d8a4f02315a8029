import { expect, test, type Page } from '@playwright/test';

import { APP_URL } from '@/dev/backend/addresses';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';

import { createWhatsappWorkspace, receiveWhatsapp } from '../support/backend/whatsapp';
import { signIn } from '../support/e2e/app';
import { getTimeline, openConversation, sendReply } from '../support/e2e/conversation';

let workspace;

test.beforeEach(async ({ page }) => {
  workspace = await createWhatsappWorkspace();
  await receiveWhatsapp(workspace);
  await signIn(page, workspace.agent);
  await openConversation(page);
});

async function listDeliveredTexts() {
  return (await whatsappSimulator.listSentMessages(workspace.account)).map(({ text }) => text);
}

/** The preview has to load its own files again, so only the backend is unreachable meanwhile. */
async function restartOffline(page: Page) {
  await page.route(
    (url) => url.origin !== APP_URL,
    (route) => route.abort(),
  );
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

test('acceptance 8: a reply is queued offline and sent after reconnecting', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toHaveText('No connection');

  await sendReply(page, 'It ships today.');
  await expect(getTimeline(page).getByText('Queued')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await listDeliveredTexts()).toEqual(['It ships today.']);
});

test('queued replies survive a restart offline and go out once, in order', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await sendReply(page, 'First');
  await sendReply(page, 'Second');
  await expect(page.getByRole('alert')).toHaveText('No connection · 2 replies waiting to be sent');

  await restartOffline(page);
  await openConversation(page);
  await expect(getTimeline(page).getByText('Queued')).toHaveCount(2);
  await context.setOffline(false);

  await expect(getTimeline(page).getByText('Queued')).toHaveCount(0);
  expect(await listDeliveredTexts()).toEqual(['First', 'Second']);
});

test('a send whose response was lost is not doubled by a restart', async ({ page }) => {
  await page.route('**/sendMessage', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendReply(page, 'Only once');
  await expect.poll(listDeliveredTexts).toEqual(['Only once']);

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.all([page.waitForResponse('**/sendMessage'), page.goto('/')]);

  await openConversation(page);
  await expect(getTimeline(page).getByText('Only once')).toHaveCount(1);
  expect(await listDeliveredTexts()).toEqual(['Only once']);
});
