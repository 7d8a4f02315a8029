import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { createDemoFile } from '@/dev/seed/demo/demoFiles';
import { listSentMails } from '@/dev/simulators/mail/mailSimulatorClient';
import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';

import { createEmailWorkspace } from '../support/backend/email';
import { createWhatsappWorkspace, receiveWhatsapp } from '../support/backend/whatsapp';
import { signIn } from '../support/e2e/app';
import { getTimeline, openConversation, sendReply } from '../support/e2e/conversation';
import { receiveEmail } from '../support/e2e/inboundEmail';
import { createTestImage } from '../support/mediaFiles';

const PDF_FILE = {
  fileName: 'Rückgabe & Größe #7.pdf',
  mimeType: 'application/pdf',
  bytes: randomBytes(2000),
};

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function attachFile(page: Page, source: string, { fileName, mimeType, bytes }) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach').click();
  await getButton(page, source).click();
  await (await fileChooser).setFiles({ name: fileName, mimeType, buffer: bytes });
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('receives a photo and a voice note on WhatsApp, and answers with a photo and a PDF', async ({
  page,
}) => {
  const workspace = await createWhatsappWorkspace();
  const { account } = workspace;
  await receiveWhatsapp(workspace, {
    file: {
      mimeType: 'image/jpeg',
      base64: (await createTestImage(1440, 1080)).toString('base64'),
    },
  });
  const voiceNote = await createDemoFile('voice-message.wav');
  // The browser recognizes the audio format by its content.
  await receiveWhatsapp(workspace, {
    text: undefined,
    file: { mimeType: 'audio/ogg', base64: voiceNote.bytes.toString('base64') },
  });
  await signIn(page, workspace.agent);
  await openConversation(page);

  await expect(getButton(page, /^Photo /).locator('img')).toHaveJSProperty('naturalWidth', 720);
  await getButton(page, /^Photo /).click();
  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1440,
  );
  await getButton(page, 'Close').click();
  await expect(page.getByText('0:18', { exact: true })).toBeVisible();
  await getButton(page, 'Play voice message').click();
  await getButton(page, 'Pause voice message').click();
  await page.getByRole('slider').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '9');

  const photo = {
    fileName: 'vase.webp',
    mimeType: 'image/webp',
    bytes: await createTestImage(4096, 1024, 'webp'),
  };
  await attachFile(page, 'Photos and videos', photo);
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

test('opens the PDF of an e-mail, and sends one that was queued offline before a restart', async ({
  page,
  context,
}) => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace, { attachments: [PDF_FILE] });
  await signIn(page, workspace.agent);
  await openConversation(page, /^mara@example\.test/);

  const download = page.waitForEvent('download');
  await getButton(page, /^Rückgabe/).click();
  expect(await readFile(await (await download).path())).toEqual(PDF_FILE.bytes);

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
