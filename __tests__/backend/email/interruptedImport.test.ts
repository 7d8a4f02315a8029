import { deliverRawMail, updateMailbox } from '@/dev/simulators/mail/mailSimulatorClient';
import { MAX_INTERRUPTION_COUNT } from '@/functions/src/channels/email/polling/fetchMail';
import { getMailboxReference } from '@/functions/src/channels/email/polling/mailboxState';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';
import { storeMails } from '@/functions/src/channels/email/polling/storeMails';

import {
  createEmailWorkspace,
  deleteTestMailboxes,
  pollRepeatedly,
  receiveEmail,
} from '../../support/backend/email';
import { listBodies, listMessages } from '../../support/backend/records';
import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildMime } from '../../support/mime';

jest.mock('@/functions/src/channels/email/polling/storeMails');

const { storeMails: storeMailsUninterrupted } = jest.requireActual(
  '@/functions/src/channels/email/polling/storeMails',
);

let workspace;

// `storeMails` never rejects by itself. A rejection leaves the cursor as the end of the process does.
beforeEach(async () => {
  jest
    .mocked(storeMails)
    .mockImplementation((workspaceId, shopAddress, mails) =>
      mails.some(({ source }) => source.includes('Fatal'))
        ? Promise.reject(new Error('Simulated end of the process'))
        : storeMailsUninterrupted(workspaceId, shopAddress, mails),
    );
  workspace = await createEmailWorkspace();
  await deliverRawMail(workspace.address, buildMime({}, 'Fatal'));
});

afterEach(deleteTestMailboxes);

it('imports a later mail before it retries the interrupted one', async () => {
  await pollMailbox(workspace.id);

  await receiveEmail(workspace, { text: 'Later' });

  expect(await listBodies(workspace)).toEqual(['Later']);
});

it('imports the whole of a mail that shared the interrupted download', async () => {
  await deliverRawMail(workspace.address, buildMime({}, 'Next'));

  await pollRepeatedly(workspace, MAX_INTERRUPTION_COUNT);

  expect(await listBodies(workspace)).toEqual(['Next']);
});

it('imports the whole mail after fewer than MAX_INTERRUPTION_COUNT interruptions', async () => {
  await pollRepeatedly(workspace, MAX_INTERRUPTION_COUNT - 1);
  jest.mocked(storeMails).mockImplementation(storeMailsUninterrupted);

  await pollMailbox(workspace.id);

  expect(await listBodies(workspace)).toEqual(['Fatal']);
});

it('stores sender and subject after MAX_INTERRUPTION_COUNT interruptions', async () => {
  await pollRepeatedly(workspace, MAX_INTERRUPTION_COUNT + 1);

  expect(await listMessages(workspace)).toMatchObject([
    {
      address: CUSTOMER_EMAIL,
      subject: 'Order 10517',
      body: '',
      content: { noticeType: 'email_unreadable' },
    },
  ]);
});

it('stops retrying a mail whose header is stored', async () => {
  await pollRepeatedly(workspace, MAX_INTERRUPTION_COUNT + 1);

  const { cursor } = (await getMailboxReference(workspace.id).get()).data();
  expect([cursor.retryUids, cursor.interruptionCounts]).toEqual([[], {}]);
});

it('does not count a refused FETCH as an interruption', async () => {
  jest.mocked(storeMails).mockImplementation(storeMailsUninterrupted);
  await updateMailbox(workspace.address, { damagedUids: [1], imapFault: 'fetch_refused' });
  await pollRepeatedly(workspace, MAX_INTERRUPTION_COUNT);
  await updateMailbox(workspace.address, { damagedUids: [] });

  await pollMailbox(workspace.id);

  expect(await listBodies(workspace)).toEqual(['Fatal']);
});
