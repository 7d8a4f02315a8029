import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { createDemoFile } from '@/dev/seed/demo/demoFiles';
import { listSentMails } from '@/dev/simulators/mail/mailSimulatorClient';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';

import { createEmailWorkspace } from '../support/backend/email';
import { createWhatsappWorkspace, receiveWhatsapp } from '../support/backend/whatsapp';
import { getButton, signIn } from '../support/e2e/app';
import { getTimeline, openConversation, sendReply } from '../support/e2e/conversation';
import { receiveEmail } from '../support/e2e/inboundEmail';
import { createTestImage } from '../support/mediaFiles';

const PDF_FILE = {
  fileName: 'Rückgabe & Größe #7.pdf',
  mimeType: 'application/pdf',
  bytes: randomBytes(2000),
};

async function attachFile(page: Page, source: string, { fileName, mimeType, bytes }) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach').click();
  await getButton(page, source).click();
  await (await fileChooser).setFiles({ name: fileName, mimeType, buffer: bytes });
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openWhatsappConversation(page: Page, message = {}) {
  const workspace = await createWhatsappWorkspace();
  await receiveWhatsapp(workspace, message);
  await signIn(page, workspace.agent);
  await openConversation(page);
  return workspace;
}

async function openEmailConversation(page: Page, mail = {}) {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace, mail);
  await signIn(page, workspace.agent);
  await openConversation(page, /^mara@example\.test/);
  return workspace;
}

test('a WhatsApp photo shows as a thumbnail and opens at full size', async ({ page }) => {
  const base64 = (await createTestImage(1440, 1080)).toString('base64');
  await openWhatsappConversation(page, { file: { mimeType: 'image/jpeg', base64 } });
  await expect(getButton(page, /^Photo /).locator('img')).toHaveJSProperty('naturalWidth', 720);

  await getButton(page, /^Photo /).click();

  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1440,
  );
});

test('a WhatsApp voice message plays, pauses and seeks', async ({ page }) => {
  const base64 = (await createDemoFile('voice-message.wav')).bytes.toString('base64');
  // The browser recognizes the audio format by its content.
  await openWhatsappConversation(page, {
    text: undefined,
    file: { mimeType: 'audio/ogg', base64 },
  });
  await expect(page.getByText('0:18', { exact: true })).toBeVisible();

  await getButton(page, 'Play voice message').click();
  await getButton(page, 'Pause voice message').click();
  await page.getByRole('slider').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '9');
});

test('a reply with two files reaches WhatsApp as a scaled JPEG and an unchanged PDF', async ({
  page,
}) => {
  const { account } = await openWhatsappConversation(page);
  const bytes = await createTestImage(4096, 1024, 'webp');

  await attachFile(page, 'Photos and videos', {
    fileName: 'vase.webp',
    mimeType: 'image/webp',
    bytes,
  });
  await attachFile(page, 'Files', PDF_FILE);
  await sendReply(page, 'Your replacement');

  await expect
    .poll(() => whatsappSimulator.listSentMessages(account))
    .toMatchObject([
      { type: 'image', text: 'Your replacement' },
      { type: 'document', payload: { document: { filename: PDF_FILE.fileName } } },
    ]);
  const [sentPhoto, sentPdf] = await Promise.all(
    (await whatsappSimulator.listSentMessages(account)).map(async ({ mediaId }) =>
      Buffer.from((await whatsappSimulator.getFile(account, { mediaId })).base64, 'base64'),
    ),
  );
  expect(await sharp(sentPhoto).metadata()).toMatchObject({ format: 'jpeg', width: 2048 });
  expect(sentPdf).toEqual(PDF_FILE.bytes);
});

test('the PDF of an e-mail opens byte for byte', async ({ page }) => {
  await openEmailConversation(page, { attachments: [PDF_FILE] });
  const download = page.waitForEvent('download');

  await getButton(page, /^Rückgabe/).click();

  expect(await readFile(await (await download).path())).toEqual(PDF_FILE.bytes);
});

test('a PDF that was queued offline is sent after a restart', async ({ page, context }) => {
  const workspace = await openEmailConversation(page);
  await context.setOffline(true);
  await attachFile(page, 'Files', PDF_FILE);
  await getButton(page, 'Send').click();
  await expect(getTimeline(page).getByText('Queued')).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');

  await expect
    .poll(() => listSentMails(workspace.address))
    .toMatchObject([{ attachments: [PDF_FILE] }]);
});
