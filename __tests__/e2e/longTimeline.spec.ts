import { expect, test, type Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { getMessages } from '@/functions/src/core/collections';
import { firestore } from '@/functions/src/core/firebaseAdmin';

import { routeMessage } from '../support/backend/inbound';
import { createWhatsappWorkspace } from '../support/backend/whatsapp';
import { signIn } from '../support/e2e/app';
import { getTimeline, openConversation } from '../support/e2e/conversation';
import { buildTestMessage } from '../support/records';

const ENTRY_COUNT = 5000;
const SCROLL_STEP = 300;
/** Fixed, so that no day separator falls between the first two pages. */
const HISTORY_END = Date.UTC(2026, 0, 15, 20);

async function openLongTimeline(page: Page, entryCount: number) {
  // Without a channel, a taller notice would replace the reply field once the channels have synced.
  const workspace = await createWhatsappWorkspace();
  const { conversationId } = await routeMessage(workspace, { body: 'The newest' });
  const messages = getMessages(workspace.id, conversationId).withConverter(null);
  const batch = firestore.batch();
  for (let index = 1; index < entryCount; index += 1) {
    const createdAt = HISTORY_END - index * 600_000;
    const message = buildTestMessage({
      workspaceId: workspace.id,
      conversationId,
      body: `Older ${index}`,
      createdAt,
    });
    // With the current time as `updatedAt`, the change listener would download every entry.
    batch.create(messages.doc(message.id), {
      ...message,
      updatedAt: Timestamp.fromMillis(createdAt),
    });
  }
  await batch.commit();
  await signIn(page, workspace.agent);
  await openConversation(page);
  await expect(getTimeline(page).getByText('The newest')).toBeInViewport();
  await getTimeline(page).hover();
  return workspace;
}

/** The topmost entry that is fully in view, and a function that reads its position. */
async function findTopEntry(page: Page) {
  const text = await getTimeline(page)
    .getByText(/^Older \d+$/)
    .evaluateAll(
      (elements) =>
        elements
          .map((element) => ({
            text: element.textContent,
            top: element.getBoundingClientRect().top,
          }))
          .sort((first, second) => first.top - second.top)
          .find(({ top }) => top > 120)?.text,
    );
  return () =>
    page
      .getByText(text, { exact: true })
      .evaluate((element) => Math.round(element.getBoundingClientRect().top));
}

async function scrollUpOneStep(page: Page) {
  const readTop = await findTopEntry(page);
  const expectedTop = (await readTop()) + SCROLL_STEP;
  await page.mouse.wheel(0, -SCROLL_STEP);
  await expect.poll(readTop, { intervals: [30] }).toBe(expectedTop);
}

test('a timeline of 5,000 entries opens at its newest and pages back without jumping', async ({
  page,
  context,
}) => {
  await openLongTimeline(page, ENTRY_COUNT);
  // Offline, the next page waits until the test has measured the position.
  await context.setOffline(true);
  await expect(async () => {
    await page.mouse.wheel(0, -100_000);
    // The notice follows the last rendered row, which is not always the oldest cached one.
    for (const text of ['Older 49', 'Older messages load when you are online']) {
      await expect(page.getByText(text)).toBeInViewport({ ratio: 1, timeout: 200 });
    }
  }).toPass();
  const readTop = await findTopEntry(page);
  const expectedTop = await readTop();

  await context.setOffline(false);

  await expect(page.getByText('Older 50', { exact: true })).toBeInViewport();
  await expect.poll(readTop).toBe(expectedTop);
  await expect(page.getByText('Older 99', { exact: true }), 'virtualized').toHaveCount(0);
});

test('a new message does not move an agent who has scrolled up', async ({ page }) => {
  const workspace = await openLongTimeline(page, 40);
  await scrollUpOneStep(page);
  const readTop = await findTopEntry(page);
  const expectedTop = await readTop();

  await routeMessage(workspace, { body: 'Hello again' });

  await expect(page.getByRole('button', { name: '1 new message' })).toBeVisible();
  expect(await readTop()).toBe(expectedTop);
  await page.getByRole('button', { name: '1 new message' }).click();
  await expect(getTimeline(page).getByText('Hello again')).toBeInViewport();
});
