import { promisify } from 'node:util';

import type SMTPConnection from 'nodemailer/lib/smtp-connection';

import { resolveMailHost } from './resolveMailHost';
import { runSession, SOCKET_TIMEOUTS } from './timeouts';
import type { MailAccount } from '../mailAccount';

const LOGIN_TIMEOUT_MS = 20_000;

/** Runs `operation` on a logged-in, encrypted connection that lasts at most `timeoutMs`. */
export async function withSmtpConnection(
  account: MailAccount,
  timeoutMs: number,
  operation: (connection: SMTPConnection) => Promise<unknown>,
): Promise<void> {
  const { host, port, security } = account.smtp;
  const { default: Connection } = await import('nodemailer/lib/smtp-connection');
  const connection = new Connection({
    ...(await resolveMailHost(host)),
    ...SOCKET_TIMEOUTS,
    port,
    secure: security === 'tls',
    requireTLS: true,
  });
  try {
    await runSession(connection, timeoutMs, async () => {
      const credentials = { user: account.username, pass: account.password };
      await promisify(connection.connect.bind(connection))();
      await promisify(connection.login.bind(connection))(credentials);
      await operation(connection);
      connection.quit();
    });
  } finally {
    connection.close();
  }
}

export function verifySmtpLogin(account: MailAccount): Promise<void> {
  return withSmtpConnection(account, LOGIN_TIMEOUT_MS, () => Promise.resolve());
}
