import { z } from 'zod';

// The bodies that the mail simulator and its client exchange.

/**
 * `unavailable` refuses to open a mailbox, `disconnect` drops the connection, `stall` never answers,
 * `append_refused` refuses copies to the Sent mailbox, and `fetch_refused` answers NO for a damaged mail.
 */
const imapFaultSchema = z.enum([
  'unavailable',
  'disconnect',
  'stall',
  'append_refused',
  'fetch_refused',
]);

const smtpFaultSchema = z.object({
  stage: z.enum(['login', 'recipient', 'data']),
  /** Such as "550 5.1.1 User unknown". Null drops the connection; at `data`, after taking the mail. */
  response: z
    .string()
    .regex(/^[45]\d\d /)
    .nullable(),
  /** How often the fault occurs. Without it, the fault lasts until it is cleared. */
  count: z.int().min(1).optional(),
});

export const mailboxLoginSchema = z.object({ address: z.string(), password: z.string() });

/** An absent field stays as it is, and null clears a fault. */
export const mailboxChangesSchema = z.object({
  password: z.string().optional(),
  imapFault: imapFaultSchema.nullable().optional(),
  smtpFault: smtpFaultSchema.nullable().optional(),
  /** A FETCH of the content of these mails drops the connection, as on a default Dovecot. */
  damagedUids: z.array(z.number()).optional(),
});

const deliveryOptionsSchema = z.object({
  /** The arrival time in epoch milliseconds. The default is now. */
  receivedAt: z.number().optional(),
  /** True for a mail that was already read in another client. */
  isSeen: z.boolean().optional(),
});

export const deliverySchema = deliveryOptionsSchema.extend({ sourceBase64: z.string() });

/** A mail that the SMTP server accepted. */
export const submissionSchema = z.object({
  recipients: z.array(z.string()),
  envelopeId: z.string().nullable(),
  notify: z.array(z.string()),
  sentAt: z.number(),
  sourceBase64: z.string(),
});

export type ImapFault = z.infer<typeof imapFaultSchema>;
export type SmtpFault = z.infer<typeof smtpFaultSchema>;
export type MailboxLogin = z.infer<typeof mailboxLoginSchema>;
export type MailboxChanges = z.infer<typeof mailboxChangesSchema>;
export type DeliveryOptions = z.infer<typeof deliveryOptionsSchema>;
export type Submission = z.infer<typeof submissionSchema>;

export type SimulatedMailbox = Required<MailboxChanges> & { submissions: Submission[] };

/** By address, which is also the user name. */
export type SimulatedMailboxes = Map<string, SimulatedMailbox>;
