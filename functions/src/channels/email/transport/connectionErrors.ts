import type { MailServerErrorCode } from '@/domain/callables/channels';
import { z } from 'zod';

const TLS_ERROR_PATTERN = /certificate|CERT_|ERR_SSL|ERR_TLS|SSL routines|STARTTLS|ETLS/;
const DNS_ERROR_PATTERN = /ENOTFOUND|ENODATA|mail_host_not_found/;

/** RFC 5530 codes with which a server refuses a login that it may accept a little later. */
const TRANSIENT_IMAP_CODES = ['UNAVAILABLE', 'LIMIT', 'INUSE', 'SERVERBUG'];

/** The fields that Node.js, ImapFlow and Nodemailer add to their errors. */
const mailErrorSchema = z
  .object({
    message: z.string(),
    code: z.coerce.string().optional(),
    command: z.string().optional(),
    responseCode: z.number().optional(),
    responseStatus: z.string().optional(),
    serverResponseCode: z.string().optional(),
    authenticationFailed: z.boolean().optional(),
  })
  .catch({ message: 'Unknown error' });

type MailError = z.infer<typeof mailErrorSchema>;

export function parseMailError(error: unknown): MailError {
  return mailErrorSchema.parse(error);
}

function isLoginRefused(error: MailError): boolean {
  if (error.code === 'EAUTH') {
    return (error.responseCode ?? 0) >= 500;
  }
  // ImapFlow also sets `authenticationFailed` when the connection breaks during the login.
  return (
    error.authenticationFailed === true &&
    error.code === undefined &&
    !TRANSIENT_IMAP_CODES.includes(error.serverResponseCode ?? '')
  );
}

/** Names the cause of a failure to connect or log in, for IMAP and SMTP alike. */
export function classifyConnectionError(cause: unknown): MailServerErrorCode {
  const error = parseMailError(cause);
  if (error.code === 'mail_host_not_allowed') {
    return 'mail_host_not_allowed';
  }
  if (DNS_ERROR_PATTERN.test(error.code ?? '')) {
    return 'mail_host_not_found';
  }
  if (isLoginRefused(error)) {
    return 'mail_login_refused';
  }
  const isTlsError = TLS_ERROR_PATTERN.test(`${error.code} ${error.message}`);
  return isTlsError ? 'mail_tls_failed' : 'mail_server_unreachable';
}

/** For logs. The error object itself can hold the command that carried the password. */
export function describeError(cause: unknown): string {
  const { code, serverResponseCode, message } = parseMailError(cause);
  return `${message} (${code ?? serverResponseCode ?? 'no code'})`;
}
