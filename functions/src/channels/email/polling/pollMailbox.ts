import * as logger from 'firebase-functions/logger';

import { recordPollFailure, recoverEmailChannel } from './channelHealth';
import { importNewMail } from './importNewMail';
import type { MailboxCursor } from './mailboxCursor';
import { acquireLease, NO_FAILURES, updateLeasedMailbox } from './mailboxState';
import { findMailAccount } from '../mailAccount';
import { describeError } from '../transport/connectionErrors';
import { withImapConnection } from '../transport/imapConnection';

const POLL_TIMEOUT_MS = 180_000;
const LEASE_MARGIN_MS = 30_000;

/**
 * Imports a workspace's new mail, also while its subscription gate is closed, and keeps the
 * channel's state true. It does nothing while another poll holds the mailbox.
 */
export async function pollMailbox(workspaceId: string, timeoutMs = POLL_TIMEOUT_MS): Promise<void> {
  const leased = await acquireLease(workspaceId, timeoutMs + LEASE_MARGIN_MS);
  const account = leased && (await findMailAccount(workspaceId));
  if (leased === null || account === null) {
    return;
  }
  // The last download has half of the time to finish.
  const stopAt = Date.now() + timeoutMs / 2;
  let downloadCount = 0;
  const saveCursor = async (cursor: MailboxCursor): Promise<boolean> => {
    downloadCount += 1;
    return (await updateLeasedMailbox(leased, { cursor })) !== null;
  };
  try {
    const cursor = await withImapConnection(account, timeoutMs, (client) =>
      importNewMail({ workspaceId, account, client }, leased.cursor, { stopAt, saveCursor }),
    );
    await updateLeasedMailbox(leased, { cursor, lease: null, ...NO_FAILURES });
  } catch (error) {
    logger.warn(
      `Poll of ${workspaceId} failed at downloadCount ${downloadCount}: ${describeError(error)}`,
    );
    if (downloadCount === 0) {
      await recordPollFailure(leased, error);
      return;
    }
    // The account works. Dovecot, for one, disconnects on every FETCH of a damaged mail.
    await updateLeasedMailbox(leased, { lease: null, ...NO_FAILURES });
  }
  await recoverEmailChannel(workspaceId, account);
}
