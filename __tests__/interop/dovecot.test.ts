import { randomBytes } from 'node:crypto';

import { subHours } from 'date-fns/subHours';

import { generateTlsCredentials, readTlsCredentials } from '@/dev/backend/tlsCertificate';
import { buildMailAccount } from '@/dev/seed/connectEmailChannel';
import { createMailbox } from '@/dev/simulators/mail/mailSimulatorClient';
import type { MailSecurity } from '@/domain/models/emailSettings';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';
import { connectEmailChannel } from '@/functions/src/channels/email';
import { MAX_EMAIL_BYTES } from '@/functions/src/channels/email/limits';
import type { MailAccount } from '@/functions/src/channels/email/mailAccount';
import { composeEmail } from '@/functions/src/channels/email/outbound/composeEmail';
import { saveSentCopy } from '@/functions/src/channels/email/outbound/saveSentCopy';
import { openInbox } from '@/functions/src/channels/email/polling/fetchMail';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';
import { withImapConnection } from '@/functions/src/channels/email/transport/imapConnection';

import { buildRefusal, callFunction } from '../support/backend/callables';
import { listMessages } from '../support/backend/records';
import { createTestWorkspace } from '../support/backend/workspaces';
import { startDovecot, type Dovecot } from '../support/interop/dovecot';
import { buildEmailDraft, buildMime } from '../support/mime';

const TIMEOUT_MS = 30_000;

let dovecot: Dovecot;

/** IMAP is Dovecot; SMTP is the simulator. */
async function createAccount(security: MailSecurity = 'tls', server = dovecot) {
  const account = buildMailAccount(await createMailbox());
  return { ...account, imap: { ...account.imap, security, port: server.ports[security] } };
}

async function connectWorkspace(account: MailAccount) {
  const workspace = await createTestWorkspace();
  await callFunction(connectEmailChannel, workspace.admin, account);
  return workspace;
}

function appendMails(account: MailAccount, sources: string[], receivedAt?: Date) {
  return withImapConnection(account, TIMEOUT_MS, async (client) => {
    for (const source of sources) {
      await client.append('INBOX', source, [], receivedAt);
    }
  });
}

function fetchMails(account: MailAccount, mailboxPath: string) {
  return withImapConnection(account, TIMEOUT_MS, async (client) => {
    await client.mailboxOpen(mailboxPath, { readOnly: true });
    return client.fetchAll('1:*', { flags: true, envelope: true });
  });
}

async function pollMessages(workspace: { id: string }) {
  await pollMailbox(workspace.id);
  return listMessages(workspace);
}

beforeAll(async () => {
  dovecot = await startDovecot(await readTlsCredentials());
});

afterAll(() => dovecot.stop());

it.each(['tls', 'starttls'] as const)('imports only new mail, once, over %s', async (security) => {
  const account = await createAccount(security);
  await appendMails(account, [buildMime({}, 'Old')]);
  const workspace = await connectWorkspace(account);
  expect(await pollMessages(workspace)).toEqual([]);

  await appendMails(account, [buildMime({}, 'Grüße')]);
  await pollMailbox(workspace.id);

  expect(await pollMessages(workspace)).toMatchObject([{ body: 'Grüße' }]);
});

it('leaves an imported mail unread in the mailbox', async () => {
  const account = await createAccount();
  const workspace = await connectWorkspace(account);
  await appendMails(account, [buildMime()]);

  expect(await pollMessages(workspace)).toHaveLength(1);

  const [mail] = await fetchMails(account, 'INBOX');
  expect(mail.flags?.has('\\Seen')).toBe(false);
});

it('imports more than one batch across the UID gaps of deleted mails', async () => {
  const account = await createAccount();
  const workspace = await connectWorkspace(account);
  const sources = Array.from({ length: 110 }, (_, index) => buildMime({ From: `${index}@x.test` }));
  await appendMails(account, sources);
  await withImapConnection(account, TIMEOUT_MS, async (client) => {
    await client.mailboxOpen('INBOX');
    await client.messageDelete('1,50:52,110');
  });

  expect(await pollMessages(workspace)).toHaveLength(105);
});

it('neither loses nor doubles a mail when UIDVALIDITY changes', async () => {
  const account = await createAccount();
  await appendMails(account, [buildMime({}, 'Old')], subHours(Date.now(), 1));
  const workspace = await connectWorkspace(account);
  await appendMails(account, [buildMime({}, 'First')]);
  await pollMailbox(workspace.id);
  const inboxBefore = await withImapConnection(account, TIMEOUT_MS, openInbox);

  await dovecot.deleteIndexFiles(account.username);
  await appendMails(account, [buildMime({}, 'Second')]);

  const inboxAfter = await withImapConnection(account, TIMEOUT_MS, openInbox);
  expect(inboxAfter.uidValidity).not.toBe(inboxBefore.uidValidity);
  expect(await pollMessages(workspace)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

it('imports a large attachment whole, and only the header of an oversized mail', async () => {
  const account = await createAccount();
  const workspace = await connectWorkspace(account);
  const bytes = randomBytes(5_000_000);
  const headers = { 'Content-Type': 'application/pdf', 'Content-Transfer-Encoding': 'base64' };
  await appendMails(account, [
    buildMime(headers, bytes.toString('base64').replace(/.{76}/g, '$&\r\n')),
    buildMime().padEnd(MAX_EMAIL_BYTES + 1, 'x'),
  ]);

  const [large, oversized] = await pollMessages(workspace);

  const storedBytes = await attachmentStore.readBytes(
    workspace.id,
    large.attachments[0].id,
    'original',
  );
  expect(storedBytes.equals(bytes)).toBe(true);
  expect(oversized).toMatchObject({
    subject: 'Order 10517',
    content: { noticeType: 'email_too_large' },
  });
});

it('files one copy in a localized Sent mailbox below a namespace prefix', async () => {
  const account = await createAccount();
  const email = await composeEmail(account, buildEmailDraft());

  await saveSentCopy(account, email);
  await saveSentCopy(account, email);

  expect(await fetchMails(account, 'INBOX.Gesendete Objekte')).toMatchObject([
    { envelope: { messageId: email.messageId } },
  ]);
});

it('names a wrong password', async () => {
  const account = { ...(await createAccount()), password: 'wrong' };

  await expect(connectWorkspace(account)).rejects.toMatchObject(
    buildRefusal('mail_login_refused', { protocol: 'IMAP' }),
  );
});

it.each([
  ['starttls', 'no TLS', () => null],
  ['starttls', 'an untrusted certificate', generateTlsCredentials],
  ['tls', 'an untrusted certificate', generateTlsCredentials],
] as const)('refuses %s to a server with %s', async (security, _fault, getCredentials) => {
  const server = await startDovecot(await getCredentials());
  const account = await createAccount(security, server);

  await expect(connectWorkspace(account).finally(() => server.stop())).rejects.toMatchObject(
    buildRefusal('mail_tls_failed', { protocol: 'IMAP' }),
  );
});
