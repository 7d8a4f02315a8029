import { EventEmitter, once } from 'node:events';

import { deliverRawMail } from '@/dev/simulators/mail/mailSimulatorClient';
import {
  downloadMails,
  MAX_DOWNLOAD_BYTES,
  openInbox,
} from '@/functions/src/channels/email/polling/fetchMail';
import {
  limitLargeDownloads,
  MAX_LARGE_DOWNLOAD_COUNT,
} from '@/functions/src/channels/email/polling/importDownload';
import { importNewMail } from '@/functions/src/channels/email/polling/importNewMail';
import { getMailboxReference } from '@/functions/src/channels/email/polling/mailboxState';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';
import { withImapConnection } from '@/functions/src/channels/email/transport/imapConnection';
import { requireDocument } from '@/functions/src/core/documents';

import {
  createEmailWorkspace,
  deleteTestMailboxes,
  receiveRawEmails,
} from '../../support/backend/email';
import { listBodies } from '../../support/backend/records';
import { buildMime, buildMimePart, buildMultipart } from '../../support/mime';

const SESSION_TIMEOUT_MS = 30_000;

let workspace;

beforeEach(async () => {
  workspace = await createEmailWorkspace();
});

afterEach(deleteTestMailboxes);

/** The padding is a MIME epilogue, which is downloaded but not stored. */
function buildPaddedMail(text: string, paddingBytes: number) {
  const part = buildMimePart({ 'Content-Type': 'text/plain' }, text);
  return (
    buildMultipart('multipart/mixed', [part]) +
    `${'x'.repeat(1022)}\r\n`.repeat(paddingBytes / 1024)
  );
}

async function listSortedBodies() {
  return (await listBodies(workspace)).sort();
}

it('ends a poll after the download during which stopAt passed', async () => {
  const { id: workspaceId, account } = workspace;
  await deliverRawMail(workspace.address, buildMime({}, 'Small'));
  await deliverRawMail(workspace.address, buildPaddedMail('Large', MAX_DOWNLOAD_BYTES));
  const { data: mailbox } = await requireDocument(getMailboxReference(workspaceId));
  const options = { stopAt: 0, saveCursor: () => Promise.resolve(true) };

  const cursor = await withImapConnection(account, SESSION_TIMEOUT_MS, (client) =>
    importNewMail({ workspaceId, account, client }, mailbox.cursor, options),
  );

  expect(cursor).toMatchObject({ lastUid: 1, retryUids: [] });
  expect(await listSortedBodies()).toEqual(['Small']);
});

it('defers a large mail while other mailboxes exhaust limitLargeDownloads', async () => {
  const otherServers = new EventEmitter();
  const otherDownloads = Array.from({ length: MAX_LARGE_DOWNLOAD_COUNT }, () =>
    limitLargeDownloads(() => once(otherServers, 'end')),
  );
  const largeMail = buildPaddedMail('Large', MAX_DOWNLOAD_BYTES);
  await receiveRawEmails(workspace, largeMail, buildMime({}, 'Small'));
  expect(await listSortedBodies()).toEqual(['Small']);

  otherServers.emit('end');
  await Promise.all(otherDownloads);
  await pollMailbox(workspace.id);

  expect(await listSortedBodies()).toEqual(['Large', 'Small']);
});

it('aborts a download that is far larger than its announced size', async () => {
  await deliverRawMail(workspace.address, buildPaddedMail('Large', 2 * MAX_DOWNLOAD_BYTES));

  const download = withImapConnection(workspace.account, SESSION_TIMEOUT_MS, async (client) => {
    await openInbox(client);
    await downloadMails(client, [{ uid: 1, sizeBytes: 1, receivedAt: 0, headerOnlyReason: null }]);
  });

  await expect(download).rejects.toThrow('announcedBytes 1');
});
