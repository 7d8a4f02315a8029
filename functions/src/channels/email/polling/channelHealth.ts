import * as logger from 'firebase-functions/logger';

import { updateLeasedMailbox, type MailboxState } from './mailboxState';
import { getChannels } from '../../../core/collections';
import { findDocument } from '../../../core/documents';
import { clearChannelError, reportChannelError } from '../../channelState';
import type { MailAccount } from '../mailAccount';
import { classifyConnectionError, describeError } from '../transport/connectionErrors';
import { verifySmtpLogin } from '../transport/smtpConnection';

/** Failed polls in a row that make a fault persistent. Providers also refuse single valid logins. */
export const PERSISTENT_FAILURE_COUNTS = { imap_authentication_failed: 2, imap_unreachable: 5 };

/** Ends the lease, counts the failure and puts the channel in `error` once it is persistent. */
export async function recordPollFailure(leased: MailboxState, error: unknown): Promise<void> {
  const isLoginRefused = classifyConnectionError(error) === 'mail_login_refused';
  const state = await updateLeasedMailbox(leased, {
    lease: null,
    failureCount: leased.failureCount + 1,
    refusedLoginCount: isLoginRefused ? leased.refusedLoginCount + 1 : 0,
  });
  if (state === null) {
    return;
  }
  if (state.refusedLoginCount >= PERSISTENT_FAILURE_COUNTS.imap_authentication_failed) {
    await reportChannelError(state.workspaceId, 'email', 'imap_authentication_failed');
  } else if (state.failureCount >= PERSISTENT_FAILURE_COUNTS.imap_unreachable) {
    await reportChannelError(state.workspaceId, 'email', 'imap_unreachable');
  }
}

/** Runs after a successful poll. `error` blocks sending, so only a login can show that SMTP is back. */
export async function recoverEmailChannel(
  workspaceId: string,
  account: MailAccount,
): Promise<void> {
  const channel = await findDocument(getChannels(workspaceId).doc('email'));
  const lastError = channel?.data.lastError ?? null;
  if (lastError === null) {
    return;
  }
  if (lastError === 'smtp_authentication_failed') {
    try {
      await verifySmtpLogin(account);
    } catch (error) {
      logger.warn(`SMTP login of workspace ${workspaceId} still fails: ${describeError(error)}`);
      return;
    }
  }
  await clearChannelError(workspaceId, 'email', [lastError]);
}
