import {
  listSentCopies,
  listSentMails,
  updateMailbox,
} from '@/dev/simulators/mail/mailSimulatorClient';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';
import { reportChannelError } from '@/functions/src/channels/channelState';
import { composeEmail } from '@/functions/src/channels/email/outbound/composeEmail';
import { submitEmail } from '@/functions/src/channels/email/outbound/submitEmail';
import { sendPlainEmail } from '@/functions/src/channels/email/sendPlainEmail';

import {
  createAnsweredEmail,
  createEmailWorkspace,
  deleteTestMailboxes,
  receiveEmail,
  sendEmailReply,
  type EmailWorkspace,
} from '../../support/backend/email';
import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildEmailDraft } from '../../support/mime';

afterEach(deleteTestMailboxes);

describe('sendMessage', () => {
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
});

describe('submitEmail', () => {
  let workspace: EmailWorkspace;

  beforeAll(async () => {
    workspace = await createEmailWorkspace();
  });

  it.each([
    ['login', null, 'transient', 'provider_unreachable'],
    ['login', '454 4.7.0 Temporary authentication failure', 'transient', 'provider_unreachable'],
    ['login', '535 5.7.8 Invalid credentials', 'failed', 'channel_unavailable'],
    ['recipient', null, 'transient', 'provider_unreachable'],
    ['recipient', '450 4.7.1 Rate limit exceeded', 'transient', 'rate_limited'],
    ['recipient', '550 Requested action not taken', 'failed', 'recipient_unreachable'],
    ['recipient', '552 5.2.2 Storage exhausted', 'failed', 'mailbox_full'],
    ['data', '451 4.3.0 Queue error', 'transient', 'provider_unreachable'],
    ['data', '421 4.3.2 Shutting down', 'transient', 'provider_unreachable'],
    ['data', '552 5.3.4 Message too big', 'failed', 'attachment_too_large'],
    ['data', '554 Transaction failed', 'failed', 'provider_rejected'],
  ] as const)('classifies %s fault %s as %s, %s', async (stage, response, outcome, error) => {
    await updateMailbox(workspace.address, { smtpFault: { stage, response } });
    const email = await composeEmail(workspace.account, buildEmailDraft());

    expect(await submitEmail(workspace.account, email)).toMatchObject({ outcome, error });
  });
});

describe('sendPlainEmail', () => {
  const invite = { to: 'sofia@example.test', subject: 'Join us', text: 'Your code is 1234' };

  it('sends the mail and keeps no copy', async () => {
    const workspace = await createEmailWorkspace();

    expect(await sendPlainEmail(workspace.id, invite)).toBe(true);
    expect(await listSentMails(workspace.address)).toMatchObject([
      { recipients: [invite.to], subject: invite.subject, text: invite.text },
    ]);
    expect(await listSentCopies(workspace.address)).toEqual([]);
  });

  it('returns false while the channel is not connected', async () => {
    const workspace = await createEmailWorkspace();
    await reportChannelError(workspace.id, 'email', 'imap_unreachable');

    expect(await sendPlainEmail(workspace.id, invite)).toBe(false);
    expect(await listSentMails(workspace.address)).toEqual([]);
  });

  it('returns false when the server refuses', async () => {
    const workspace = await createEmailWorkspace();
    await updateMailbox(workspace.address, { password: 'changed' });

    expect(await sendPlainEmail(workspace.id, invite)).toBe(false);
  });
});
