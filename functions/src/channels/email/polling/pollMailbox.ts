import * as logger from 'firebase-functions/logger';

import { recoverChannel, reportPollFailure } from './channelHealth';
import { importNewMail } from './importNewMail';
import { acquireLease, updateLeasedMailbox, type MailboxState } from './mailboxState';
import { findMailAccount } from '../mailAccount';
import { describeError } from '../transport/connectionErrors';
import { withImapConnection } from '../transport/imapConnection';

const POLL_TIMEOUT_MS = 180_000;
const LEASE_MARGIN_MS = 30_000;

async function recordFailure(leased: MailboxState, error: unknown): Promise<void> {
  const { workspaceId } = leased;
  const failureCount = leased.failureCount + 1;
  logger.warn(
    `Poll of ${workspaceId} failed (failureCount ${failureCount}): ${describeError(error)}`,
  );
  if ((await updateLeasedMailbox(leased, { lease: null, failureCount })) !== null) {
    await reportPollFailure(workspaceId, error, failureCount);
  }
}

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
  // The last batch has half of the time to finish.
  const stopAt = Date.now() + timeoutMs / 2;
  try {
    const cursor = await withImapConnection(account, timeoutMs, (client) =>
      importNewMail({ workspaceId, account, client }, leased, stopAt),
    );
    await updateLeasedMailbox(leased, { cursor, lease: null, failureCount: 0 });
  } catch (error) {
    await recordFailure(leased, error);
    return;
  }
  await recoverChannel(workspaceId, account);
}
