import type { ImapFlow } from 'imapflow';

import { resolveMailHost } from './resolveMailHost';
import { runSession, SOCKET_TIMEOUTS } from './timeouts';
import { MAX_EMAIL_BYTES } from '../limits';
import type { MailAccount } from '../mailAccount';

/** Runs `operation` on a logged-in, encrypted connection that lasts at most `timeoutMs`. */
export async function withImapConnection<T>(
  account: MailAccount,
  timeoutMs: number,
  operation: (client: ImapFlow) => Promise<T>,
): Promise<T> {
  const { host, port, security } = account.imap;
  const imapflow = await import('imapflow');
  const client = new imapflow.ImapFlow({
    ...(await resolveMailHost(host)),
    ...SOCKET_TIMEOUTS,
    port,
    secure: security === 'tls',
    doSTARTTLS: security === 'starttls',
    auth: { user: account.username, pass: account.password },
    // Some servers only estimate the size that they announce for a mail.
    maxLiteralSize: 2 * MAX_EMAIL_BYTES,
    disableAutoIdle: true,
    logger: false,
  });
  try {
    return await runSession(client, timeoutMs, async () => {
      await client.connect();
      const result = await operation(client);
      await client.logout();
      return result;
    });
  } finally {
    client.close();
  }
}
