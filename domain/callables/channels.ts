import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { createTextField, emailField } from '../fields';
import { channelTypeSchema } from '../models/common';
import { mailSecuritySchema } from '../models/emailSettings';
import { cleanTypedText } from '../rules/addresses';
import { toSingleLine } from '../rules/replySubject';

const MAX_PORT = 65_535;

/** Why the test of one mail server failed. The parameters are `protocol`, `host` and `port`. */
export const MAIL_SERVER_ERROR_CODES = [
  'mail_host_not_found',
  'mail_host_not_allowed',
  'mail_server_unreachable',
  'mail_tls_failed',
  'mail_login_refused',
] as const;

export const CHANNEL_ERROR_CODES = [
  'channel_not_connected',
  'invalid_host',
  'invalid_port',
  'mail_password_required',
  ...MAIL_SERVER_ERROR_CODES,
] as const;

export type MailServerErrorCode = (typeof MAIL_SERVER_ERROR_CODES)[number];

/** Providers' help pages also print a host as "ssl://imap.example.com/". */
const hostField = z
  .string()
  .transform((input) =>
    cleanTypedText(input)
      .toLowerCase()
      .replace(/^[a-z]+:\/\/|[./]$/g, ''),
  )
  .pipe(z.string().min(1, 'required').regex(z.regexes.hostname, 'invalid_host'));

export const portField = z
  .string()
  .transform(cleanTypedText)
  .pipe(z.string().min(1, 'required').regex(/^\d+$/, 'invalid_port'))
  .transform(Number)
  .pipe(z.number('invalid_port').min(1, 'invalid_port').max(MAX_PORT, 'invalid_port'));

const mailServerField = z.object({
  host: hostField,
  port: z.coerce.string<string | number>().pipe(portField),
  security: mailSecuritySchema,
});

/** Signs in to both servers, and stores the connection only if both accept it. */
export const connectEmailChannelContract = {
  name: 'connectEmailChannel',
  requestSchema: z.object({
    address: emailField,
    senderName: createTextField(80).transform(toSingleLine),
    /** Empty means `address`. */
    username: z.string().max(254, 'too_long').transform(cleanTypedText),
    /** Empty keeps the stored password, unless a host or the user name changes. */
    password: z.string().max(1024, 'too_long'),
    imap: mailServerField,
    smtp: mailServerField,
  }),
  responseSchema: emptySchema,
} satisfies CallableContract;

/** Stops sending and receiving on a channel and deletes its secret. Conversations stay. */
export const disconnectChannelContract = {
  name: 'disconnectChannel',
  requestSchema: z.object({ channelType: channelTypeSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;
