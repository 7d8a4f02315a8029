import {
  listSentCopies,
  listSentMails,
  updateMailbox,
} from '@/dev/simulators/mail/mailSimulatorClient';
import { reportChannelError } from '@/functions/src/channels/channelState';
import { sendPlainEmail } from '@/functions/src/channels/email/sendPlainEmail';

import { createEmailWorkspace, deleteTestMailboxes } from '../../support/backend/email';

afterEach(deleteTestMailboxes);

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
