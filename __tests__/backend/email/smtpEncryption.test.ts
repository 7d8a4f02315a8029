import { once } from 'node:events';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { z } from 'zod';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';
import { generateTlsCredentials, readTlsCredentials } from '@/dev/backend/tlsCertificate';
import { buildMailAccount } from '@/dev/seed/connectEmailChannel';
import { classifyConnectionError } from '@/functions/src/channels/email/transport/connectionErrors';
import { verifySmtpLogin } from '@/functions/src/channels/email/transport/smtpConnection';

/** Logs in with STARTTLS to a server that would also take a password in plain text. */
async function attemptLogin(serverOptions: SMTPServerOptions) {
  const logins: { isEncrypted: boolean }[] = [];
  const server = new SMTPServer({
    ...(await readTlsCredentials()),
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username }, session, callback) => {
      logins.push({ isEncrypted: session.secure });
      callback(null, { user: username });
    },
    ...serverOptions,
  });
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  // The server reports a handshake that the client breaks off as an error.
  server.on('error', () => listener.close());
  const { port } = z.object({ port: z.number() }).parse(listener.address());

  const errorCode = await verifySmtpLogin({
    ...buildMailAccount({ address: 'hello@nordlicht.example', password: 'secret' }),
    smtp: { host: LOOPBACK_HOST, port, security: 'starttls' },
  }).then(() => null, classifyConnectionError);
  listener.close();
  return { errorCode, logins };
}

it('upgrades with STARTTLS before it logs in', async () => {
  expect(await attemptLogin({})).toEqual({ errorCode: null, logins: [{ isEncrypted: true }] });
});

it.each([
  ['without STARTTLS', () => ({ disabledCommands: ['STARTTLS'] })],
  ['with an untrusted certificate', generateTlsCredentials],
])('sends no password to a server %s', async (_fault, getServerOptions) => {
  expect(await attemptLogin(await getServerOptions())).toEqual({
    errorCode: 'mail_tls_failed',
    logins: [],
  });
});
