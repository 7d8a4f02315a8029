import type { MailAccount } from '@/functions/src/channels/email/mailAccount';
import { saveMailAccount } from '@/functions/src/channels/email/saveMailAccount';

import { getPort, LOOPBACK_HOST } from '../backend/addresses';
import type { MailboxLogin } from '../simulators/mail/mailControlApi';
import { createMailbox, getUidValidity } from '../simulators/mail/mailSimulatorClient';

/** The settings of a mailbox in the mail simulator. They are a valid `connectEmailChannel` request. */
export function buildMailAccount(login: MailboxLogin, senderName = 'Nordlicht Shoes'): MailAccount {
  return {
    ...login,
    senderName,
    username: login.address,
    imap: { host: LOOPBACK_HOST, port: getPort('imap'), security: 'tls' },
    smtp: { host: LOOPBACK_HOST, port: getPort('smtp'), security: 'tls' },
  };
}

/** Creates an empty mailbox in the mail simulator, by default under a new address, and connects it. */
export async function connectEmailChannel(
  workspaceId: string,
  options: Partial<MailboxLogin> & { senderName?: string } = {},
): Promise<MailAccount> {
  const account = buildMailAccount(await createMailbox(options), options.senderName);
  const uidValidity = await getUidValidity(account.address);
  await saveMailAccount(workspaceId, account, { uidValidity, highestUid: 0 });
  return account;
}
