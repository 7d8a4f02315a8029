import {
  listSentCopies,
  listSentMails,
  updateMailbox,
} from '@/dev/simulators/mail/mailSimulatorClient';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';

import {
  createAnsweredEmail,
  createEmailWorkspace,
  deleteTestMailboxes,
  receiveEmail,
  sendEmailReply,
} from '../../support/backend/email';
import { CUSTOMER_EMAIL } from '../../support/customers';

afterEach(deleteTestMailboxes);

it('sends a reply with threading headers and a request for delivery reports', async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace, {
    messageId: '<m1@example.test>',
    references: ['<m0@example.test>'],
  });

  const message = await sendEmailReply(workspace, { body: 'Grüße\n.\n20 €' });

  expect(message.status).toBe('sent');
  expect(await listSentMails(workspace.address)).toMatchObject([
    {
      messageId: message.providerMessageId,
      senderName: 'Nordlicht Shoes',
      recipients: [CUSTOMER_EMAIL],
      subject: 'Re: Order 10517',
      text: 'Grüße\n.\n20 €',
      inReplyTo: '<m1@example.test>',
      references: ['<m0@example.test>', '<m1@example.test>'],
      envelopeId: expect.stringContaining(message.id),
      notify: ['SUCCESS', 'FAILURE'],
    },
  ]);
});

it('sends an attachment byte for byte', async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  const file = { fileName: 'Größen.csv', mimeType: 'text/csv', bytes: Buffer.from('a\nb\r\n') };
  await attachmentStore.saveFile(workspace.id, { ...file, id: 'sizes', messageId: null });

  await sendEmailReply(workspace, { body: '', attachmentIds: ['sizes'] });

  expect(await listSentMails(workspace.address)).toMatchObject([{ attachments: [file] }]);
});

it('puts a copy into the mailbox with the Sent attribute', async () => {
  const { workspace, mail } = await createAnsweredEmail();

  expect(await listSentCopies(workspace.address)).toEqual([mail.source]);
});

it('counts a reply as sent when the copy is refused', async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  await updateMailbox(workspace.address, { imapFault: 'append_refused' });

  expect(await sendEmailReply(workspace)).toMatchObject({ status: 'sent' });
  expect(await listSentCopies(workspace.address)).toEqual([]);
});

it.each([
  ['recipient', '451 4.3.0 Try again later', { status: 'sent' }],
  ['data', null, { status: 'failed', error: 'delivery_unconfirmed' }],
] as const)('delivers once after one fault at %s: %s', async (stage, response, expected) => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  await updateMailbox(workspace.address, { smtpFault: { stage, response, count: 1 } });

  expect(await sendEmailReply(workspace)).toMatchObject(expected);
  expect(await listSentMails(workspace.address)).toHaveLength(1);
});
