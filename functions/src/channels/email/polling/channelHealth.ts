import * as logger from 'firebase-functions/logger';

import { getChannels } from '../../../core/collections';
import { findDocument } from '../../../core/documents';
import { clearChannelError, reportChannelError } from '../../channelState';
import type { MailAccount } from '../mailAccount';
import { classifyConnectionError, describeError } from '../transport/connectionErrors';
import { verifySmtpLogin } from '../transport/smtpConnection';

/** Failed polls in a row that make a fault persistent. Providers also refuse single valid logins. */
export const PERSISTENT_FAILURE_COUNTS = { imap_authentication_failed: 2, imap_unreachable: 5 };

export async function reportPollFailure(
  workspaceId: string,
  error: unknown,
  failureCount: number,
): Promise<void> {
  const channelError =
    classifyConnectionError(error) === 'mail_login_refused'
      ? 'imap_authentication_failed'
      : 'imap_unreachable';
  if (failureCount >= PERSISTENT_FAILURE_COUNTS[channelError]) {
    await reportChannelError(workspaceId, 'email', channelError);
  }
}

/** Runs after a successful poll. `error` blocks sending, so only a login can show that SMTP is back. */
export async function recoverChannel(workspaceId: string, account: MailAccount): Promise<void> {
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
