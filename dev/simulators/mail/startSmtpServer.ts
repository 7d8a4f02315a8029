import { once } from 'node:events';
import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerSession } from 'smtp-server';

import type { SimulatedMailbox, SimulatedMailboxes, SmtpFault, Submission } from './mailControlApi';
import { getPort, LOOPBACK_HOST } from '../../backend/addresses';
import type { TlsCredentials } from '../../backend/tlsCertificate';

/** Holds 25 MB of attachments in base64. */
const MAX_MESSAGE_BYTES = 36 * 1024 * 1024;

const socketsBySessionId = new Map<string, Socket>();

function createRefusal(response: string): Error {
  return Object.assign(new Error(response.slice(4)), {
    responseCode: Number(response.slice(0, 3)),
  });
}

function consumeFault(
  mailbox: SimulatedMailbox | undefined,
  stage: SmtpFault['stage'],
): SmtpFault | null {
  const fault = mailbox?.smtpFault;
  if (mailbox === undefined || fault?.stage !== stage) {
    return null;
  }
  if (fault.count !== undefined) {
    mailbox.smtpFault = fault.count > 1 ? { ...fault, count: fault.count - 1 } : null;
  }
  return fault;
}

function applyFault(fault: SmtpFault | null, session: SMTPServerSession): Error | null {
  if (fault?.response === null) {
    socketsBySessionId.get(session.id)?.destroy();
  }
  return fault?.response ? createRefusal(fault.response) : null;
}

function createSubmission({ envelope }: SMTPServerSession, source: Buffer): Submission {
  return {
    recipients: envelope.rcptTo.map(({ address }) => address),
    envelopeId: envelope.dsn?.envid ?? null,
    notify: envelope.rcptTo[0]?.dsn?.notify ?? [],
    sentAt: Date.now(),
    sourceBase64: source.toString('base64'),
  };
}

/** Like a real provider, it requires a login and refuses a sender other than the account. */
export async function startSmtpServer(
  mailboxes: SimulatedMailboxes,
  credentials: TlsCredentials,
): Promise<void> {
  const server = new SMTPServer({
    ...credentials,
    secure: true,
    size: MAX_MESSAGE_BYTES,
    hideDSN: false,
    disableReverseLookup: true,
    onSecure: (socket, session, callback) => {
      socketsBySessionId.set(session.id, socket);
      callback();
    },
    onClose: (session) => socketsBySessionId.delete(session.id),
    onAuth: ({ username = '', password }, session, callback) => {
      const mailbox = mailboxes.get(username);
      const refusal =
        mailbox !== undefined && mailbox.password === password
          ? applyFault(consumeFault(mailbox, 'login'), session)
          : createRefusal('535 5.7.8 Authentication credentials invalid');
      callback(refusal, { user: username });
    },
    onMailFrom: ({ address }, session, callback) =>
      callback(address === session.user ? null : createRefusal('550 5.7.1 Sender not allowed')),
    onRcptTo: (_recipient, session, callback) =>
      callback(applyFault(consumeFault(mailboxes.get(String(session.user)), 'recipient'), session)),
    onData: (stream, session, callback) => {
      buffer(stream).then((source) => {
        if (stream.sizeExceeded) {
          callback(createRefusal('552 5.3.4 Message too big'));
          return;
        }
        const mailbox = mailboxes.get(String(session.user));
        const refusal = applyFault(consumeFault(mailbox, 'data'), session);
        if (refusal === null) {
          mailbox?.submissions.push(createSubmission(session, source));
        }
        callback(refusal);
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`SMTP simulator: ${error.message}`));
  await once(server.listen(getPort('smtp'), LOOPBACK_HOST), 'listening');
}
