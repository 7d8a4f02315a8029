import express, { type Express } from 'express';
import type { Control } from 'imapkit';

import {
  deliverySchema,
  mailboxChangesSchema,
  mailboxLoginSchema,
  type SimulatedMailbox,
  type SimulatedMailboxes,
} from './mailControlApi';
import { SENT_MAILBOX_PATH, startImapServer } from './startImapServer';
import { startSmtpServer } from './startSmtpServer';
import { startHttpServer } from '../../backend/servers';
import { readTlsCredentials } from '../../backend/tlsCertificate';

function createControlApi(mailboxes: SimulatedMailboxes, imap: Control): Express {
  function requireMailbox(address: string): SimulatedMailbox {
    const mailbox = mailboxes.get(address);
    if (mailbox === undefined) {
      throw new Error(`Mailbox ${address} does not exist`);
    }
    return mailbox;
  }

  const api = express().use(express.json({ limit: '100mb' }));
  api.post('/mailboxes', (request, response) => {
    const { address, password } = mailboxLoginSchema.parse(request.body);
    if (mailboxes.has(address)) {
      imap.deleteUser(address);
    }
    imap.addUser(address, { password });
    const faults = { imapFault: null, smtpFault: null, damagedUids: [] };
    mailboxes.set(address, { ...faults, password, submissions: [] });
    response.json({});
  });
  api.patch('/mailboxes/:address', ({ params: { address }, body }, response) => {
    const wasStalled = requireMailbox(address).imapFault === 'stall';
    const mailbox = Object.assign(requireMailbox(address), mailboxChangesSchema.parse(body));
    imap.updateUser(address, { password: mailbox.password });
    if (wasStalled) {
      imap.disconnect({ user: address });
    }
    response.json({});
  });
  api.post('/mailboxes/:address/inbox', ({ params, body }, response) => {
    const { sourceBase64, receivedAt = Date.now(), isSeen = false } = deliverySchema.parse(body);
    const { uid } = imap.account(params.address).addMessage('INBOX', {
      raw: Buffer.from(sourceBase64, 'base64'),
      internaldate: new Date(receivedAt),
      flags: isSeen ? ['\\Seen'] : [],
    });
    response.json(uid);
  });
  api.get('/mailboxes/:address/uid-validity', ({ params }, response) => {
    response.json(String(imap.account(params.address).getMailbox('INBOX').uidvalidity));
  });
  api.post('/mailboxes/:address/uid-validity', ({ params }, response) => {
    response.json(imap.account(params.address).resetUidValidity('INBOX', { uids: 'shuffle' }));
  });
  api.get('/mailboxes/:address/submissions', ({ params }, response) => {
    response.json(requireMailbox(params.address).submissions);
  });
  api.get('/mailboxes/:address/sent-copies', ({ params }, response) => {
    const copies = imap.account(params.address).listMessages(SENT_MAILBOX_PATH, { raw: true });
    response.json(copies.map(({ raw }) => raw?.toString()));
  });
  return api;
}

/** A mail provider: IMAP and SMTP over TLS, and the HTTP API behind `mailSimulatorClient`. */
export async function startMailSimulator(): Promise<void> {
  const mailboxes: SimulatedMailboxes = new Map();
  const credentials = await readTlsCredentials();
  const imapServer = await startImapServer(mailboxes, credentials);
  await startSmtpServer(mailboxes, credentials);
  await startHttpServer('mailControl', createControlApi(mailboxes, imapServer.control));
}
