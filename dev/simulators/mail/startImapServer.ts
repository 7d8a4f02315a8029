import imapkit, { type IMAPServer, type ScriptContext, type ScriptRule } from 'imapkit';

import type { ImapFault, SimulatedMailboxes } from './mailControlApi';
import { getPort, LOOPBACK_HOST } from '../../backend/addresses';
import type { TlsCredentials } from '../../backend/tlsCertificate';

/** Not "Sent": a client has to find it by its attribute. */
export const SENT_MAILBOX_PATH = 'Postausgang 1';

function createFaultRules(mailboxes: SimulatedMailboxes): ScriptRule[] {
  const hasFault = (fault: ImapFault) => (context: ScriptContext) =>
    mailboxes.get(context.user ?? '')?.imapFault === fault;
  const fetchesDamagedMail = ({ user, data }: ScriptContext): boolean => {
    const uidRanges = /FETCH (\S+) .*BODY/.exec(data)?.[1]?.split(',') ?? [];
    return uidRanges.some((range) => {
      const [firstUid = 0, lastUid = firstUid] = range.split(':').map(Number);
      const damagedUids = mailboxes.get(user ?? '')?.damagedUids ?? [];
      return damagedUids.some((uid) => uid >= firstUid && uid <= lastUid);
    });
  };
  const onOpen: ScriptRule = { on: 'command', command: ['SELECT', 'EXAMINE'] };
  return [
    { ...onOpen, when: hasFault('unavailable'), send: '$TAG NO [UNAVAILABLE] Try later\r\n' },
    { ...onOpen, when: hasFault('disconnect'), close: true },
    { ...onOpen, when: hasFault('stall'), drop: true },
    {
      on: 'command',
      command: 'APPEND',
      when: hasFault('append_refused'),
      send: '$TAG NO [OVERQUOTA] Mailbox is full\r\n',
    },
    {
      on: 'command',
      command: 'UID FETCH',
      when: (context) => hasFault('fetch_refused')(context) && fetchesDamagedMail(context),
      send: '$TAG NO [CORRUPTION] Some messages could not be fetched\r\n',
    },
    { on: 'command', command: 'UID FETCH', when: fetchesDamagedMail, close: true },
  ];
}

export async function startImapServer(
  mailboxes: SimulatedMailboxes,
  credentials: TlsCredentials,
): Promise<IMAPServer> {
  const server = imapkit({
    secureConnection: true,
    credentials,
    plugins: ['ID', 'SASL-IR', 'AUTH-PLAIN', 'NAMESPACE', 'SPECIAL-USE', 'UIDPLUS', 'LITERAL+'],
    users: {},
    storage: {
      INBOX: {},
      '': { separator: '/', folders: { [SENT_MAILBOX_PATH]: { 'special-use': '\\Sent' } } },
    },
    script: createFaultRules(mailboxes),
  });
  await server.start(getPort('imap'), LOOPBACK_HOST);
  return server;
}
