import { AppError } from '@/domain/errors';
import type { MailProtocol } from '@/domain/models/emailSettings';

import type { MailAccount } from './mailAccount';
import { openInbox, type InboxStatus } from './polling/fetchMail';
import { classifyConnectionError, describeError } from './transport/connectionErrors';
import { withImapConnection } from './transport/imapConnection';
import { verifySmtpLogin } from './transport/smtpConnection';

const IMAP_TEST_TIMEOUT_MS = 20_000;

function toServerError(account: MailAccount, protocol: MailProtocol, error: unknown): AppError {
  const { host, port } = account[protocol];
  const code = classifyConnectionError(error);
  return new AppError(code, `Test of ${protocol}://${host}:${port}: ${describeError(error)}`, {
    protocol: protocol.toUpperCase(),
    host,
    port: String(port),
  });
}

/** Logs in to both servers in turn, so that a wrong password counts as one failed login. */
export async function testMailAccount(account: MailAccount): Promise<InboxStatus> {
  const inbox = await withImapConnection(account, IMAP_TEST_TIMEOUT_MS, openInbox).catch(
    (error: unknown) => Promise.reject(toServerError(account, 'imap', error)),
  );
  await verifySmtpLogin(account).catch((error: unknown) =>
    Promise.reject(toServerError(account, 'smtp', error)),
  );
  return inbox;
}
