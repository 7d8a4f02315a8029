import { randomBytes } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { MAX_ATTACHMENT_BYTES } from '@/domain/models/attachment';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';
import { runDueDownloadJobs } from '@/functions/src/channels/whatsapp/media/downloadFunctions';
import { getDownloadJobReference } from '@/functions/src/channels/whatsapp/media/downloadJobs';

import { listMessages } from '../../support/backend/records';
import { createWhatsappWorkspace, receiveWhatsapp } from '../../support/backend/whatsapp';
import { waitUntil } from '../../support/waitUntil';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

function receiveDocument(bytes: Buffer) {
  const file = {
    fileName: 'Rechnung.pdf',
    mimeType: 'application/pdf',
    base64: bytes.toString('base64'),
  };
  return receiveWhatsapp(workspace, { text: 'My invoice', file });
}

function waitForSettledMessage() {
  return waitUntil(async () => {
    const [message] = await listMessages(workspace);
    expect(message.attachments[0].state).not.toBe('downloading');
    return message;
  });
}

/** Returns the reference of the job once its first attempt has failed and released its lease. */
async function receiveDocumentWithFailedDownload() {
  await whatsappSimulator.injectFault(workspace.account, { endpoint: 'media', dropResponse: true });
  await receiveDocument(randomBytes(100));
  const [message] = await listMessages(workspace);
  const reference = getDownloadJobReference({ workspaceId: workspace.id, messageId: message.id });
  await waitUntil(async () => {
    const job = (await reference.get()).data();
    expect(job?.attemptCount).toBe(1);
    expect(job?.nextAttemptAt).toBeLessThan(Date.now() + 60_000);
  });
  return reference;
}

it('stores the file byte for byte, with its name and caption', async () => {
  const bytes = randomBytes(1_200_000);

  await receiveDocument(bytes);

  const { body, attachments } = await waitForSettledMessage();
  const storedBytes = await attachmentStore.readBytes(workspace.id, attachments[0].id, 'original');
  expect(body).toBe('My invoice');
  expect(attachments).toMatchObject([{ state: 'ready', fileName: 'Rechnung.pdf' }]);
  expect(storedBytes.equals(bytes)).toBe(true);
});

it('keeps the name and size of a file one byte past the limit', async () => {
  await receiveDocument(Buffer.alloc(MAX_ATTACHMENT_BYTES + 1));

  expect((await waitForSettledMessage()).attachments).toMatchObject([
    { state: 'too_large', fileName: 'Rechnung.pdf', sizeBytes: MAX_ATTACHMENT_BYTES + 1 },
  ]);
});

it('keeps the caption of a file that WhatsApp no longer has', async () => {
  const image = { id: '1', mime_type: 'image/jpeg', caption: 'The damage' };

  await receiveWhatsapp(workspace, { rawContent: { type: 'image', image } });

  expect(await waitForSettledMessage()).toMatchObject({
    body: 'The damage',
    attachments: [{ state: 'unavailable' }],
  });
});

it('finishes a failed download in the scheduled job', async () => {
  const jobReference = await receiveDocumentWithFailedDownload();
  await jobReference.update({ nextAttemptAt: 0 });

  await runDueDownloadJobs(Date.now());

  expect(await listMessages(workspace)).toMatchObject([{ attachments: [{ state: 'ready' }] }]);
  expect((await jobReference.get()).exists).toBe(false);
});

it('marks a file unavailable when its download still fails after seven days', async () => {
  const jobReference = await receiveDocumentWithFailedDownload();
  await whatsappSimulator.injectFault(workspace.account, { endpoint: 'media', errorCode: 2 });
  await jobReference.update({ nextAttemptAt: 0, createdAt: subDays(Date.now(), 8).getTime() });

  await runDueDownloadJobs(Date.now());

  expect(await listMessages(workspace)).toMatchObject([
    { attachments: [{ state: 'unavailable' }] },
  ]);
});
