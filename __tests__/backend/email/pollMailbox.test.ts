import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { buildMailAccount } from '@/dev/seed/connectEmailChannel';
import {
  createMailbox,
  deliverRawMail,
  resetUidValidity,
  updateMailbox,
} from '@/dev/simulators/mail/mailSimulatorClient';
import { connectEmailChannel } from '@/functions/src/channels/email';
import { PERSISTENT_FAILURE_COUNTS } from '@/functions/src/channels/email/polling/channelHealth';
import {
  acquireLease,
  getMailboxReference,
} from '@/functions/src/channels/email/polling/mailboxState';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';
import { pollMatchingMailboxes } from '@/functions/src/channels/email/polling/pollMailboxes';
import { firestore } from '@/functions/src/core/firebaseAdmin';
import { getIdentityReference } from '@/functions/src/routing/identityIndex';

import { callFunction } from '../../support/backend/callables';
import {
  createEmailWorkspace,
  deleteTestMailboxes,
  getEmailChannel,
  pollRepeatedly,
  receiveEmail,
  receiveRawEmails,
} from '../../support/backend/email';
import { listBodies, listConversations, listMessages } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildMime } from '../../support/mime';
import { waitUntil } from '../../support/waitUntil';

afterEach(deleteTestMailboxes);

async function deliverNumberedMails(address: string, mailCount: number, senderCount: number) {
  for (let index = 0; index < mailCount; index += 1) {
    const From = `customer${index % senderCount}@example.test`;
    await deliverRawMail(address, buildMime({ From }, String(index)));
  }
}

it('imports a mail that was read in another client before the poll', async () => {
  const workspace = await createEmailWorkspace();

  await receiveEmail(workspace, { text: 'Seen', isSeen: true });

  expect(await listBodies(workspace)).toEqual(['Seen']);
});

it('imports mail while the subscription gate is closed', async () => {
  const workspace = await createEmailWorkspace({ subscriptionStatus: 'canceled' });

  await receiveEmail(workspace, { text: 'Still stored' });

  expect(await listBodies(workspace)).toEqual(['Still stored']);
});

it('stores mails with a bad Date, a bad From or no Message-ID exactly once', async () => {
  const workspace = await createEmailWorkspace();
  await receiveRawEmails(
    workspace,
    buildMime({ Date: 'gestern', 'Message-ID': '<1@example.test>' }),
    buildMime({ From: '<<Mara', 'Message-ID': '<2@example.test>' }),
    buildMime({}, 'First without id'),
    buildMime({}, 'Second without id'),
    buildMime({ 'Message-ID': '<5@example.test>' }),
  );
  expect(await listMessages(workspace)).toHaveLength(5);

  await pollMailbox(workspace.id);
  await resetUidValidity(workspace.address);
  await pollMailbox(workspace.id);

  expect(await listMessages(workspace)).toHaveLength(5);
});

it('imports all 60 mails that arrive during an outage in which UIDVALIDITY changes', async () => {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  await updateMailbox(workspace.address, { imapFault: 'disconnect' });
  await deliverNumberedMails(workspace.address, 60, 20);
  await pollMailbox(workspace.id);
  await resetUidValidity(workspace.address);

  await updateMailbox(workspace.address, { imapFault: null });
  await pollMailbox(workspace.id);

  expect(await listMessages(workspace)).toHaveLength(61);
});

it('leaves out the mail from before the connection, also after UIDVALIDITY changes', async () => {
  const workspace = await createTestWorkspace();
  const login = await createMailbox();
  const receivedAt = subHours(Date.now(), 1).getTime();
  await deliverRawMail(login.address, buildMime({}, 'Old'), { receivedAt });
  await callFunction(connectEmailChannel, workspace.admin, buildMailAccount(login));
  await pollMailbox(workspace.id);

  await deliverRawMail(login.address, buildMime({}, 'New'));
  await resetUidValidity(login.address);
  await pollMailbox(workspace.id);
  await pollMailbox(workspace.id);

  expect(await listBodies(workspace)).toEqual(['New']);
});

it('dates a mail by its arrival in the mailbox, not by its Date header', async () => {
  const workspace = await createEmailWorkspace();
  const receivedAt = subDays(Date.now(), 3).setMilliseconds(999);
  const source = buildMime({ Date: 'Thu, 1 Jan 2099 00:00:00 +0000' });

  await deliverRawMail(workspace.address, source, { receivedAt });
  await pollMailbox(workspace.id);

  expect(await listMessages(workspace)).toMatchObject([{ createdAt: receivedAt }]);
});

it('stores each mail once and in order when polls overlap', async () => {
  const workspace = await createEmailWorkspace();
  await deliverNumberedMails(workspace.address, 4, 1);

  await Promise.all([1, 2, 3].map(() => pollMailbox(workspace.id)));

  expect(await listBodies(workspace)).toEqual(['0', '1', '2', '3']);
  expect(await listConversations(workspace)).toMatchObject([{ unreadCount: 4 }]);
});

it('skips a leased mailbox until the lease of a crashed poll has expired', async () => {
  const workspace = await createEmailWorkspace();
  await acquireLease(workspace.id, 60_000);
  await receiveEmail(workspace);
  expect(await listMessages(workspace)).toHaveLength(0);

  await getMailboxReference(workspace.id).update({ 'lease.expiresAt': Date.now() });
  await pollMailbox(workspace.id);

  expect(await listMessages(workspace)).toHaveLength(1);
});

it('imports the mails around one that the server cannot return, and that one later', async () => {
  const workspace = await createEmailWorkspace();
  await deliverNumberedMails(workspace.address, 3, 1);
  await updateMailbox(workspace.address, { damagedUids: [2], imapFault: 'fetch_refused' });
  await pollMailbox(workspace.id);
  expect(await listBodies(workspace)).toEqual(['0', '2']);

  await updateMailbox(workspace.address, { damagedUids: [] });
  await pollMailbox(workspace.id);

  expect((await listBodies(workspace)).sort()).toEqual(['0', '1', '2']);
});

it('imports the other mails and stays connected while one mail ends every connection', async () => {
  const workspace = await createEmailWorkspace();
  await deliverNumberedMails(workspace.address, 3, 1);
  await updateMailbox(workspace.address, { damagedUids: [2] });
  await pollRepeatedly(workspace, PERSISTENT_FAILURE_COUNTS.imap_unreachable);

  await receiveEmail(workspace, { text: '3' });

  expect((await listBodies(workspace)).sort()).toEqual(['0', '2', '3']);
  expect(await getEmailChannel(workspace)).toMatchObject({ state: 'connected' });
  const mailbox = await getMailboxReference(workspace.id).get();
  expect(mailbox.data()).toMatchObject({ cursor: { retryUids: [2] } });
});

it('imports the mail after one that cannot be stored, and that one later', async () => {
  const workspace = await createEmailWorkspace();
  const danglingIdentity = getIdentityReference(workspace.id, CUSTOMER_EMAIL);
  await danglingIdentity.set({ address: CUSTOMER_EMAIL, contactId: 'missing' });
  const otherMail = buildMime({ From: 'lena@example.test' }, 'Second');
  await receiveRawEmails(workspace, buildMime({}, 'First'), otherMail);
  expect(await listBodies(workspace)).toEqual(['Second']);

  await danglingIdentity.delete();
  await pollMailbox(workspace.id);

  expect((await listBodies(workspace)).sort()).toEqual(['First', 'Second']);
});

it('imports from one mailbox while an earlier one stalls', async () => {
  const workspaces = await Promise.all([createEmailWorkspace(), createEmailWorkspace()]);
  const [stalled, healthy] = workspaces.sort((first, second) => (first.id < second.id ? -1 : 1));
  await updateMailbox(stalled.address, { imapFault: 'stall' });
  await deliverRawMail(healthy.address, buildMime());

  const job = pollMatchingMailboxes(
    firestore.collectionGroup('mailboxes').where('workspaceId', 'in', [stalled.id, healthy.id]),
  );

  await waitUntil(async () => expect(await listMessages(healthy)).toHaveLength(1));
  await updateMailbox(stalled.address, { imapFault: null });
  await job;
});
