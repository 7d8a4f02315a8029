import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import * as logger from 'firebase-functions/logger';

import type { ComposedEmail } from './composeEmail';
import type { SendResult } from '../../../messages/channelSender';
import { classifyRejection } from '../classifyRejection';
import type { MailAccount } from '../mailAccount';
import {
  classifyConnectionError,
  describeError,
  parseMailError,
} from '../transport/connectionErrors';
import { withSmtpConnection } from '../transport/smtpConnection';

const SUBMIT_TIMEOUT_MS = 120_000;

/** Nodemailer's codes for a refused sender, recipient or content. */
const REFUSAL_CODES = ['EENVELOPE', 'EMESSAGE'];

function classifySmtpError(cause: unknown, isContentSent: boolean): SendResult {
  const { code = '', command, responseCode, message } = parseMailError(cause);
  if (REFUSAL_CODES.includes(code)) {
    const reason = classifyRejection(message);
    if (responseCode !== undefined && responseCode < 500) {
      return { outcome: 'transient', error: reason ?? 'provider_unreachable' };
    }
    const defaultReason = command === 'RCPT TO' ? 'recipient_unreachable' : 'provider_rejected';
    return { outcome: 'failed', error: reason ?? defaultReason };
  }
  if (isContentSent) {
    return { outcome: 'failed', error: 'delivery_unconfirmed' };
  }
  if (classifyConnectionError(cause) === 'mail_login_refused') {
    return {
      outcome: 'failed',
      error: 'channel_unavailable',
      channelError: 'smtp_authentication_failed',
    };
  }
  return { outcome: 'transient', error: 'provider_unreachable' };
}

/** Makes one SMTP transaction. */
export async function submitEmail(account: MailAccount, email: ComposedEmail): Promise<SendResult> {
  // Nodemailer reads the stream only after DATA, so an unread stream proves that nothing was sent.
  const content = Readable.from(email.source);
  try {
    await withSmtpConnection(account, SUBMIT_TIMEOUT_MS, (connection) =>
      promisify(connection.send.bind(connection))(email.envelope, content),
    );
    return { outcome: 'accepted', providerMessageId: email.messageId };
  } catch (error) {
    logger.warn(`Submitting ${email.messageId} failed: ${describeError(error)}`);
    return classifySmtpError(error, content.readableDidRead);
  }
}
