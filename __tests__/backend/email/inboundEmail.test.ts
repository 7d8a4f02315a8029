import { listSentMails } from '@/dev/simulators/mail/mailSimulatorClient';
import { MAX_ATTACHMENT_BYTES } from '@/domain/models/attachment';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';
import { MAX_EMAIL_BYTES } from '@/functions/src/channels/email/limits';
import { getConversations } from '@/functions/src/core/collections';
import { getReceipts } from '@/functions/src/routing/receipts';

import {
  createAnsweredEmail,
  createEmailWorkspace,
  deleteTestMailboxes,
  receiveEmail,
  receiveRawEmails,
  sendEmailReply,
} from '../../support/backend/email';
import { listContacts, listConversations, listMessages } from '../../support/backend/records';
import { CUSTOMER_EMAIL } from '../../support/customers';
import { createTestImage } from '../../support/mediaFiles';
import { buildMime } from '../../support/mime';

afterEach(deleteTestMailboxes);

it('creates a contact and an open conversation for an unknown address', async () => {
  const workspace = await createEmailWorkspace();

  const messageId = await receiveEmail(workspace, { from: 'Mara Test <Mara@Example.TEST>' });

  expect(await listContacts(workspace)).toMatchObject([
    { name: CUSTOMER_EMAIL, profileName: 'Mara Test', identities: [{ verified: true }] },
  ]);
  expect(await listConversations(workspace)).toMatchObject([
    {
      status: 'open',
      unreadCount: 1,
      lastEntry: { snippet: 'Order 10517 – Where is my order?' },
      emailThread: { subject: 'Order 10517', messageIds: [messageId] },
    },
  ]);
});

it("routes mails from the shop's own address by Reply-To", async () => {
  const workspace = await createEmailWorkspace();

  await receiveEmail(workspace, { from: workspace.address, replyTo: CUSTOMER_EMAIL });
  await receiveEmail(workspace, { from: workspace.address, replyTo: 'lena@example.test' });

  expect(await listContacts(workspace)).toMatchObject([
    { name: CUSTOMER_EMAIL },
    { name: 'lena@example.test' },
  ]);
});

it('sends a reply to the Reply-To address', async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace, { from: workspace.address, replyTo: 'lena@example.test' });

  await sendEmailReply(workspace);

  expect(await listSentMails(workspace.address)).toMatchObject([
    { recipients: ['lena@example.test'] },
  ]);
});

it('skips an own reply that appears in the mailbox', async () => {
  const { workspace, mail } = await createAnsweredEmail();

  await receiveRawEmails(workspace, mail.source);

  expect(await listMessages(workspace)).toHaveLength(2);
});

it('imports a mail that another workspace sent', async () => {
  const [{ mail }, workspace] = await Promise.all([createAnsweredEmail(), createEmailWorkspace()]);

  await receiveRawEmails(workspace, mail.source);

  expect(await listMessages(workspace)).toMatchObject([{ body: 'It ships today.' }]);
});

it("stores any other mail from the shop's own address, and a reply to it does not loop", async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace, { from: workspace.address });
  await sendEmailReply(workspace);
  const [reply] = await listSentMails(workspace.address);

  await receiveRawEmails(workspace, reply.source);

  expect(await listMessages(workspace)).toMatchObject([
    { direction: 'inbound', address: workspace.address },
    { direction: 'outbound', address: workspace.address },
  ]);
});

it('shows an auto-reply as automatic without reopening, unread count or push', async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  const [{ id }] = await listConversations(workspace);
  await getConversations(workspace.id).doc(id).update({ status: 'closed', unreadCount: 0 });

  await receiveEmail(workspace, { subject: 'Away', headers: { 'Auto-Submitted': 'auto-replied' } });

  const autoReply = (await listMessages(workspace)).at(-1);
  const receipt = await getReceipts(workspace.id).doc(autoReply.id).get();
  expect(autoReply.isAutoReply).toBe(true);
  expect(receipt.data()).toMatchObject({ unreadPreview: null });
  expect(await listConversations(workspace)).toMatchObject([
    { status: 'closed', unreadCount: 0, emailThread: { subject: 'Order 10517' } },
  ]);
});

it('stores an inline image with a thumbnail and its original bytes', async () => {
  const workspace = await createEmailWorkspace();
  const bytes = await createTestImage(40, 30);

  await receiveEmail(workspace, {
    html: '<p>Damaged</p><img src="cid:parcel">',
    attachments: [{ fileName: 'Päckchen.jpg', mimeType: 'image/jpeg', bytes, contentId: 'parcel' }],
  });

  const [{ attachments }] = await listMessages(workspace);
  expect(attachments).toMatchObject([
    { kind: 'image', fileName: 'Päckchen.jpg', state: 'ready', thumbnail: { width: 40 } },
  ]);
  expect(await attachmentStore.readBytes(workspace.id, attachments[0].id, 'original')).toEqual(
    bytes,
  );
});

it('lists an attachment one byte above MAX_ATTACHMENT_BYTES with its name and size', async () => {
  const workspace = await createEmailWorkspace();
  const bytes = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1);

  await receiveEmail(workspace, {
    attachments: [{ fileName: 'unboxing.mp4', mimeType: 'video/mp4', bytes }],
  });

  expect(await listMessages(workspace)).toMatchObject([
    {
      body: 'Where is my order?',
      attachments: [{ fileName: 'unboxing.mp4', sizeBytes: bytes.length, state: 'too_large' }],
    },
  ]);
});

it('stores sender and subject of a mail one byte above MAX_EMAIL_BYTES', async () => {
  const workspace = await createEmailWorkspace();

  await receiveRawEmails(workspace, buildMime().padEnd(MAX_EMAIL_BYTES + 1, 'x'));

  expect(await listMessages(workspace)).toMatchObject([
    {
      address: CUSTOMER_EMAIL,
      subject: 'Order 10517',
      body: '',
      content: { noticeType: 'email_too_large' },
    },
  ]);
});
