import * as logger from 'firebase-functions/logger';
import type { ImapFlow } from 'imapflow';

import type { ComposedEmail } from './composeEmail';
import type { MailAccount } from '../mailAccount';
import { describeError } from '../transport/connectionErrors';
import { withImapConnection } from '../transport/imapConnection';

const BASE_TIMEOUT_MS = 5000;
const MIN_UPLOAD_BYTES_PER_MS = 1500;

async function appendToSentMailbox(client: ImapFlow, email: ComposedEmail): Promise<void> {
  // Gmail files the copy itself, but not always before the search below.
  if (client.capabilities.has('X-GM-EXT-1')) {
    return;
  }
  const mailboxes = await client.list();
  const { path } =
    mailboxes.find((mailbox) => mailbox.specialUse === '\\Sent') ??
    (await client.mailboxCreate('Sent'));
  await client.mailboxOpen(path);
  const copies = await client.search({ header: { 'message-id': email.messageId } });
  if (!copies || copies.length === 0) {
    await client.append(path, email.source, ['\\Seen']);
  }
}

/** Shows the reply in the shop's other mail clients. The mail is already sent, so this never throws. */
export async function saveSentCopy(account: MailAccount, email: ComposedEmail): Promise<void> {
  const timeoutMs = BASE_TIMEOUT_MS + Math.ceil(email.source.length / MIN_UPLOAD_BYTES_PER_MS);
  try {
    await withImapConnection(account, timeoutMs, (client) => appendToSentMailbox(client, email));
  } catch (error) {
    logger.warn(`No copy of ${email.messageId} in the Sent mailbox: ${describeError(error)}`);
  }
}
