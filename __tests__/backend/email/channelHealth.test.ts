import { updateMailbox } from '@/dev/simulators/mail/mailSimulatorClient';
import { PERSISTENT_FAILURE_COUNTS } from '@/functions/src/channels/email/polling/channelHealth';
import { getMailboxReference } from '@/functions/src/channels/email/polling/mailboxState';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';

import {
  createEmailWorkspace,
  deleteTestMailboxes,
  getEmailChannel,
  pollRepeatedly,
  receiveEmail,
  sendEmailReply,
} from '../../support/backend/email';

afterEach(deleteTestMailboxes);

const CONNECTED = { state: 'connected', lastError: null };

it('stays connected after one IMAP timeout, and releases the lease', async () => {
  const workspace = await createEmailWorkspace();
  await updateMailbox(workspace.address, { imapFault: 'stall' });

  await pollMailbox(workspace.id, 200);

  const mailbox = await getMailboxReference(workspace.id).get();
  expect(mailbox.data()).toMatchObject({ failureCount: 1, lease: null });
  expect(await getEmailChannel(workspace)).toMatchObject(CONNECTED);
});

describe.each([
  ['imap_unreachable', { imapFault: 'unavailable' }],
  ['imap_authentication_failed', { password: 'changed' }],
] as const)('%s', (lastError, fault) => {
  const persistentCount = PERSISTENT_FAILURE_COUNTS[lastError];
  let workspace;

  beforeEach(async () => {
    workspace = await createEmailWorkspace();
    await updateMailbox(workspace.address, fault);
  });

  it(`is not reported before ${persistentCount} failed polls`, async () => {
    await pollRepeatedly(workspace, persistentCount - 1);

    expect(await getEmailChannel(workspace)).toMatchObject(CONNECTED);
  });

  it(`is reported from ${persistentCount} failed polls until a successful one`, async () => {
    await pollRepeatedly(workspace, persistentCount);
    expect(await getEmailChannel(workspace)).toMatchObject({ state: 'error', lastError });

    await updateMailbox(workspace.address, {
      imapFault: null,
      password: workspace.account.password,
    });
    await pollMailbox(workspace.id);
    expect(await getEmailChannel(workspace)).toMatchObject(CONNECTED);
  });
});

it('does not add up failures that have a successful poll between them', async () => {
  const workspace = await createEmailWorkspace();

  for (const password of ['changed', workspace.account.password, 'changed']) {
    await updateMailbox(workspace.address, { password });
    await pollMailbox(workspace.id);
  }

  expect(await getEmailChannel(workspace)).toMatchObject(CONNECTED);
});

it('stays connected after one failed poll and one refused login', async () => {
  const workspace = await createEmailWorkspace();

  for (const fault of [{ imapFault: 'unavailable' }, { password: 'changed' }] as const) {
    await updateMailbox(workspace.address, fault);
    await pollMailbox(workspace.id);
  }

  expect(await getEmailChannel(workspace)).toMatchObject(CONNECTED);
});

it('keeps the error of a refused SMTP login until that login works again', async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  await updateMailbox(workspace.address, {
    smtpFault: { stage: 'login', response: '535 5.7.8 SMTP access is disabled' },
  });
  await sendEmailReply(workspace);
  await pollMailbox(workspace.id);
  expect(await getEmailChannel(workspace)).toMatchObject({
    state: 'error',
    lastError: 'smtp_authentication_failed',
  });

  await updateMailbox(workspace.address, { smtpFault: null });
  await pollMailbox(workspace.id);

  expect(await getEmailChannel(workspace)).toMatchObject(CONNECTED);
});
