import { getPort } from '@/dev/backend/addresses';
import { buildMailAccount } from '@/dev/seed/connectEmailChannel';
import {
  createMailbox,
  deliverRawMail,
  updateMailbox,
} from '@/dev/simulators/mail/mailSimulatorClient';
import { getChannelSecretReference } from '@/functions/src/channels/channelSecrets';
import { connectEmailChannel } from '@/functions/src/channels/email';
import { findMailAccount } from '@/functions/src/channels/email/mailAccount';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';
import { getChannels } from '@/functions/src/core/collections';

import { buildRefusal, callFunction } from '../../support/backend/callables';
import {
  createEmailWorkspace,
  deleteTestMailboxes,
  getEmailChannel,
  receiveEmail,
  type EmailWorkspace,
} from '../../support/backend/email';
import { listMessages } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { buildMime } from '../../support/mime';

afterEach(deleteTestMailboxes);

function editConnection({ admin, account }: EmailWorkspace, changes) {
  return callFunction(connectEmailChannel, admin, {
    ...account,
    ...changes,
    imap: { ...account.imap, ...changes.imap },
    smtp: { ...account.smtp, ...changes.smtp },
  });
}

it('connects a mailbox whose password has quotes, spaces and non-ASCII characters', async () => {
  const workspace = await createTestWorkspace();
  const account = buildMailAccount(await createMailbox({ password: 'Größe "40" ' }));

  await callFunction(connectEmailChannel, workspace.admin, account);

  expect(await getEmailChannel(workspace)).toMatchObject({
    state: 'connected',
    address: account.address,
  });
});

it('neither returns the password nor stores it in plain text', async () => {
  const workspace = await createTestWorkspace();
  const account = buildMailAccount(await createMailbox());

  const response = await callFunction(connectEmailChannel, workspace.admin, account);

  const secret = (await getChannelSecretReference(workspace.id, 'email').get()).data();
  const storedChannel = await getChannels(workspace.id).doc('email').withConverter(null).get();
  expect(JSON.stringify([response, storedChannel.data()])).not.toContain(account.password);
  expect(secret?.ciphertext.includes(account.password)).toBe(false);
});

it('keeps the stored password when only the sender name changes', async () => {
  const workspace = await createEmailWorkspace();

  await editConnection(workspace, { senderName: 'Nordlicht Team', password: '' });

  expect(await findMailAccount(workspace.id)).toEqual({
    ...workspace.account,
    senderName: 'Nordlicht Team',
  });
});

it('imports the mail that arrived while the stored password was wrong', async () => {
  const workspace = await createEmailWorkspace();
  await updateMailbox(workspace.address, { password: 'changed' });
  await receiveEmail(workspace);
  await receiveEmail(workspace);

  await editConnection(workspace, { password: 'changed' });
  expect(await getEmailChannel(workspace)).toMatchObject({ state: 'connected', lastError: null });
  await pollMailbox(workspace.id);

  expect(await listMessages(workspace)).toHaveLength(2);
});

it('imports only new mail after a change to another mailbox', async () => {
  const workspace = await createEmailWorkspace();
  const account = buildMailAccount(await createMailbox());
  await deliverRawMail(account.address, buildMime({}, 'Old'));

  await editConnection(workspace, account);
  await receiveEmail({ ...workspace, address: account.address }, { text: 'New' });

  expect(await listMessages(workspace)).toMatchObject([{ body: 'New' }]);
});

describe('refusals', () => {
  let workspace: EmailWorkspace;

  beforeEach(async () => {
    workspace = await createEmailWorkspace();
  });

  it.each([
    ['mail_login_refused', 'IMAP', { password: 'wrong' }, {}],
    ['mail_login_refused', 'SMTP', {}, { smtpFault: { stage: 'login', response: '535 No' } }],
    ['mail_server_unreachable', 'IMAP', {}, { imapFault: 'disconnect' }],
    ['mail_server_unreachable', 'SMTP', {}, { smtpFault: { stage: 'login', response: null } }],
    ['mail_tls_failed', 'IMAP', { imap: { port: getPort('mailControl') } }, {}],
    ['mail_tls_failed', 'SMTP', { smtp: { port: getPort('mailControl') } }, {}],
    // The simulator under a name that ALLOWED_PRIVATE_MAIL_HOSTS does not list.
    ['mail_host_not_allowed', 'IMAP', { imap: { host: 'localhost' } }, {}],
    ['mail_host_not_allowed', 'SMTP', { smtp: { host: 'localhost' } }, {}],
  ] as const)('names %s for %s and changes nothing', async (code, protocol, changes, faults) => {
    await updateMailbox(workspace.address, faults);

    await expect(editConnection(workspace, changes)).rejects.toMatchObject(
      buildRefusal(code, { protocol }),
    );
    expect(await findMailAccount(workspace.id)).toEqual(workspace.account);
  });

  it.each([{ imap: { host: 'localhost' } }, { smtp: { host: 'localhost' } }, { username: 'x' }])(
    'does not use the stored password after the change %j',
    async (changes) => {
      await expect(editConnection(workspace, { ...changes, password: '' })).rejects.toMatchObject(
        buildRefusal('mail_password_required'),
      );
    },
  );
});
