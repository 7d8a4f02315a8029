import { composeReport } from '@/dev/simulators/mail/composeReport';
import { resetUidValidity } from '@/dev/simulators/mail/mailSimulatorClient';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';

import {
  createAnsweredEmail,
  deleteTestMailboxes,
  receiveRawEmails,
  sendEmailReply,
} from '../../support/backend/email';
import { listContacts, listMessages } from '../../support/backend/records';
import { retryReply } from '../../support/backend/replies';
import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildMime } from '../../support/mime';

afterEach(deleteTestMailboxes);

const NOTICE = { content: { noticeType: 'email_undeliverable' } };

function buildPlainBounce(recipient: string, returnedHeader = '') {
  return buildMime(
    { From: 'MAILER-DAEMON@mx.example.test', Subject: 'failure notice' },
    `<${recipient}>:\r\nThe mailbox is full.\r\n\r\n${returnedHeader}`,
  );
}

it.each([
  ['failed', { status: 'failed', error: 'recipient_unreachable' }],
  ['delayed', { status: 'sent' }],
  ['delivered', { status: 'delivered' }],
  ['read', { status: 'read' }],
] as const)('applies a %s report and creates no contact', async (kind, expected) => {
  const { workspace, mail } = await createAnsweredEmail();

  await receiveRawEmails(workspace, composeReport(mail, kind));

  expect(await listMessages(workspace)).toMatchObject([{ status: 'received' }, expected]);
  expect(await listContacts(workspace)).toHaveLength(1);
});

it('ignores a second bounce of the attempt before a retry', async () => {
  const { workspace, message, mail } = await createAnsweredEmail();
  await receiveRawEmails(workspace, composeReport(mail, 'failed'));
  await retryReply(workspace, message);

  await receiveRawEmails(workspace, composeReport(mail, 'failed'));

  expect((await listMessages(workspace))[1]).toMatchObject({ status: 'sent', attemptNumber: 2 });
});

it('fails the latest reply by a bounce that names only the recipient, and no later one', async () => {
  const { workspace } = await createAnsweredEmail();
  await receiveRawEmails(workspace, buildPlainBounce(CUSTOMER_EMAIL));
  await sendEmailReply(workspace);

  await resetUidValidity(workspace.address);
  await pollMailbox(workspace.id);

  expect(await listMessages(workspace)).toMatchObject([
    { status: 'received' },
    { status: 'failed', error: 'mailbox_full' },
    NOTICE,
    { status: 'sent' },
  ]);
});

it("shows the bounce of another system's mail to a contact without failing the reply", async () => {
  const { workspace } = await createAnsweredEmail();

  await receiveRawEmails(workspace, buildPlainBounce(CUSTOMER_EMAIL, 'Subject: Your invoice'));

  expect(await listMessages(workspace)).toMatchObject([
    { status: 'received' },
    { status: 'sent' },
    { ...NOTICE, subject: 'Your invoice' },
  ]);
});

it('stores nothing for a bounce whose recipient is no contact', async () => {
  const { workspace } = await createAnsweredEmail();

  await receiveRawEmails(workspace, buildPlainBounce('stranger@example.test'));

  expect(await listContacts(workspace)).toHaveLength(1);
  expect(await listMessages(workspace)).toMatchObject([{ status: 'received' }, { status: 'sent' }]);
});
